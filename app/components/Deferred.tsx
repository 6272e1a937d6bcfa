import type { ReactNode } from "react";
import { useFirstDrawing } from "../hooks/useFirstDrawing";

interface Props {
  /** Keeps the room, where the content will be in sight. */
  placeholder?: ReactNode;
  children: ReactNode;
}

/** For what is slow to mount and starts out of sight or blank: the rest of the screen shows first. */
export const Deferred = ({ placeholder, children }: Props): ReactNode =>
  useFirstDrawing() ? placeholder : children;

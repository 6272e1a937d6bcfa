import type { ReactElement } from "react";
import { EmptyState } from "./EmptyState";

interface Props {
  title?: string;
  message: string;
  onRetry: () => void;
}

export const ErrorState = ({
  title = "This couldn't be loaded",
  message,
  onRetry,
}: Props): ReactElement => (
  <EmptyState
    icon="cloud-alert-outline"
    title={title}
    message={message}
    action={{ label: "Retry", onPress: onRetry }}
  />
);

import { useDeferredValue } from "react";

/** True as a component mounts. React then draws it again in the background, without holding up touches. */
export const useFirstDrawing = (): boolean => useDeferredValue(false, true);

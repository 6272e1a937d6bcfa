import type { ReactElement } from "react";
import { useSyncState } from "../hooks/useSyncState";
import { ErrorState } from "./ErrorState";
import { Skeleton } from "./Skeleton";

/** Stands where records will be until they have reached the phone. */
export const AwaitingSync = (): ReactElement => {
  const { error, syncNow } = useSyncState();
  return error ? (
    <ErrorState message={error} onRetry={syncNow} />
  ) : (
    <Skeleton />
  );
};

import type { Refusal } from "@fencerow/core/api/envelopes";
import type { ReactElement } from "react";
import { EmptyState } from "./EmptyState";
import { ErrorState } from "./ErrorState";
import { Skeleton } from "./Skeleton";

/** Stands where a feed's data will be, while the phone has none of it. */
export const AwaitingFeed = ({
  error,
  onRetry,
}: {
  error: Refusal | null;
  onRetry: () => void;
}): ReactElement => {
  if (!error) return <Skeleton />;
  return error.code === "not_set_up" ? (
    <EmptyState
      icon="power-plug-off-outline"
      title="Not set up"
      message={error.message}
    />
  ) : (
    <ErrorState message={error.message} onRetry={onRetry} />
  );
};

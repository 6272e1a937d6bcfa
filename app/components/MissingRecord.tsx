import type { RecordKind } from "@fencerow/core/records/kinds";
import type { ReactElement } from "react";
import { useListsReady } from "../hooks/useRecords";
import { useStack } from "../navigation/useStack";
import { AwaitingSync } from "./AwaitingSync";
import { EmptyState } from "./EmptyState";
import { Screen } from "./Screen";

type Singular<Kind> = Kind extends `${infer One}s` ? One : never;

/** The whole screen, while a record is on its way or after it has gone. */
export const MissingRecord = ({
  what,
}: {
  what: Singular<RecordKind>;
}): ReactElement => {
  const stack = useStack();
  return (
    <Screen title={what.charAt(0).toUpperCase() + what.slice(1)}>
      {useListsReady(`${what}s`) ? (
        <EmptyState
          icon="file-hidden"
          title={`This ${what} is gone`}
          message="It was deleted, or is no longer shared with you."
          action={{ label: "Go back", onPress: stack.goBack }}
        />
      ) : (
        <AwaitingSync />
      )}
    </Screen>
  );
};

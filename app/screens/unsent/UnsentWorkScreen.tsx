import { type ReactElement, useMemo } from "react";
import { Text } from "react-native";
import { shallowEqual } from "react-redux";
import { ActionButton } from "../../components/ActionButton";
import { Card } from "../../components/Card";
import { ListRow } from "../../components/ListRow";
import { Notice } from "../../components/Notice";
import { Pill } from "../../components/Pill";
import { RecordList } from "../../components/RecordList";
import { Screen } from "../../components/Screen";
import { shared } from "../../constants/sharedStyles";
import { useFormat } from "../../hooks/useFormat";
import { usePhoneState } from "../../hooks/usePhoneState";
import {
  useRefresh,
  useSyncState,
  useUnsentCounts,
} from "../../hooks/useSyncState";
import { isWaiting, type Change } from "../../services/outbox/change";
import { heldChanges } from "../../services/outbox/ordering";
import { selectChanges } from "../../store/outboxSlice";
import { describeChange } from "./describeChange";
import { RefusedActions } from "./RefusedActions";

interface Row {
  id: string;
  change: Change;
  held: boolean;
}

const ChangeCard = ({ change, held }: Row): ReactElement => {
  const format = useFormat();
  const description = usePhoneState(
    (state) => describeChange(state, format, change),
    shallowEqual,
  );
  return (
    <Card>
      <ListRow
        {...description}
        trailing={
          change.refusal ? (
            <Pill label="Refused" tone="alert" />
          ) : (
            <Pill
              label={held ? "Held" : "Waiting"}
              tone={held ? "watch" : "neutral"}
            />
          )
        }
      />
      {held && (
        <Text style={shared.caption}>
          It depends on something that was refused, and goes out once that is
          put right.
        </Text>
      )}
      {change.refusal && (
        <>
          <Notice tone="alert">{change.refusal.message}</Notice>
          <RefusedActions key={change.order} change={change} />
        </>
      )}
    </Card>
  );
};

export const UnsentWorkScreen = (): ReactElement => {
  const changes = usePhoneState(selectChanges);
  const { offline, error, lastSyncAt } = useSyncState();
  const { waitingCount } = useUnsentCounts();
  const { refreshing, onRefresh } = useRefresh();
  const format = useFormat();

  const rows = useMemo((): Row[] => {
    const held = heldChanges(changes);
    return [
      ...changes.filter(({ refusal }) => refusal),
      ...changes.filter(isWaiting),
    ].map((change) => ({
      id: String(change.order),
      change,
      held: held.has(change),
    }));
  }, [changes]);

  const delay = offline
    ? "This work is safe on your phone, and goes out by itself when there is signal."
    : error;

  return (
    <Screen
      title="Unsent work"
      scroll={false}
      footer={
        waitingCount > 0 && (
          <ActionButton
            icon="sync"
            label="Send now"
            busy={refreshing}
            onPress={onRefresh}
          />
        )
      }
    >
      <RecordList
        kinds={[]}
        data={rows}
        renderItem={(row) => <ChangeCard {...row} />}
        header={
          waitingCount > 0 &&
          delay && <Notice tone={offline ? "primary" : "watch"}>{delay}</Notice>
        }
        empty={{
          icon: "cloud-check-outline",
          title: "Everything is sent",
          message: [
            "Work that you save with no signal waits here.",
            lastSyncAt && `Last full sync: ${format.dayTime(lastSyncAt)}.`,
          ]
            .filter(Boolean)
            .join("\n"),
        }}
      />
    </Screen>
  );
};

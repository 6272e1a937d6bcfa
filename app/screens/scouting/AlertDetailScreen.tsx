import { innerPoint } from "@fencerow/core/geometry/innerPoint";
import type { AlertStatus } from "@fencerow/core/records/alert";
import { type ReactElement, useMemo } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { ActionButton } from "../../components/ActionButton";
import { Card } from "../../components/Card";
import { IconAction } from "../../components/IconAction";
import { MissingRecord } from "../../components/MissingRecord";
import { Screen } from "../../components/Screen";
import { toast } from "../../components/toast";
import { shared } from "../../constants/sharedStyles";
import { useCan } from "../../hooks/useMembership";
import { useOutbox } from "../../hooks/useOutbox";
import { useRecord } from "../../hooks/useRecords";
import type { ScreenProps } from "../../types/navigation";
import { AlertSummary } from "./AlertCard";
import { GuidePanel } from "./guide/GuidePanel";
import { ObservationCard } from "./ObservationCard";
import { useObservations } from "./useObservations";

const MOVES: Partial<
  Record<AlertStatus, { to: AlertStatus; label: string; done: string }>
> = {
  open: { to: "dismissed", label: "Dismiss", done: "Alert dismissed" },
  dismissed: { to: "open", label: "Reopen", done: "Alert reopened" },
};

export const AlertDetailScreen = ({
  route,
  navigation,
}: ScreenProps<"AlertDetail">): ReactElement => {
  const { alertId } = route.params;
  const { save } = useOutbox();
  const mayDismiss = useCan("alerts.dismiss");
  const alert = useRecord("alerts", alertId);
  const field = useRecord("fields", alert?.fieldId);
  const observations = useObservations(route.params);
  const zone = alert?.zone;
  const destination = useMemo(
    () => zone && { zone, point: innerPoint(zone) },
    [zone],
  );
  if (!alert || !field || !destination) return <MissingRecord what="alert" />;

  const origin = { alertId, fieldId: field.id };
  const move = mayDismiss && MOVES[alert.status];
  const moveTo = async (status: AlertStatus, done: string): Promise<void> => {
    const result = await save("alerts", alertId, { status });
    if (result.ok) toast(done);
    else toast(result.refusal.message, "error");
  };

  return (
    <Screen
      title={`Alert in ${field.name}`}
      scroll={false}
      actions={
        observations.length > 0 && (
          <IconAction
            icon="share-variant"
            label="Share observations"
            onPress={() => navigation.navigate("ShareObservations", origin)}
          />
        )
      }
      footer={
        <>
          {move && (
            <ActionButton
              look="outline"
              label={move.label}
              onPress={() => void moveTo(move.to, move.done)}
            />
          )}
          <ActionButton
            icon="camera-plus-outline"
            label="Record here"
            onPress={() => navigation.navigate("ObservationEditor", origin)}
          />
        </>
      }
    >
      <ScrollView contentContainerStyle={styles.filling}>
        <GuidePanel
          field={field}
          alert={alert}
          destination={destination}
          mapStyle={styles.map}
        />
        <View style={[shared.page, styles.rest]}>
          <Card>
            <AlertSummary alert={alert} />
          </Card>
          {observations.map((observation) => (
            <ObservationCard key={observation.id} observation={observation} />
          ))}
        </View>
      </ScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  filling: { flexGrow: 1 },
  map: { flexGrow: 1, height: 250 },
  rest: { paddingTop: 0 },
});

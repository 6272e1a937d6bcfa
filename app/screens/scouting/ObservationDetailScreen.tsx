import { canEditObservation } from "@fencerow/core/access/roles";
import { boundsAround, pointOf } from "@fencerow/core/geometry/shapes";
import { summarise } from "@fencerow/core/scouting/summary";
import {
  entryFacts,
  entryTitle,
  severityText,
} from "@fencerow/core/scouting/wording";
import { type ReactElement, useMemo } from "react";
import { StyleSheet, Text, View } from "react-native";
import { ActionButton } from "../../components/ActionButton";
import { Card } from "../../components/Card";
import { IconAction } from "../../components/IconAction";
import { MissingRecord } from "../../components/MissingRecord";
import { Notice } from "../../components/Notice";
import { Pill } from "../../components/Pill";
import { Screen } from "../../components/Screen";
import { severityColour, severityTone } from "../../constants/severityTones";
import { shared } from "../../constants/sharedStyles";
import { radius } from "../../constants/theme";
import { useFormat } from "../../hooks/useFormat";
import { useMember } from "../../hooks/useMembership";
import { useRecord, useWaitingIds } from "../../hooks/useRecords";
import type { ScreenProps } from "../../types/navigation";
import { AlertCard } from "./AlertCard";
import { PhotoGrid } from "./photos/PhotoGrid";
import { ScoutingMap } from "./ScoutingMap";
import { useShareOne } from "./share/useShareOne";
import { useSummarySource } from "./share/useSummarySource";

export const ObservationDetailScreen = ({
  route,
  navigation,
}: ScreenProps<"ObservationDetail">): ReactElement => {
  const { observationId } = route.params;
  const format = useFormat();
  const member = useMember();
  const observation = useRecord("observations", observationId);
  const waiting = useWaitingIds().has(observationId);
  const sharing = useShareOne(observation);
  const source = useSummarySource();
  const entry = useMemo(
    () => observation && summarise([observation], source)?.entries[0],
    [observation, source],
  );
  if (!entry) return <MissingRecord what="observation" />;

  const { fieldId, severity, note, photoKeys, alert } = entry;
  const point = pointOf(entry);
  const name = entryTitle(entry);
  return (
    <Screen
      title="Observation"
      actions={
        canEditObservation(member, entry) && (
          <IconAction
            icon="pencil-outline"
            label="Edit observation"
            onPress={() =>
              navigation.navigate("ObservationEditor", { observationId })
            }
          />
        )
      }
      footer={
        <>
          <ActionButton
            look="outline"
            label="Guide me here"
            onPress={() => navigation.navigate("Guide", { fieldId, point })}
          />
          <ActionButton
            icon="share-variant"
            label="Share"
            onPress={sharing.open}
          />
        </>
      }
    >
      {waiting && (
        <Notice icon="cloud-upload-outline">
          Saved on this phone and waiting to send. You can share it now.
        </Notice>
      )}
      <Card
        title={name}
        aside={
          <Pill label={severityText(severity)} tone={severityTone(severity)} />
        }
      >
        {note !== "" && (
          <Text selectable style={shared.body}>
            {note}
          </Text>
        )}
        {photoKeys.length > 0 && <PhotoGrid photoKeys={photoKeys} />}
      </Card>
      <ScoutingMap
        title="Where it was seen"
        style={styles.map}
        field={source.fields[fieldId]}
        alert={alert ?? undefined}
        frame={boundsAround([entry.ground], [point])}
        pins={[
          { id: observationId, point, name, colour: severityColour(severity) },
        ]}
      />
      {alert && <AlertCard alert={alert} />}
      <Card>
        {entryFacts(entry, format).map(([caption, lines]) => (
          <View key={caption} accessible>
            <Text style={shared.caption}>{caption}</Text>
            <Text selectable style={shared.body}>
              {lines.join("\n")}
            </Text>
          </View>
        ))}
        {source.ownJobsOnly && (
          <Text style={shared.detail}>
            Planting and products come only from your own jobs, so some may be
            missing.
          </Text>
        )}
      </Card>
      {sharing.overlay}
    </Screen>
  );
};

const styles = StyleSheet.create({
  map: { height: 220, borderRadius: radius.panel },
});

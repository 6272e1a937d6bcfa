import { CATEGORY_LABELS } from "@fencerow/core/labels/labels";
import type { Observation } from "@fencerow/core/records/observation";
import { listLine } from "@fencerow/core/scouting/wording";
import type { ReactElement } from "react";
import { StyleSheet, Text, View } from "react-native";
import { TickRow } from "../../../components/TickRow";
import { severityColour } from "../../../constants/severityTones";
import { palette, radius, space, typeScale } from "../../../constants/theme";
import { useFormat } from "../../../hooks/useFormat";
import { useRecord, useWaitingIds } from "../../../hooks/useRecords";
import { useServices } from "../../../hooks/useServices";

interface Props {
  observation: Observation;
  /** Its number in the report. An unticked row has none. */
  number: number | undefined;
  last: boolean;
  onToggle: () => void;
}

export const ChoiceRow = ({
  observation,
  number,
  last,
  onToggle,
}: Props): ReactElement => {
  const { id, category, severity } = observation;
  const format = useFormat();
  const now = useServices().now();
  const field = useRecord("fields", observation.fieldId);
  const waiting = useWaitingIds().has(id);
  const backgroundColor = number ? severityColour(severity) : palette.track;
  return (
    <View style={[styles.entry, last && styles.closing]}>
      <TickRow
        title={`${CATEGORY_LABELS[category]} in ${field?.name}`}
        detail={`${severity} of 5 · ${listLine(observation, { waiting, now }, format)}`}
        ticked={number !== undefined}
        onPress={onToggle}
        leading={
          <View style={[styles.disc, { backgroundColor }]}>
            <Text style={styles.numeral}>{number}</Text>
          </View>
        }
      />
    </View>
  );
};

const styles = StyleSheet.create({
  entry: {
    paddingHorizontal: space.inCard,
    paddingVertical: space.tight,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  closing: {
    borderBottomLeftRadius: radius.panel,
    borderBottomRightRadius: radius.panel,
  },
  disc: {
    minWidth: 30,
    minHeight: 30,
    paddingHorizontal: space.tight,
    borderRadius: 15,
    alignItems: "center",
    justifyContent: "center",
  },
  numeral: {
    fontSize: typeScale.detail,
    fontWeight: "700",
    color: palette.onSolid,
  },
});

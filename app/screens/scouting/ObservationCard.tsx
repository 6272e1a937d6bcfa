import { CATEGORY_LABELS } from "@fencerow/core/labels/labels";
import type { Observation } from "@fencerow/core/records/observation";
import { listLine } from "@fencerow/core/scouting/wording";
import { memo, type ReactElement } from "react";
import { Text, View } from "react-native";
import { Card } from "../../components/Card";
import { Icon } from "../../components/Icon";
import { Pill } from "../../components/Pill";
import { severityTone } from "../../constants/severityTones";
import { shared } from "../../constants/sharedStyles";
import { palette } from "../../constants/theme";
import { useFormat } from "../../hooks/useFormat";
import { useRecord, useWaitingIds } from "../../hooks/useRecords";
import { useServices } from "../../hooks/useServices";
import { useStack } from "../../navigation/useStack";
import { CATEGORY_ICONS } from "./categoryIcons";

export const ObservationCard = memo(
  ({ observation }: { observation: Observation }): ReactElement => {
    const { id, category, severity, note } = observation;
    const stack = useStack();
    const format = useFormat();
    const now = useServices().now();
    const field = useRecord("fields", observation.fieldId);
    const waiting = useWaitingIds().has(id);
    return (
      <Card
        onPress={() =>
          stack.navigate("ObservationDetail", { observationId: id })
        }
      >
        <View style={shared.row}>
          <Icon name={CATEGORY_ICONS[category]} color={palette.textSecondary} />
          <View style={shared.fill}>
            <Text style={shared.name}>
              {CATEGORY_LABELS[category]}
              {field && ` in ${field.name}`}
            </Text>
            {note !== "" && (
              <Text numberOfLines={2} style={shared.detail}>
                {note}
              </Text>
            )}
            <Text style={shared.caption}>
              {listLine(observation, { waiting, now }, format)}
            </Text>
          </View>
          <Pill label={`${severity} of 5`} tone={severityTone(severity)} />
        </View>
      </Card>
    );
  },
);

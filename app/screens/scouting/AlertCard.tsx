import { ALERT_SEVERITY_LABELS } from "@fencerow/core/labels/labels";
import type { HealthAlert } from "@fencerow/core/records/alert";
import { alertStateText, dropText } from "@fencerow/core/scouting/wording";
import type { ReactElement } from "react";
import { Text, View } from "react-native";
import { Card } from "../../components/Card";
import { Pill } from "../../components/Pill";
import { ALERT_TONES } from "../../constants/severityTones";
import { shared } from "../../constants/sharedStyles";
import { useFormat } from "../../hooks/useFormat";
import { useStack } from "../../navigation/useStack";

interface Props {
  alert: HealthAlert;
  /** For a list of several fields' alerts. */
  fieldName?: string;
}

export const AlertSummary = ({ alert, fieldName }: Props): ReactElement => {
  const format = useFormat();
  return (
    <View style={shared.row}>
      <View style={shared.fill}>
        {fieldName && <Text style={shared.name}>{fieldName}</Text>}
        <Text style={fieldName ? shared.body : shared.strong}>
          {dropText(alert, format)}
        </Text>
        <Text style={shared.detail}>
          {format.day(alert.baselineDate)} to {format.day(alert.imageDate)} ·{" "}
          {alertStateText(alert)}
        </Text>
      </View>
      <Pill
        label={ALERT_SEVERITY_LABELS[alert.severity]}
        tone={ALERT_TONES[alert.severity]}
      />
    </View>
  );
};

export const AlertCard = (props: Props): ReactElement => {
  const stack = useStack();
  return (
    <Card
      onPress={() => stack.navigate("AlertDetail", { alertId: props.alert.id })}
    >
      <AlertSummary {...props} />
    </Card>
  );
};

import { HEALTH_LABELS } from "@fencerow/core/labels/labels";
import type { HealthAlert } from "@fencerow/core/records/alert";
import type { Field } from "@fencerow/core/records/field";
import { dropText } from "@fencerow/core/scouting/wording";
import { memo, type ReactElement } from "react";
import { StyleSheet, Text, View } from "react-native";
import { Card } from "../../components/Card";
import { Pill } from "../../components/Pill";
import { shared } from "../../constants/sharedStyles";
import { useFormat } from "../../hooks/useFormat";
import { useStack } from "../../navigation/useStack";
import { FieldThumbnail } from "./FieldThumbnail";
import { HEALTH_TONES, imageGapNote } from "./health";

interface Props {
  field: Field;
  /** Its worst open alert. */
  alert: HealthAlert | undefined;
  today: string;
}

export const FieldRow = memo(({ field, alert, today }: Props): ReactElement => {
  const stack = useStack();
  const format = useFormat();
  const gap = imageGapNote(field, today, format);
  return (
    <Card
      style={styles.entry}
      onPress={() => stack.navigate("FieldDetail", { fieldId: field.id })}
    >
      <FieldThumbnail field={field} />
      <View style={[shared.fill, styles.words]}>
        <Text style={shared.name}>{field.name}</Text>
        <Text style={shared.detail}>
          {field.crop} · {format.area(field.areaHa)}
        </Text>
        {alert && <Text style={shared.caption}>{dropText(alert, format)}</Text>}
        {gap && <Text style={shared.caption}>{gap}</Text>}
      </View>
      <Pill
        label={HEALTH_LABELS[field.healthStatus]}
        tone={HEALTH_TONES[field.healthStatus]}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  entry: { padding: 12, gap: 12, flexDirection: "row", alignItems: "center" },
  words: { gap: 2 },
});

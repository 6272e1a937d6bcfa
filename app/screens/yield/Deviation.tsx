import type { Format } from "@fencerow/core/units/format";
import type { FieldYield } from "@fencerow/core/yield/fieldYield";
import type { ReactElement } from "react";
import { type StyleProp, Text, type TextStyle } from "react-native";
import { shared } from "../../constants/sharedStyles";
import { tones } from "../../constants/theme";
import { deviationLabel, gradeTone } from "../../reports/yield/headlines";

interface Props {
  row: FieldYield;
  format: Format;
  style?: StyleProp<TextStyle>;
}

export const Deviation = ({ row, format, style }: Props): ReactElement => (
  <Text
    aria-label={`deviation ${row.deviationPct === null ? "none" : deviationLabel(row, format)}`}
    style={[
      shared.strong,
      shared.figures,
      { color: tones[gradeTone(row.grade)].solid },
      style,
    ]}
  >
    {deviationLabel(row, format)}
  </Text>
);

import { BLANK } from "@fencerow/core/labels/text";
import type { ReactElement } from "react";
import { StyleSheet, Text, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { Card } from "../../components/Card";
import { shared } from "../../constants/sharedStyles";
import { palette, space, typeScale } from "../../constants/theme";

const RADIUS = 54;
const ARC = `M 6 60 A ${RADIUS} ${RADIUS} 0 0 1 114 60`;
const ARC_LENGTH = Math.PI * RADIUS;
const STROKE = {
  d: ARC,
  fill: "none",
  strokeWidth: 11,
  strokeLinecap: "round",
} as const;
const LONG_FIGURE = 6;

interface Props {
  caption: string;
  /** Null when the machine doesn't report it. */
  figure: string | null;
  unit: string;
  /** From 0 to 1. */
  share: number;
  current: boolean;
}

export const Gauge = ({
  caption,
  figure,
  unit,
  share,
  current,
}: Props): ReactElement => (
  <Card style={[shared.fill, styles.tile]}>
    <View
      accessible
      role="img"
      aria-label={`${caption}: ${figure === null ? "no reading" : `${figure} ${unit}${current ? "" : ", last known"}`}`}
      style={styles.dial}
    >
      <Svg viewBox="0 0 120 80" style={StyleSheet.absoluteFill}>
        <Path {...STROKE} stroke={palette.track} />
        {share > 0 && (
          <Path
            {...STROKE}
            stroke={current ? palette.primary : palette.controlBorder}
            strokeDasharray={[Math.min(1, share) * ARC_LENGTH, ARC_LENGTH]}
          />
        )}
      </Svg>
      <Text
        maxFontSizeMultiplier={1.1}
        style={[
          shared.display,
          figure !== null && figure.length >= LONG_FIGURE && styles.long,
          !current && styles.greyed,
        ]}
      >
        {figure ?? BLANK}
      </Text>
      <Text maxFontSizeMultiplier={1.3} style={shared.detail}>
        {unit || " "}
      </Text>
    </View>
    <Text aria-hidden style={[shared.strong, shared.centred]}>
      {caption}
    </Text>
  </Card>
);

const styles = StyleSheet.create({
  tile: { alignItems: "center", gap: space.tight, paddingHorizontal: 8 },
  dial: {
    width: "94%",
    maxWidth: 190,
    aspectRatio: 1.5,
    alignItems: "center",
    justifyContent: "flex-end",
  },
  long: { fontSize: typeScale.headline },
  greyed: { color: palette.textFaint },
});

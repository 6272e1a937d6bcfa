import type { ReactElement, ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { space } from "../../constants/theme";

interface Props {
  /** The scale bar has the bottom left. */
  at: "topLeft" | "topRight" | "bottomRight";
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A column of controls over a map. */
export const MapCorner = ({ at, style, children }: Props): ReactElement => (
  <View style={[styles.column, styles[at], style]}>{children}</View>
);

const ABOVE_CREDIT = 34;

const styles = StyleSheet.create({
  column: { position: "absolute", gap: 8, pointerEvents: "box-none" },
  topLeft: {
    top: space.between,
    left: space.between,
    maxWidth: "72%",
    alignItems: "flex-start",
  },
  topRight: {
    top: space.between,
    right: space.between,
    alignItems: "flex-end",
  },
  bottomRight: {
    bottom: ABOVE_CREDIT,
    right: space.between,
    alignItems: "flex-end",
  },
});

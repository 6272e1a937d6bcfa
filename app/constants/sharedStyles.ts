import { StyleSheet } from "react-native";
import { palette, radius, space, TOUCH_TARGET, typeScale } from "./theme";

export const shared = StyleSheet.create({
  display: {
    fontSize: typeScale.display,
    fontWeight: "700",
    color: palette.text,
    fontVariant: ["tabular-nums"],
  },
  headline: {
    fontSize: typeScale.headline,
    fontWeight: "600",
    color: palette.text,
  },
  name: { fontSize: typeScale.body, fontWeight: "700", color: palette.primary },
  strong: { fontSize: typeScale.body, fontWeight: "600", color: palette.text },
  body: { fontSize: typeScale.body, color: palette.text },
  detail: { fontSize: typeScale.detail, color: palette.textSecondary },
  caption: { fontSize: typeScale.caption, color: palette.textFaint },
  figures: { fontVariant: ["tabular-nums"] },
  centred: { textAlign: "center" },

  fill: { flex: 1, minWidth: 0 },
  row: { flexDirection: "row", alignItems: "center", gap: space.between },
  spread: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: space.between,
  },
  wrap: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: 8,
  },
  pair: { flexDirection: "row", gap: space.between },
  wholeRow: { width: "100%" },
  stack: { gap: space.between },
  page: {
    paddingHorizontal: space.page,
    paddingVertical: 12,
    gap: space.between,
  },
  control: {
    minHeight: TOUCH_TARGET,
    borderWidth: 1,
    borderColor: palette.controlBorder,
    borderRadius: radius.control,
    backgroundColor: palette.surface,
  },
  invalid: { borderColor: palette.alert },
  pressed: { opacity: 0.6 },
});

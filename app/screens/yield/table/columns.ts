import { StyleSheet, useWindowDimensions } from "react-native";
import { palette, space } from "../../../constants/theme";

export interface ColumnWidths {
  field: number | "100%";
  weighed: number;
  machine: number;
  deviation: number;
}

const LEAST = { field: 80, weighed: 62, machine: 60, deviation: 66 };

/** The columns grow with the text size, until the figures need a line of their own under the field's name. */
export const useColumnWidths = (): ColumnWidths => {
  const { fontScale, width } = useWindowDimensions();
  const room = width - 2 * (space.page + space.inCard + 1);
  const figures = LEAST.weighed + LEAST.machine + LEAST.deviation;
  const grown = (least: number): number =>
    Math.floor(least * Math.min(fontScale, room / figures));
  return {
    field:
      (LEAST.field + figures) * fontScale > room ? "100%" : grown(LEAST.field),
    weighed: grown(LEAST.weighed),
    machine: grown(LEAST.machine),
    deviation: grown(LEAST.deviation),
  };
};

export const tableStyles = StyleSheet.create({
  band: {
    paddingHorizontal: space.inCard,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  cells: { flexDirection: "row", flexWrap: "wrap", justifyContent: "flex-end" },
  nameCell: { flexGrow: 1, flexShrink: 1 },
  figureCell: { textAlign: "right" },
});

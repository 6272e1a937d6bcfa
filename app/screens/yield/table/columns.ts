import { StyleSheet, useWindowDimensions } from "react-native";
import { palette, space } from "../../../constants/theme";

export interface ColumnWidths {
  field: number;
  weighed: number;
  machine: number;
  deviation: number;
}

/** The least widths. They grow with the text size, until the figures wrap under the field's name. */
export const useColumnWidths = (): ColumnWidths => {
  const { fontScale } = useWindowDimensions();
  return {
    field: 80 * fontScale,
    weighed: 62 * fontScale,
    machine: 60 * fontScale,
    deviation: 66 * fontScale,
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

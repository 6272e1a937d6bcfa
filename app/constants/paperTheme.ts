import { MD3LightTheme, type MD3Theme } from "react-native-paper";
import { palette } from "./theme";

export const paperTheme: MD3Theme = {
  ...MD3LightTheme,
  colors: {
    ...MD3LightTheme.colors,
    primary: palette.primary,
    onPrimary: palette.onSolid,
    error: palette.alert,
    background: palette.ground,
    surface: palette.surface,
    onSurface: palette.text,
    onSurfaceVariant: palette.textSecondary,
    outline: palette.controlBorder,
    outlineVariant: palette.border,
    backdrop: "rgba(31, 42, 51, 0.5)",
    elevation: {
      ...MD3LightTheme.colors.elevation,
      level2: palette.surface,
      level3: palette.surface,
    },
  },
};

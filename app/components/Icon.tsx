import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { loadAsync } from "expo-font";
import { memo, type ReactElement } from "react";
import { palette } from "../constants/theme";

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

/** An icon that mounts before its font is drawn blank, and then again. */
export const loadIconFont = (): Promise<void> =>
  loadAsync(MaterialCommunityIcons.font);

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

/** Hidden from screen readers: the words beside an icon carry its meaning. */
export const Icon = memo(
  ({ name, size = 24, color = palette.text }: Props): ReactElement => (
    <MaterialCommunityIcons aria-hidden name={name} size={size} color={color} />
  ),
);

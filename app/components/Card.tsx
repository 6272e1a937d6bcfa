import type { ReactElement, ReactNode } from "react";
import {
  Pressable,
  type StyleProp,
  StyleSheet,
  Text,
  View,
  type ViewStyle,
} from "react-native";
import { shared } from "../constants/sharedStyles";
import { palette, radius, space } from "../constants/theme";

interface Props {
  title?: string;
  /** Shown at the right of the title. */
  aside?: ReactNode;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export const Card = ({
  title,
  aside,
  onPress,
  style,
  children,
}: Props): ReactElement => {
  const content = (
    <>
      {title !== undefined && (
        <View style={shared.spread}>
          <Text
            role={onPress ? undefined : "heading"}
            style={[shared.strong, shared.fill]}
          >
            {title}
          </Text>
          {aside}
        </View>
      )}
      {children}
    </>
  );
  return onPress ? (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.panel, style, pressed && styles.held]}
    >
      {content}
    </Pressable>
  ) : (
    <View style={[styles.panel, style]}>{content}</View>
  );
};

const styles = StyleSheet.create({
  panel: {
    padding: space.inCard,
    gap: 8,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: radius.panel,
    backgroundColor: palette.surface,
  },
  held: { backgroundColor: palette.primaryTint },
});

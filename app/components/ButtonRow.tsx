import { createContext, type ReactElement, type ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { space } from "../constants/theme";

export const InButtonRow = createContext(false);

interface Props {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Its buttons share its width, and wrap when large text leaves no room. */
export const ButtonRow = ({ style, children }: Props): ReactElement => (
  <View style={[styles.buttons, style]}>
    <InButtonRow value>{children}</InButtonRow>
  </View>
);

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: space.between },
});

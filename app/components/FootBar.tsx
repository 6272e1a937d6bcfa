import { createContext, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { palette, space } from "../constants/theme";

/** Buttons inside the bar share its width, and wrap when large text leaves no room. */
export const InFootBar = createContext(false);

export const FootBar = ({
  children,
}: {
  children: ReactNode;
}): ReactElement => (
  <View style={styles.buttons}>
    <InFootBar value>{children}</InFootBar>
  </View>
);

const styles = StyleSheet.create({
  buttons: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: space.between,
    paddingHorizontal: space.page,
    paddingVertical: space.between,
    borderTopWidth: 1,
    borderColor: palette.border,
  },
});

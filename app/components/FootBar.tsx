import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { palette, space } from "../constants/theme";
import { ButtonRow } from "./ButtonRow";

export const FootBar = ({
  children,
}: {
  children: ReactNode;
}): ReactElement => <ButtonRow style={styles.buttons}>{children}</ButtonRow>;

const styles = StyleSheet.create({
  buttons: {
    paddingHorizontal: space.page,
    paddingVertical: space.between,
    borderTopWidth: 1,
    borderColor: palette.border,
  },
});

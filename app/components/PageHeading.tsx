import type { ReactElement, ReactNode } from "react";
import { StyleSheet, Text, View } from "react-native";
import { shared } from "../constants/sharedStyles";
import { TOUCH_TARGET } from "../constants/theme";

interface Props {
  title: string | undefined;
  /** Filters, shown at the right. */
  children?: ReactNode;
}

/** As tall without its filters as with them, so that nothing jumps when they come. */
export const PageHeading = ({ title, children }: Props): ReactElement => (
  <View style={[shared.wrap, styles.band]}>
    <Text role="heading" style={[shared.headline, styles.words]}>
      {title}
    </Text>
    {children}
  </View>
);

const styles = StyleSheet.create({
  band: { minHeight: TOUCH_TARGET, alignContent: "center" },
  words: { flexGrow: 1, flexShrink: 1 },
});

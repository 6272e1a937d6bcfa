import { type ReactElement, type ReactNode, useLayoutEffect } from "react";
import { Keyboard, ScrollView, StyleSheet, Text, View } from "react-native";
import { Dialog, Portal } from "react-native-paper";
import { shared } from "../constants/sharedStyles";
import { radius, space } from "../constants/theme";
import { ActionButton } from "./ActionButton";
import { useKeyboardHeight } from "../hooks/useKeyboardHeight";

interface Props {
  title: string;
  onClose: () => void;
  /** A button at the foot that only closes, such as "Cancel". */
  closeLabel?: string;
  /** Further buttons for the foot. */
  actions?: ReactNode;
  children: ReactNode;
}

/** Room above and below to tap a tall dialog away. */
const MARGIN = 40;

/** Every dialog's frame. Render it only while it is open. */
export const Sheet = ({
  title,
  onClose,
  closeLabel,
  actions,
  children,
}: Props): ReactElement => {
  const keyboardHeight = useKeyboardHeight();
  // A keyboard left up by the form behind would hide the buttons.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    <Portal>
      <Dialog
        visible
        onDismiss={onClose}
        style={[
          styles.dialog,
          { marginBottom: Math.max(MARGIN, keyboardHeight) },
        ]}
      >
        <View role="dialog" aria-modal aria-label={title} style={styles.inner}>
          <Text role="heading" style={[shared.headline, styles.inset]}>
            {title}
          </Text>
          <ScrollView
            persistentScrollbar
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[shared.stack, styles.inset]}
          >
            {children}
          </ScrollView>
          {(closeLabel || actions) && (
            <View style={[shared.wrap, styles.inset, styles.foot]}>
              {closeLabel && (
                <ActionButton
                  look="text"
                  label={closeLabel}
                  onPress={onClose}
                />
              )}
              {actions}
            </View>
          )}
        </View>
      </Dialog>
    </Portal>
  );
};

const styles = StyleSheet.create({
  dialog: {
    // On iOS this is a share of the dialog's own height, so any less would cut its content short.
    maxHeight: "100%",
    flexShrink: 1,
    marginTop: MARGIN,
    marginHorizontal: space.page,
    borderRadius: radius.panel,
  },
  inner: { flexShrink: 1, marginTop: 0, paddingVertical: space.page, gap: 12 },
  inset: { paddingHorizontal: space.page },
  foot: { justifyContent: "flex-end" },
});

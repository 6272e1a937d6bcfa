import type { ReactElement, ReactNode } from "react";
import { StyleSheet, Text, View } from "react-native";
import { Modal, Portal } from "react-native-paper";
import { shared } from "../constants/sharedStyles";
import { palette, space, TOUCH_TARGET } from "../constants/theme";
import { FootBar } from "./FootBar";
import { IconAction } from "./IconAction";

interface Props {
  title: string;
  detail?: string;
  closeLabel: string;
  onClose: () => void;
  footer?: ReactNode;
  children: ReactNode;
}

const OPAQUE = { colors: { backdrop: palette.surface } };

/** A dialog as large as the screen. Render it only while it is open. */
export const Cover = ({
  title,
  detail,
  closeLabel,
  onClose,
  footer,
  children,
}: Props): ReactElement => (
  <Portal>
    <Modal
      visible
      theme={OPAQUE}
      onDismiss={onClose}
      contentContainerStyle={styles.cover}
    >
      <View role="dialog" aria-modal aria-label={title} style={shared.fill}>
        <View style={styles.band}>
          <IconAction icon="close" label={closeLabel} onPress={onClose} />
          <View style={shared.fill}>
            <Text role="heading" style={[shared.headline, shared.centred]}>
              {title}
            </Text>
            {detail && (
              <Text style={[shared.caption, shared.centred]}>{detail}</Text>
            )}
          </View>
        </View>
        <View style={shared.fill}>{children}</View>
        {footer && <FootBar>{footer}</FootBar>}
      </View>
    </Modal>
  </Portal>
);

const styles = StyleSheet.create({
  // On iOS Paper passes a height on to its inner view, but not a flex.
  cover: { height: "100%", backgroundColor: palette.ground },
  band: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: 56,
    paddingLeft: space.tight,
    paddingRight: space.tight + TOUCH_TARGET,
    borderBottomWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
});

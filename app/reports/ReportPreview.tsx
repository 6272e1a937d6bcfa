import type { ReactElement } from "react";
import { ScrollView, StyleSheet, Text, View } from "react-native";
import { Modal, Portal } from "react-native-paper";
import { ActionButton } from "../components/ActionButton";
import { IconAction } from "../components/IconAction";
import { shared } from "../constants/sharedStyles";
import { palette, TOUCH_TARGET } from "../constants/theme";
import { useDevice } from "../device/DeviceContext";
import type { Previewable } from "./exportFile";

const SHOWN_CHARACTERS = 20_000;

interface Props {
  made: Previewable;
  onShare: () => void;
  onClose: () => void;
}

/** Covers the screen that opened it: a report is too large to pass through navigation state. */
export const ReportPreview = ({
  made,
  onShare,
  onClose,
}: Props): ReactElement => {
  const { WebPage } = useDevice();
  return (
    <Portal>
      <Modal visible onDismiss={onClose} contentContainerStyle={styles.cover}>
        <View role="dialog" aria-modal aria-label="Preview" style={shared.fill}>
          <View style={[shared.row, styles.bar]}>
            <IconAction icon="close" label="Close preview" onPress={onClose} />
            <View style={shared.fill}>
              <Text role="heading" style={[shared.headline, shared.centred]}>
                Preview
              </Text>
              {made.type !== "text" && (
                <Text style={[shared.caption, shared.centred]}>
                  {made.stem}.{made.type}
                </Text>
              )}
            </View>
          </View>
          <View style={shared.fill}>
            {made.type === "pdf" ? (
              <WebPage scrollable title="Report" html={made.content.html} />
            ) : (
              <ScrollView tabIndex={0} contentContainerStyle={shared.page}>
                <Text selectable style={shared.body}>
                  {made.content.slice(0, SHOWN_CHARACTERS)}
                </Text>
                {made.content.length > SHOWN_CHARACTERS && (
                  <Text style={shared.caption}>
                    The preview ends here. All of it is shared.
                  </Text>
                )}
              </ScrollView>
            )}
          </View>
          <View style={[shared.page, styles.foot]}>
            <ActionButton
              icon="share-variant"
              label="Share this"
              onPress={onShare}
            />
          </View>
        </View>
      </Modal>
    </Portal>
  );
};

const styles = StyleSheet.create({
  cover: { flex: 1, backgroundColor: palette.surface },
  bar: {
    minHeight: 56,
    paddingLeft: 4,
    paddingRight: TOUCH_TARGET + 14,
    borderBottomWidth: 1,
    borderColor: palette.border,
  },
  foot: { borderTopWidth: 1, borderColor: palette.border },
});

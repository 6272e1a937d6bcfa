import type { ReactElement } from "react";
import { ScrollView, Text } from "react-native";
import { ActionButton } from "../components/ActionButton";
import { Cover } from "../components/Cover";
import { shared } from "../constants/sharedStyles";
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
    <Cover
      title="Preview"
      detail={made.type === "text" ? undefined : `${made.stem}.${made.type}`}
      closeLabel="Close preview"
      onClose={onClose}
      footer={
        <ActionButton
          icon="share-variant"
          label="Share this"
          onPress={onShare}
        />
      }
    >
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
    </Cover>
  );
};

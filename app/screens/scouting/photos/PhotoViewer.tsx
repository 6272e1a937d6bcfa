import type { ReactElement } from "react";
import { Image, View } from "react-native";
import { ActionButton } from "../../../components/ActionButton";
import { Cover } from "../../../components/Cover";
import { EmptyState } from "../../../components/EmptyState";
import { ErrorState } from "../../../components/ErrorState";
import { IconAction } from "../../../components/IconAction";
import { shared } from "../../../constants/sharedStyles";
import { usePhoto } from "./usePhoto";

interface Props {
  photoKeys: readonly string[];
  opened: string;
  retries: number;
  onRetry: () => void;
  onOpen: (key: string | undefined) => void;
  onRemove?: (key: string) => void;
}

export const PhotoViewer = ({
  photoKeys,
  opened,
  retries,
  onRetry,
  onOpen,
  onRemove,
}: Props): ReactElement => {
  const { uri, failure } = usePhoto(opened, retries);
  const index = photoKeys.indexOf(opened);
  const title = `Photo ${index + 1} of ${photoKeys.length}`;
  return (
    <Cover
      title={title}
      closeLabel="Close photo"
      onClose={() => onOpen(undefined)}
      footer={
        <View style={[shared.spread, shared.fill]}>
          <IconAction
            icon="chevron-left"
            label="Previous photo"
            disabled={index === 0}
            onPress={() => onOpen(photoKeys[index - 1])}
          />
          {onRemove && (
            <ActionButton
              destructive
              look="outline"
              label="Remove photo"
              onPress={() => onRemove(opened)}
            />
          )}
          <IconAction
            icon="chevron-right"
            label="Next photo"
            disabled={index === photoKeys.length - 1}
            onPress={() => onOpen(photoKeys[index + 1])}
          />
        </View>
      }
    >
      {uri && (
        <Image
          aria-label={title}
          source={{ uri }}
          resizeMode="contain"
          style={shared.fill}
        />
      )}
      {failure && <ErrorState message={failure} onRetry={onRetry} />}
      {uri === null && !failure && (
        <EmptyState
          icon="image-off-outline"
          title="Not on this phone yet"
          message="It will come once this phone and the one that took it have had signal."
        />
      )}
    </Cover>
  );
};

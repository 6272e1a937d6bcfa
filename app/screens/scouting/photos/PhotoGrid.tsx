import { type ReactElement, useState } from "react";
import {
  ActivityIndicator,
  Image,
  Pressable,
  StyleSheet,
  Text,
  View,
} from "react-native";
import { Icon } from "../../../components/Icon";
import { shared } from "../../../constants/sharedStyles";
import { palette, radius } from "../../../constants/theme";
import { PhotoViewer } from "./PhotoViewer";
import { usePhotoUri } from "./usePhotoUri";

const Thumbnail = ({ photoKey }: { photoKey: string }): ReactElement => {
  const uri = usePhotoUri(photoKey);
  if (uri === undefined) {
    return <ActivityIndicator aria-hidden color={palette.textFaint} />;
  }
  return uri ? (
    <Image
      aria-hidden
      source={{ uri }}
      resizeMethod="resize"
      style={StyleSheet.absoluteFill}
    />
  ) : (
    <>
      <Icon name="image-off-outline" color={palette.textSecondary} />
      <Text style={[shared.detail, shared.centred]}>Not on this phone yet</Text>
    </>
  );
};

interface Props {
  photoKeys: readonly string[];
  onRemove?: (key: string) => void;
}

export const PhotoGrid = ({ photoKeys, onRemove }: Props): ReactElement => {
  const [opened, setOpened] = useState<string>();
  return (
    <View style={styles.tiles}>
      {photoKeys.map((key, index) => (
        <View key={key} style={styles.third}>
          <Pressable
            role="button"
            aria-label={`Photo ${index + 1}`}
            onPress={() => setOpened(key)}
            style={({ pressed }) => [styles.tile, pressed && shared.pressed]}
          >
            <Thumbnail photoKey={key} />
          </Pressable>
        </View>
      ))}
      {opened && photoKeys.includes(opened) && (
        <PhotoViewer
          photoKeys={photoKeys}
          opened={opened}
          onOpen={setOpened}
          onRemove={onRemove}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", flexWrap: "wrap", margin: -3 },
  third: { width: "33.33%", padding: 3 },
  tile: {
    aspectRatio: 1,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radius.control,
    backgroundColor: palette.track,
  },
});

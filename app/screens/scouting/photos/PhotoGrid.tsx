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

interface ThumbnailProps {
  photoKey: string;
  name: string;
  onPress: () => void;
}

const MISSING = "Not on this phone yet";

const Thumbnail = ({
  photoKey,
  name,
  onPress,
}: ThumbnailProps): ReactElement => {
  const uri = usePhotoUri(photoKey);
  return (
    <Pressable
      role="button"
      aria-label={uri === null ? `${name}: ${MISSING}` : name}
      onPress={onPress}
      style={({ pressed }) => [styles.tile, pressed && shared.pressed]}
    >
      {uri === undefined && (
        <ActivityIndicator aria-hidden color={palette.textFaint} />
      )}
      {uri === null && (
        <>
          <Icon name="image-off-outline" color={palette.textSecondary} />
          <Text
            maxFontSizeMultiplier={1.2}
            style={[shared.detail, styles.missing]}
          >
            {MISSING}
          </Text>
        </>
      )}
      {uri && (
        <Image
          aria-hidden
          source={{ uri }}
          resizeMethod="resize"
          style={StyleSheet.absoluteFill}
        />
      )}
    </Pressable>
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
          <Thumbnail
            photoKey={key}
            name={`Photo ${index + 1}`}
            onPress={() => setOpened(key)}
          />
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
  missing: { paddingHorizontal: 8, textAlign: "center" },
  tile: {
    aspectRatio: 1,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radius.control,
    backgroundColor: palette.track,
  },
});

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
import { usePhoto } from "./usePhoto";

interface ThumbnailProps {
  photoKey: string;
  name: string;
  retries: number;
  onPress: () => void;
}

const Thumbnail = ({
  photoKey,
  name,
  retries,
  onPress,
}: ThumbnailProps): ReactElement => {
  const { uri, failure } = usePhoto(photoKey, retries);
  const missing = failure ? "Couldn't be loaded" : "Not on this phone yet";
  return (
    <Pressable
      role="button"
      aria-label={uri === null ? `${name}: ${missing}` : name}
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
            {missing}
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
  const [retries, setRetries] = useState(0);
  return (
    <View style={styles.tiles}>
      {photoKeys.map((key, index) => (
        <View key={key} style={styles.third}>
          <Thumbnail
            photoKey={key}
            name={`Photo ${index + 1}`}
            retries={retries}
            onPress={() => setOpened(key)}
          />
        </View>
      ))}
      {opened && photoKeys.includes(opened) && (
        <PhotoViewer
          photoKeys={photoKeys}
          opened={opened}
          retries={retries}
          onRetry={() => setRetries(retries + 1)}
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

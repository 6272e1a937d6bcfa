import {
  memo,
  type ReactElement,
  useCallback,
  useEffect,
  useRef,
  useState,
} from "react";
import {
  FlatList,
  Pressable,
  StyleSheet,
  Text,
  useWindowDimensions,
  View,
} from "react-native";
import { Icon } from "../../components/Icon";
import { shared } from "../../constants/sharedStyles";
import { palette, TOUCH_TARGET } from "../../constants/theme";

export interface Stop {
  id: string;
  label: string;
  detail: string;
  /** What a screen reader says. */
  name: string;
  cloudy?: boolean;
  faint?: boolean;
}

interface Props {
  label: string;
  /** Newest first. They are laid out from the right. */
  stops: readonly Stop[];
  stopWidth: number;
  chosenId: string | undefined;
  onChoose: (id: string) => void;
}

/** A row of dates, jobs or seasons in time order. A field may have hundreds, so only those in sight are drawn. */
export const Strip = memo(
  ({ label, stops, stopWidth, chosenId, onChoose }: Props): ReactElement => {
    const list = useRef<FlatList<Stop>>(null);
    const [room, setRoom] = useState(0);
    const width = Math.max(
      stopWidth * useWindowDimensions().fontScale,
      room / stops.length,
    );
    const place = stops.findIndex(({ id }) => id === chosenId);

    const offset = Math.max(0, (place + 0.5) * width - room / 2);
    const centreChosen = useCallback(() => {
      if (room > 0) list.current?.scrollToOffset({ offset });
    }, [offset, room]);

    // Dates, jobs and seasons take turns in one list, which is slow to mount.
    const awaitsLayout = useRef(false);
    useEffect(() => {
      awaitsLayout.current = true;
      list.current?.scrollToOffset({ offset: 0, animated: false });
    }, [label]);
    useEffect(centreChosen, [centreChosen, label, place]);

    return (
      <FlatList
        ref={list}
        horizontal
        inverted
        role="radiogroup"
        aria-label={label}
        data={stops}
        style={styles.stops}
        initialNumToRender={6}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}
        onContentSizeChange={() => {
          if (awaitsLayout.current) centreChosen();
          awaitsLayout.current = false;
        }}
        getItemLayout={(_, index) => ({
          index,
          length: width,
          offset: index * width,
        })}
        renderItem={({ item }) => {
          const chosen = item.id === chosenId;
          return (
            <Pressable
              role="radio"
              aria-label={item.name}
              aria-checked={chosen}
              onPress={() => onChoose(item.id)}
              style={({ pressed }) => [
                styles.stop,
                { width },
                chosen && styles.chosen,
                pressed && shared.pressed,
              ]}
            >
              <Text
                numberOfLines={1}
                style={[
                  shared.detail,
                  !item.faint && styles.clear,
                  chosen && styles.chosenWord,
                ]}
              >
                {item.label}
              </Text>
              <View style={styles.under}>
                {item.cloudy && (
                  <Icon
                    name="cloud-outline"
                    size={14}
                    color={palette.textFaint}
                  />
                )}
                <Text numberOfLines={1} style={shared.caption}>
                  {item.detail}
                </Text>
              </View>
            </Pressable>
          );
        }}
      />
    );
  },
);

const styles = StyleSheet.create({
  stops: { flexGrow: 0 },
  stop: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 2,
    alignItems: "center",
    justifyContent: "center",
    borderBottomWidth: 3,
    borderBottomColor: "transparent",
  },
  chosen: { borderBottomColor: palette.primary },
  clear: { color: palette.text, fontWeight: "500" },
  chosenWord: { color: palette.primary, fontWeight: "700" },
  under: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: 3,
  },
});

import { type ReactElement, type ReactNode, useEffect, useRef } from "react";
import {
  type LayoutChangeEvent,
  ScrollView,
  StyleSheet,
  View,
} from "react-native";
import { shared } from "../../constants/sharedStyles";
import { space } from "../../constants/theme";

interface Props {
  controls: ReactNode;
  /** The answer to a tap or a region. */
  reading: ReactNode;
  /** The reading is scrolled into sight when this changes. */
  readingKind: "spot" | "corners" | "region" | null;
  children: ReactNode;
}

export const MapPanel = ({
  controls,
  reading,
  readingKind,
  children,
}: Props): ReactElement => {
  const panel = useRef<ScrollView>(null);
  const room = useRef(0);
  const revealed = useRef<Props["readingKind"]>(null);

  const reveal = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    // Once only: a change of layer moves the reading too, and must not scroll the controls from under the thumb.
    if (revealed.current === readingKind) return;
    revealed.current = readingKind;
    const spare = Math.max(0, room.current - layout.height - space.between);
    panel.current?.scrollTo({ y: Math.max(0, layout.y - spare) });
  };

  useEffect(() => {
    if (readingKind) return;
    revealed.current = null;
    panel.current?.scrollTo({ y: 0 });
  }, [readingKind]);

  return (
    <ScrollView
      ref={panel}
      onLayout={({ nativeEvent }) => (room.current = nativeEvent.layout.height)}
    >
      {controls}
      {readingKind && (
        <View key={readingKind} style={styles.reading} onLayout={reveal}>
          {reading}
        </View>
      )}
      <View style={shared.page}>{children}</View>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  reading: { paddingHorizontal: space.page, paddingTop: space.between },
});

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
  /** The answer to a tap or a region. It is scrolled into sight when it appears. */
  reading: ReactNode;
  children: ReactNode;
}

export const MapPanel = ({
  controls,
  reading,
  children,
}: Props): ReactElement => {
  const panel = useRef<ScrollView>(null);
  const room = useRef(0);
  const revealedHeight = useRef(0);

  const reveal = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    // A change of layer only moves the reading, and must not scroll the controls from under the thumb.
    if (layout.height <= revealedHeight.current) return;
    revealedHeight.current = layout.height;
    const spare = Math.max(0, room.current - layout.height - space.between);
    panel.current?.scrollTo({ y: Math.max(0, layout.y - spare) });
  };

  const hasReading = Boolean(reading);
  useEffect(() => {
    if (!hasReading) {
      revealedHeight.current = 0;
      panel.current?.scrollTo({ y: 0 });
    }
  }, [hasReading]);

  return (
    <ScrollView
      ref={panel}
      onLayout={({ nativeEvent }) => (room.current = nativeEvent.layout.height)}
    >
      {controls}
      {hasReading && (
        <View style={styles.reading} onLayout={reveal}>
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

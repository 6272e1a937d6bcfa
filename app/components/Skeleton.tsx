import { useFocusEffect } from "@react-navigation/native";
import { type ReactElement, useCallback, useState } from "react";
import { Animated, Platform, StyleSheet, View } from "react-native";
import { shared } from "../constants/sharedStyles";
import { palette } from "../constants/theme";
import { Card } from "./Card";

export const Skeleton = ({ cards = 4 }: { cards?: number }): ReactElement => {
  const [opacity] = useState(() => new Animated.Value(1));
  // A covered screen keeps its skeleton until it is in front again.
  useFocusEffect(
    useCallback(() => {
      const fadeTo = (toValue: number): Animated.CompositeAnimation =>
        Animated.timing(opacity, {
          toValue,
          duration: 700,
          useNativeDriver: Platform.OS !== "web",
        });
      const pulse = Animated.loop(Animated.sequence([fadeTo(0.5), fadeTo(1)]));
      pulse.start();
      return () => pulse.stop();
    }, [opacity]),
  );

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[shared.stack, { opacity }]}
    >
      {Array.from({ length: cards }, (_, index) => (
        <Card key={index}>
          <View style={[styles.bone, styles.short]} />
          <View style={styles.bone} />
        </Card>
      ))}
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  bone: {
    width: "80%",
    height: 14,
    borderRadius: 4,
    backgroundColor: palette.track,
  },
  short: { width: "45%", height: 18 },
});

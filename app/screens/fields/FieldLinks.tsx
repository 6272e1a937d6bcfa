import type { ReactElement } from "react";
import { StyleSheet, Text, View } from "react-native";
import { Card } from "../../components/Card";
import { Icon, type IconName } from "../../components/Icon";
import { shared } from "../../constants/sharedStyles";
import { palette } from "../../constants/theme";
import { useCan } from "../../hooks/useMembership";
import { useStack } from "../../navigation/useStack";

const Tile = ({
  icon,
  label,
  onPress,
}: {
  icon: IconName;
  label: string;
  onPress: () => void;
}): ReactElement => (
  <Card style={styles.tile} onPress={onPress}>
    <Icon name={icon} color={palette.primary} />
    <Text style={[shared.detail, styles.word]}>{label}</Text>
  </Card>
);

export const FieldLinks = ({ fieldId }: { fieldId: string }): ReactElement => {
  const stack = useStack();
  return (
    <View style={styles.tiles}>
      <Tile
        icon="weather-windy"
        label="Weather"
        onPress={() => stack.navigate("Weather", { fieldId })}
      />
      <Tile
        icon="timeline-clock-outline"
        label="Timeline"
        onPress={() => stack.navigate("Timeline", { fieldId })}
      />
      {useCan("jobs.edit") && (
        <Tile
          icon="clipboard-plus-outline"
          label="New job"
          onPress={() => stack.navigate("JobEditor", { fieldId })}
        />
      )}
      <Tile
        icon="camera-plus-outline"
        label="New observation"
        onPress={() => stack.navigate("ObservationEditor", { fieldId })}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  tile: {
    flexGrow: 1,
    flexBasis: "45%",
    paddingHorizontal: 10,
    paddingVertical: 12,
    flexDirection: "row",
    alignItems: "center",
  },
  word: { flexShrink: 1, fontWeight: "600", color: palette.primary },
});

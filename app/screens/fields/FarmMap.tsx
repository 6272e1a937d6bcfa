import { type Bounds, boundsAround } from "@fencerow/core/geometry/shapes";
import { INDEX_SCALE } from "@fencerow/core/grid/scales";
import { HEALTH_LABELS } from "@fencerow/core/labels/labels";
import type { HealthAlert } from "@fencerow/core/records/alert";
import type { Field } from "@fencerow/core/records/field";
import type { Outline } from "@fencerow/map/protocol";
import { useIsFocused } from "@react-navigation/native";
import { type ReactElement, useMemo, useRef, useState } from "react";
import { StyleSheet, Text, View } from "react-native";
import { IconAction } from "../../components/IconAction";
import { Legend } from "../../components/map/Legend";
import { LocateButton } from "../../components/map/LocateButton";
import { MapCorner } from "../../components/map/MapCorner";
import { type MapHandle, MapView } from "../../components/map/MapView";
import { positionMark, zoneMark } from "../../components/map/marks";
import { shared } from "../../constants/sharedStyles";
import { palette, space, tones } from "../../constants/theme";
import { usePosition } from "../../device/usePosition";
import { useStack } from "../../navigation/useStack";
import { HEALTH_TONES } from "./health";
import { useFarmLayers } from "./useFarmLayers";

const outlineOf = ({ id, name, boundary, healthStatus }: Field): Outline => ({
  id,
  boundary,
  pressable: true,
  label: name,
  ...(healthStatus !== "ok" && {
    colour: tones[HEALTH_TONES[healthStatus]].solid,
    flag: {
      sign: healthStatus === "alert" ? "!!" : "!",
      name: HEALTH_LABELS[healthStatus],
    },
  }),
});

interface Props {
  /** Where names collide, the earlier field's is shown. */
  fields: readonly Field[];
  alerts: readonly HealthAlert[];
}

export const FarmMap = ({ fields, alerts }: Props): ReactElement => {
  const stack = useStack();
  const map = useRef<MapHandle>(null);
  const position = usePosition({ enabled: useIsFocused() });
  const [view, setView] = useState<Bounds>();
  const frame = useMemo(() => boundsAround(fields), [fields]);

  return (
    <>
      <MapView
        {...useFarmLayers(fields, view)}
        ref={map}
        title="Farm map"
        style={shared.fill}
        frame={frame}
        outlines={useMemo(() => fields.map(outlineOf), [fields])}
        zones={alerts.map(zoneMark)}
        position={positionMark(position.fix)}
        onViewChange={setView}
        onOutlinePress={(fieldId) => stack.navigate("FieldDetail", { fieldId })}
      >
        <MapCorner at="topRight">
          <IconAction
            floating
            icon="fit-to-screen-outline"
            label="Show the whole farm"
            onPress={() => map.current?.fit(frame)}
          />
          <LocateButton
            position={position}
            onFound={(point) => map.current?.centre(point)}
          />
        </MapCorner>
      </MapView>
      <View style={styles.key}>
        <Text style={shared.caption}>
          Vegetation index in each field's latest clear image
        </Text>
        <Legend scale={INDEX_SCALE} />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  key: {
    paddingHorizontal: space.page,
    paddingVertical: 6,
    gap: 3,
    backgroundColor: palette.surface,
  },
});

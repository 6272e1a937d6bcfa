import { padBounds } from "@fencerow/core/geometry/localPlane";
import { boundsOf } from "@fencerow/core/geometry/shapes";
import type { HealthAlert } from "@fencerow/core/records/alert";
import type { Field } from "@fencerow/core/records/field";
import { type Destination, guidanceTo } from "@fencerow/core/scouting/guidance";
import { placementText } from "@fencerow/core/scouting/wording";
import { compassPoint } from "@fencerow/core/units/compass";
import { useIsFocused } from "@react-navigation/native";
import { type ReactElement, useEffect, useRef, useState } from "react";
import {
  AccessibilityInfo,
  type StyleProp,
  StyleSheet,
  Text,
  Vibration,
  View,
  type ViewStyle,
} from "react-native";
import { Card } from "../../../components/Card";
import { Icon } from "../../../components/Icon";
import { IconAction } from "../../../components/IconAction";
import { MapCorner } from "../../../components/map/MapCorner";
import type { MapHandle } from "../../../components/map/MapView";
import { positionMark } from "../../../components/map/marks";
import { shared } from "../../../constants/sharedStyles";
import { palette, space } from "../../../constants/theme";
import { useKeepAwake } from "../../../device/useKeepAwake";
import { usePosition } from "../../../device/usePosition";
import { useFormat } from "../../../hooks/useFormat";
import { NoPositionNotice } from "../NoPositionNotice";
import { ScoutingMap } from "../ScoutingMap";
import { BearingArrow } from "./BearingArrow";

const SURROUNDINGS_M = 120;
const WALKING_RANGE_M = 800;
/** Walking along a zone's edge goes in and out of it with every few fixes. */
const TELL_AGAIN_MS = 60_000;

interface Props {
  field: Field;
  alert?: HealthAlert;
  destination: Destination;
  mapStyle: StyleProp<ViewStyle>;
}

/** A map of the destination, over how far it is and which way. */
export const GuidePanel = ({
  field,
  alert,
  destination,
  mapStyle,
}: Props): ReactElement => {
  const format = useFormat();
  const map = useRef<MapHandle>(null);
  const focused = useIsFocused();
  const position = usePosition({ prompt: true, enabled: focused });
  const here = positionMark(position.fix);
  const guidance = position.fix && guidanceTo(destination, position.fix);
  const outline = destination.zone?.coordinates[0] ?? [destination.point];
  const arrival = destination.zone ? "You are in the zone" : "You have arrived";

  // Only the first fix is framed, so that the map holds still during the walk.
  const [start, setStart] = useState<typeof outline>();
  if (!start && here && guidance)
    setStart(guidance.distanceM <= WALKING_RANGE_M ? [here.point] : []);

  // GPS stops with the screen, and the scout would walk straight through the zone.
  useKeepAwake(focused && guidance?.arrived === false);

  const toldAt = useRef(-Infinity);
  useEffect(() => {
    if (!guidance?.arrived || Date.now() - toldAt.current < TELL_AGAIN_MS)
      return;
    toldAt.current = Date.now();
    Vibration.vibrate();
    AccessibilityInfo.announceForAccessibility(arrival);
  }, [guidance?.arrived, arrival]);

  return (
    <>
      <ScoutingMap
        ref={map}
        title={`Way to the ${destination.zone ? "zone" : "spot"}`}
        style={mapStyle}
        field={field}
        alert={alert}
        frame={padBounds(
          boundsOf([...outline, ...(start ?? [])]),
          SURROUNDINGS_M,
        )}
        spot={destination.zone ? null : destination.point}
        position={here}
        guide={
          here && !guidance?.arrived ? [here.point, destination.point] : null
        }
      >
        {here && (
          <MapCorner at="topRight">
            <IconAction
              floating
              icon="arrow-expand-all"
              label="Show the whole way"
              onPress={() =>
                map.current?.fit(
                  padBounds(boundsOf([...outline, here.point]), 30),
                )
              }
            />
          </MapCorner>
        )}
      </ScoutingMap>
      <View style={styles.below}>
        {here && guidance ? (
          <Card style={[shared.row, guidance.arrived && styles.there]}>
            {guidance.arrived ? (
              <Icon name="map-marker-check" size={76} color={palette.good} />
            ) : (
              <BearingArrow bearingDeg={guidance.bearingDeg} />
            )}
            <View accessible style={shared.fill}>
              {guidance.arrived ? (
                <Text style={shared.headline}>{arrival}</Text>
              ) : (
                <>
                  <Text style={shared.display}>
                    {format.distance(guidance.distanceM)}
                  </Text>
                  <Text style={shared.strong}>
                    Head {compassPoint(guidance.bearingDeg)} ·{" "}
                    {Math.round(guidance.bearingDeg) % 360}°
                  </Text>
                </>
              )}
              {here.accuracyM !== null && (
                <Text style={shared.caption}>
                  {placementText(here, format)}
                </Text>
              )}
            </View>
          </Card>
        ) : (
          <NoPositionNotice
            position={position}
            instead={`The map shows the ${destination.zone ? "zone" : "spot"} only.`}
          />
        )}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  below: { paddingHorizontal: space.page, paddingVertical: space.between },
  there: { borderColor: palette.good, backgroundColor: palette.goodTint },
});

import { padBounds } from "@fencerow/core/geometry/localPlane";
import { centreOf, polygonBounds } from "@fencerow/core/geometry/shapes";
import type { Field } from "@fencerow/core/records/field";
import { MINUTE_MS } from "@fencerow/core/units/dates";
import {
  RADAR_MAX_ZOOM,
  type Tile,
  tileAddress,
} from "@fencerow/core/weather/radar";
import { type ReactElement, useState } from "react";
import { StyleSheet, Text } from "react-native";
import { Card } from "../../components/Card";
import { MapView } from "../../components/map/MapView";
import { Notice } from "../../components/Notice";
import { shared } from "../../constants/sharedStyles";
import { palette, radius } from "../../constants/theme";
import { useServices } from "../../hooks/useServices";
import { useOffline } from "../../hooks/useSyncState";
import { toBase64 } from "../../services/base64";

const REACH_M = 120_000;
const REDRAW_EVERY_MS = 5 * MINUTE_MS;

interface Props {
  field: Field;
  template: string | null;
  now: number;
}

export const RadarCard = ({ field, template, now }: Props): ReactElement => {
  const { api } = useServices();
  const offline = useOffline();
  const [retries, setRetries] = useState(0);
  const [failedId, setFailedId] = useState<string>();

  // An old or missing picture would read as "no rain", so none is kept.
  if (!template || offline) {
    return (
      <Card title="Radar">
        <Text style={shared.detail}>
          {template
            ? "Radar needs signal."
            : "Radar is not set up on this server."}
        </Text>
      </Card>
    );
  }

  const bounds = polygonBounds(field.boundary);
  const id = `${Math.floor(now / REDRAW_EVERY_MS)}/${retries}`;
  const load = (tile: Tile): Promise<string | null> =>
    api.bytes(tileAddress(template, tile)).then(
      (png) => `data:image/png;base64,${toBase64(png)}`,
      () => {
        setFailedId(id);
        return null;
      },
    );

  return (
    <Card title="Radar">
      {failedId === id && (
        <Notice
          tone="watch"
          action={{ label: "Retry", onPress: () => setRetries(retries + 1) }}
        >
          The radar didn't load, so rain may be missing from this map.
        </Notice>
      )}
      <MapView
        title="Rain radar"
        style={styles.map}
        frame={padBounds(bounds, REACH_M)}
        tiles={{ id, maxZoom: RADAR_MAX_ZOOM, opacity: 0.7, load }}
        pins={[
          {
            id: field.id,
            point: centreOf(bounds),
            colour: palette.primary,
            name: field.name,
          },
        ]}
      />
      <Text style={shared.caption}>
        Colour shows where rain or snow is falling now.
      </Text>
    </Card>
  );
};

const styles = StyleSheet.create({
  map: { height: 240, borderRadius: radius.control, overflow: "hidden" },
});

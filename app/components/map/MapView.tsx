import type { Bounds, LonLat } from "@fencerow/core/geometry/shapes";
import { BASE_TILES, MAP_HTML } from "@fencerow/map/html";
import type {
  FromPage,
  RingEdit,
  Scene,
  TileAddress,
  ToPage,
} from "@fencerow/map/protocol";
import { baseTileKey } from "@fencerow/map/tiles/baseTile";
import {
  type ReactElement,
  type ReactNode,
  type Ref,
  useCallback,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { palette } from "../../constants/theme";
import { useDevice } from "../../device/DeviceContext";
import type { WebPageHandle } from "../../device/webPage";
import { useFarm } from "../../hooks/useMembership";
import { Deferred } from "../Deferred";
import {
  createPageLink,
  type MapContent,
  type MapLayer,
  type PageLink,
} from "./pageLink";

export interface MapHandle extends Pick<PageLink, "ready"> {
  fit(bounds: Bounds): void;
  /** With no zoom it keeps the present one, or comes down to field level from far out. */
  centre(point: LonLat, zoom?: number): void;
}

export interface MapViewProps extends Partial<
  Omit<Scene, "units" | "layers" | "tiles">
> {
  /** The accessible name. */
  title: string;
  /** The map fits these bounds when it opens and whenever their numbers change. One point opens at field level. */
  frame?: Bounds | null;
  /** From the bottom up. Gaps are skipped, so a grid that is still loading needs no care. */
  layers?: readonly (MapLayer | null | undefined | false)[];
  /** `load` gives a data address, or null for no picture. */
  tiles?:
    | (Scene["tiles"] & { load(address: TileAddress): Promise<string | null> })
    | null;
  onTap?: (point: LonLat) => void;
  onLongPress?: (point: LonLat) => void;
  onViewChange?: (bounds: Bounds) => void;
  onOutlinePress?: (id: string) => void;
  onPinPress?: (id: string) => void;
  onRingEdit?: (edit: RingEdit) => void;
  /** Give it a height, or `flex: 1`. */
  style: StyleProp<ViewStyle>;
  /** Drawn over the map: see `MapCorner`. */
  children?: ReactNode;
  ref?: Ref<MapHandle>;
}

const contentOf = (
  { tiles, ...props }: MapViewProps,
  units: Scene["units"],
): MapContent => ({
  units,
  credit: props.credit ?? null,
  layers: (props.layers ?? []).filter((layer) => !!layer),
  comparing: props.comparing ?? false,
  outlines: props.outlines ?? [],
  zones: props.zones ?? [],
  pins: props.pins ?? [],
  spot: props.spot ?? null,
  callout: props.callout ?? null,
  position: props.position ?? null,
  machine: props.machine ?? null,
  guide: props.guide ?? null,
  ring: props.ring ?? null,
  tiles: tiles
    ? { id: tiles.id, maxZoom: tiles.maxZoom, opacity: tiles.opacity }
    : null,
});

/** Every map in the app. Say what is on it, and it keeps the bundled page in step. */
export const MapView = (props: MapViewProps): ReactElement => {
  const { WebPage } = useDevice();
  const { units } = useFarm();
  const page = useRef<WebPageHandle>(null);
  // A new link each time the page says that it is ready, since a reloaded page has lost everything.
  const [link, setLink] = useState<PageLink>();

  const send = useCallback(
    (message: ToPage) => page.current?.post(JSON.stringify(message)),
    [],
  );

  useImperativeHandle(
    props.ref,
    () => ({
      fit: (bounds) => send({ type: "fit", bounds }),
      centre: (point, zoom) => send({ type: "centre", point, zoom }),
      ready: (layer) => link?.ready(layer),
    }),
    [send, link],
  );

  const frame = props.frame?.every(Number.isFinite)
    ? JSON.stringify(props.frame)
    : null;
  useEffect(() => {
    if (link && frame) send({ type: "fit", bounds: JSON.parse(frame) });
  }, [link, frame, send]);

  useEffect(() => link?.show(contentOf(props, units)));

  const receive = async (message: FromPage): Promise<void> => {
    switch (message.type) {
      case "ready":
        return setLink(createPageLink(send));
      case "tap":
        return props.onTap?.(message.point);
      case "longPress":
        return props.onLongPress?.(message.point);
      case "view":
        return props.onViewChange?.(message.bounds);
      case "outlinePress":
        return props.onOutlinePress?.(message.id);
      case "pinPress":
        return props.onPinPress?.(message.id);
      case "ringEdit":
        return props.onRingEdit?.(message.edit);
      case "tileWanted": {
        const { request, kind, address } = message;
        const content =
          kind === "base"
            ? BASE_TILES[baseTileKey(address)]
            : await props.tiles?.load(address);
        return send({ type: "tile", request, content: content ?? null });
      }
    }
  };

  return (
    <View style={[styles.window, props.style]}>
      <Deferred>
        <WebPage
          ref={page}
          html={MAP_HTML}
          title={props.title}
          onMessage={(text) => void receive(JSON.parse(text))}
        />
      </Deferred>
      {props.children}
    </View>
  );
};

const styles = StyleSheet.create({
  window: { overflow: "hidden", backgroundColor: palette.track },
});

import type { Bounds, LonLat } from "@fencerow/core/geometry/shapes";
import type { Field } from "@fencerow/core/records/field";
import { type ReactElement, useRef, useState } from "react";
import { StyleSheet, Text, View } from "react-native";
import { IconAction } from "../../components/IconAction";
import { MissingRecord } from "../../components/MissingRecord";
import { Screen } from "../../components/Screen";
import { shared } from "../../constants/sharedStyles";
import { useRecord } from "../../hooks/useRecords";
import { withScales } from "../../layers/fieldLayer";
import { useFieldSources } from "../../layers/useFieldSources";
import { useLayer } from "../../layers/useLayer";
import type { ScreenProps, StackRoutes } from "../../types/navigation";
import { FieldLayerMap } from "./FieldLayerMap";
import { LayerControls } from "./LayerControls";
import { MapPanel } from "./MapPanel";
import { RegionCard } from "./RegionCard";
import { SeasonCurveCard } from "./SeasonCurveCard";
import { SideTabs } from "./SideTabs";
import { SpotCard } from "./SpotCard";
import { useContrast } from "./useContrast";
import { useMapShare } from "./useMapShare";
import { useRegion } from "./useRegion";
import { useSelections } from "./useSelections";

const FieldMap = ({
  field,
  opening,
}: {
  field: Field;
  opening: StackRoutes["FieldMap"];
}): ReactElement => {
  const sources = useFieldSources(field);
  const { selections, side, change, chooseSide, toggleCompare } = useSelections(
    sources,
    opening.layer,
  );
  const comparing = selections.length > 1;
  const left = useLayer(sources, selections[0]!);
  const right = useLayer(sources, selections.at(-1)!);
  const [contrast] = useContrast();
  const shown = withScales(comparing ? [left, right] : [right], contrast);
  const choice = { sources, selection: selections[side]!, onChange: change };

  const [tapped, setTapped] = useState<LonLat | null>(opening.spot ?? null);
  const drawing = useRegion();
  const spot = drawing.ring ? null : tapped;
  const view = useRef<Bounds>(undefined);
  const { share, overlay } = useMapShare(sources, shown);

  return (
    <Screen
      title={field.name}
      scroll={false}
      actions={
        <IconAction
          icon="share-variant"
          label="Share this map"
          onPress={() =>
            share({ view: view.current, spot, region: drawing.region })
          }
        />
      }
    >
      <FieldLayerMap
        tall
        title="Full-screen map"
        style={styles.map}
        sources={sources}
        shown={shown}
        selection={choice.selection}
        spot={spot}
        ring={drawing.ring}
        onTap={drawing.ring ? drawing.addPoint : setTapped}
        onRingEdit={drawing.edit}
        onViewChange={(bounds) => (view.current = bounds)}
        tools={
          <>
            <IconAction
              floating
              icon="compare"
              label={comparing ? "Stop comparing" : "Compare"}
              active={comparing}
              onPress={toggleCompare}
            />
            <IconAction
              floating
              icon="vector-polygon"
              label={drawing.ring ? "Stop drawing" : "Draw a region"}
              active={Boolean(drawing.ring)}
              onPress={drawing.toggle}
            />
          </>
        }
      />
      <View style={styles.panel}>
        <MapPanel
          controls={
            <LayerControls {...choice} shown={shown}>
              {comparing && (
                <SideTabs shown={shown} side={side} onChoose={chooseSide} />
              )}
            </LayerControls>
          }
          readingKind={
            drawing.region
              ? "region"
              : drawing.ring
                ? "corners"
                : spot && "spot"
          }
          reading={
            drawing.ring ? (
              <RegionCard
                sources={sources}
                selections={selections}
                drawing={drawing}
              />
            ) : (
              spot && (
                <SpotCard
                  sources={sources}
                  selections={selections}
                  point={spot}
                  onClose={() => setTapped(null)}
                />
              )
            )
          }
        >
          {!spot && !drawing.ring && (
            <Text style={[shared.caption, shared.centred]}>
              Tap the map to read every layer at that spot.
            </Text>
          )}
          <SeasonCurveCard {...choice} />
        </MapPanel>
      </View>
      {overlay}
    </Screen>
  );
};

export const FieldMapScreen = ({
  route: { params },
}: ScreenProps<"FieldMap">): ReactElement => {
  const field = useRecord("fields", params.fieldId);
  return field ? (
    <FieldMap key={field.id} field={field} opening={params} />
  ) : (
    <MissingRecord what="field" />
  );
};

// Fixed shares, so that nothing below the map can move it.
const styles = StyleSheet.create({
  map: { flex: 11 },
  panel: { flex: 9 },
});

import { polygonBounds } from "@fencerow/core/geometry/shapes";
import { TRUE_COLOUR } from "@fencerow/core/grid/scales";
import { choicesOf } from "@fencerow/core/labels/labels";
import type { Season } from "@fencerow/core/records/field";
import { FILTER_LABELS, VIEW_LABELS } from "@fencerow/core/yield/mapViews";
import { type ReactElement, useMemo } from "react";
import { StyleSheet, Text, View } from "react-native";
import { Card } from "../../../components/Card";
import { FactRow } from "../../../components/FactRow";
import { FullScreenButton } from "../../../components/map/FullScreenButton";
import { MapCorner } from "../../../components/map/MapCorner";
import { MapNote } from "../../../components/map/MapNote";
import { MapView } from "../../../components/map/MapView";
import { Segments } from "../../../components/Segments";
import { shared } from "../../../constants/sharedStyles";
import { space } from "../../../constants/theme";
import { useFormat } from "../../../hooks/useFormat";
import type { GroundState } from "./useFieldGround";
import { YieldHistogram } from "./YieldHistogram";

export const YieldMapCard = ({
  ground,
  season,
}: {
  ground: GroundState;
  season: Season;
}): ReactElement => {
  const format = useFormat();
  const { boundary, backdrop, credit, shown, view, removed, problem } = ground;
  return (
    <Card style={styles.flush}>
      <MapView
        title="Yield map"
        style={styles.map}
        frame={useMemo(() => polygonBounds(boundary), [boundary])}
        credit={credit}
        layers={[
          backdrop && { grid: backdrop, scale: TRUE_COLOUR },
          shown && { grid: shown.grid, scale: shown.scale, clip: boundary },
        ]}
        outlines={[{ id: season.fieldId, boundary }]}
      >
        <MapCorner at="topLeft">
          {problem ? (
            <MapNote
              text={problem}
              action={{ label: "Retry", onPress: ground.retry }}
            />
          ) : (
            !shown && <MapNote busy text="Loading the yield map" />
          )}
        </MapCorner>
        {shown && (
          <MapCorner at="topRight">
            <FullScreenButton
              fieldId={season.fieldId}
              layer={{ kind: "yield", seasonId: season.id }}
            />
          </MapCorner>
        )}
      </MapView>
      <View style={[shared.stack, styles.below]}>
        <Segments
          label="Yield map"
          choices={ground.views.map((value) => ({
            value,
            label: VIEW_LABELS[value],
          }))}
          value={view}
          onChange={ground.setView}
        />
        {shown && (
          <YieldHistogram shown={shown} crop={season.crop} format={format} />
        )}
        {shown && <Text style={shared.detail}>{shown.caption}</Text>}
        {view === "cleaned" &&
          removed &&
          choicesOf(FILTER_LABELS).map(({ value, label }) => (
            <FactRow
              key={value}
              label={label}
              value={format.number(removed[value])}
            />
          ))}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  flush: { padding: 0, gap: 0, overflow: "hidden" },
  map: { height: 280 },
  below: { padding: space.inCard },
});

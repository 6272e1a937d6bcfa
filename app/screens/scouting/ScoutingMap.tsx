import type { Bounds } from "@fencerow/core/geometry/shapes";
import { coversBounds } from "@fencerow/core/grid/grid";
import { INDEX_SCALE } from "@fencerow/core/grid/scales";
import type { HealthAlert } from "@fencerow/core/records/alert";
import type { Field } from "@fencerow/core/records/field";
import { type ReactElement, useState } from "react";
import { MapCorner } from "../../components/map/MapCorner";
import { MapNote } from "../../components/map/MapNote";
import { MapView, type MapViewProps } from "../../components/map/MapView";
import { zoneMark } from "../../components/map/marks";
import { useFormat } from "../../hooks/useFormat";
import { useFieldBackdrop, useViewBackdrop } from "../../layers/useBackdrop";
import { useGrid } from "../../layers/useGrid";
import { useFieldImagery } from "../../layers/useLayerLists";

interface Props extends MapViewProps {
  field: Field | undefined;
  /** Adds its zone, over the index image that raised it. */
  alert?: HealthAlert;
}

export const ScoutingMap = ({
  field,
  alert,
  children,
  ...map
}: Props): ReactElement => {
  const format = useFormat();
  const [view, setView] = useState<Bounds>();
  const backdrop = useFieldBackdrop(field);
  const showsBareGround =
    view &&
    (backdrop.layer ? !coversBounds(backdrop.layer.grid, view) : !field);
  const surroundings = useViewBackdrop(showsBareGround ? view : null);
  const image = useFieldImagery(alert && field).data?.images.find(
    ({ date }) => date === alert?.imageDate,
  );
  const { grid } = useGrid(image?.indexPath);
  return (
    <MapView
      credit={backdrop.credit ?? surroundings.credit}
      onViewChange={setView}
      layers={[
        surroundings.layer,
        backdrop.layer,
        grid && { grid, scale: INDEX_SCALE, clip: field?.boundary },
      ]}
      outlines={field && [{ id: field.id, boundary: field.boundary }]}
      zones={alert && [zoneMark(alert)]}
      {...map}
    >
      {grid && image && (
        <MapCorner at="topLeft">
          <MapNote text={`Vegetation · ${format.day(image.date)}`} />
        </MapCorner>
      )}
      {children}
    </MapView>
  );
};

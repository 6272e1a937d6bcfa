import type { LonLat } from "@fencerow/core/geometry/shapes";
import type { LayerSelection } from "../../layers/selection";

export type MapRoutes = {
  FieldDetail: { fieldId: string };
  FieldMap: { fieldId: string; layer?: LayerSelection; spot?: LonLat };
};

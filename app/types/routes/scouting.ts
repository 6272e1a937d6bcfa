import type { LonLat } from "@fencerow/core/geometry/shapes";
import type { ObservationFilter } from "@fencerow/core/scouting/filter";

export type ScoutingRoutes = {
  Scouting: undefined;
  AlertDetail: { alertId: string };
  Guide: { fieldId: string; point: LonLat };
  ObservationDetail: { observationId: string };
  ObservationEditor: {
    observationId?: string;
    fieldId?: string;
    alertId?: string;
    point?: LonLat;
  };
  ShareObservations: ObservationFilter;
};

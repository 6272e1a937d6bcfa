import type { LonLat } from "@fencerow/core/geometry/shapes";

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
  ShareObservations: { fieldId?: string; alertId?: string };
};

import type { LonLat } from "@fencerow/core/geometry/shapes";
import type { EditorParams } from "./editorParams";

export type ScoutingRoutes = {
  Scouting: undefined;
  Alert: { alertId: string };
  Guide: { fieldId: string; point: LonLat };
  Observation: { observationId: string };
  ObservationEditor: EditorParams & {
    fieldId?: string;
    alertId?: string;
    point?: LonLat;
  };
  ShareObservations: { fieldId?: string; alertId?: string };
};

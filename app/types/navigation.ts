import type { LonLat } from "@fencerow/core/geometry/shapes";
import type { ObservationFilter } from "@fencerow/core/scouting/filter";
import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { LayerSelection } from "../layers/selection";

export type TabRoutes = {
  Fields: undefined;
  Jobs: undefined;
  InCab: undefined;
  Harvest: undefined;
  Scouting: undefined;
  More: undefined;
};

export type StackRoutes = {
  Home: NavigatorScreenParams<TabRoutes> | undefined;

  FieldDetail: { fieldId: string };
  FieldMap: { fieldId: string; layer?: LayerSelection; spot?: LonLat };
  FieldEditor: { fieldId?: string };
  ImportBoundaries: undefined;
  Timeline: { fieldId: string };
  Weather: { fieldId: string };

  JobDetail: { jobId: string };
  JobEditor: { jobId?: string; fieldId?: string };
  Machine: { machineId: string };
  MachineEditor: { machineId?: string };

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

  LoadEditor: { loadId?: string; fieldId?: string; seasonId?: string };
  BinEditor: { binId?: string };
  FarmYield: { year: number };
  FieldYield: { seasonId: string };
  FieldLoads: { seasonId: string };
  MonitorTotal: { jobId: string };
  PastHarvest: { seasonId: string; strayId?: string };

  Markets: undefined;
  Team: undefined;
  FarmSettings: undefined;
  UnsentWork: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;

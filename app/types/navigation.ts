import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { ComponentType } from "react";
import type { AccountRoutes } from "./routes/account";
import type { FieldEditingRoutes } from "./routes/fieldEditing";
import type { GrainRoutes } from "./routes/grain";
import type { MapRoutes } from "./routes/map";
import type { ScoutingRoutes } from "./routes/scouting";
import type { WorkRoutes } from "./routes/work";
import type { YieldRoutes } from "./routes/yield";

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
} & AccountRoutes &
  FieldEditingRoutes &
  GrainRoutes &
  MapRoutes &
  ScoutingRoutes &
  WorkRoutes &
  YieldRoutes;

export type ScreenProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;

export type ScreenTable = {
  [Name in Exclude<keyof StackRoutes, keyof TabRoutes>]?: ComponentType<
    ScreenProps<Name>
  >;
} & { [Name in keyof TabRoutes]?: ComponentType };

import { AlertDetailScreen } from "../../screens/scouting/AlertDetailScreen";
import { ObservationEditorScreen } from "../../screens/scouting/editor/ObservationEditorScreen";
import { GuideScreen } from "../../screens/scouting/guide/GuideScreen";
import { ObservationDetailScreen } from "../../screens/scouting/ObservationDetailScreen";
import { ScoutingScreen } from "../../screens/scouting/ScoutingScreen";
import { ShareObservationsScreen } from "../../screens/scouting/share/ShareObservationsScreen";
import type { ScreenTable } from "../../types/navigation";

export const scoutingScreens = {
  Scouting: ScoutingScreen,
  AlertDetail: AlertDetailScreen,
  Guide: GuideScreen,
  ObservationDetail: ObservationDetailScreen,
  ObservationEditor: ObservationEditorScreen,
  ShareObservations: ShareObservationsScreen,
} satisfies ScreenTable;

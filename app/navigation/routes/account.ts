import { FarmSettingsScreen } from "../../screens/more/FarmSettingsScreen";
import { MoreScreen } from "../../screens/more/MoreScreen";
import { TeamScreen } from "../../screens/team/TeamScreen";
import { TimelineScreen } from "../../screens/timeline/TimelineScreen";
import { UnsentWorkScreen } from "../../screens/unsent/UnsentWorkScreen";
import type { ScreenTable } from "../../types/navigation";

export const accountScreens = {
  More: MoreScreen,
  Team: TeamScreen,
  FarmSettings: FarmSettingsScreen,
  UnsentWork: UnsentWorkScreen,
  Timeline: TimelineScreen,
} satisfies ScreenTable;

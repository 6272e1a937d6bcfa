import { InCabScreen } from "../../screens/cab/InCabScreen";
import { MachineEditorScreen } from "../../screens/cab/MachineEditorScreen";
import { MachineScreen } from "../../screens/cab/MachineScreen";
import { JobEditorScreen } from "../../screens/jobs/JobEditorScreen";
import { JobListScreen } from "../../screens/jobs/JobListScreen";
import { JobScreen } from "../../screens/jobs/JobScreen";
import type { ScreenTable } from "../../types/navigation";

export const workScreens = {
  Jobs: JobListScreen,
  JobDetail: JobScreen,
  JobEditor: JobEditorScreen,
  InCab: InCabScreen,
  Machine: MachineScreen,
  MachineEditor: MachineEditorScreen,
} satisfies ScreenTable;

import type { ScreenTable } from "../types/navigation";
import { accountScreens } from "./routes/account";
import { fieldEditingScreens } from "./routes/fieldEditing";
import { grainScreens } from "./routes/grain";
import { mapScreens } from "./routes/map";
import { scoutingScreens } from "./routes/scouting";
import { workScreens } from "./routes/work";
import { yieldScreens } from "./routes/yield";

export const screens: ScreenTable = {
  ...accountScreens,
  ...fieldEditingScreens,
  ...grainScreens,
  ...mapScreens,
  ...scoutingScreens,
  ...workScreens,
  ...yieldScreens,
};

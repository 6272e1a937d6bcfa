import { BinEditorScreen } from "../../screens/grain/BinEditorScreen";
import { LoadEditorScreen } from "../../screens/grain/LoadEditorScreen";
import type { ScreenTable } from "../../types/navigation";

export const grainScreens = {
  LoadEditor: LoadEditorScreen,
  BinEditor: BinEditorScreen,
} satisfies ScreenTable;

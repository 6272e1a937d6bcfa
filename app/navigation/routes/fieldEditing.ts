import { FieldEditorScreen } from "../../screens/fieldEditor/FieldEditorScreen";
import { ImportBoundariesScreen } from "../../screens/fieldEditor/import/ImportBoundariesScreen";
import type { ScreenTable } from "../../types/navigation";

export const fieldEditingScreens = {
  FieldEditor: FieldEditorScreen,
  ImportBoundaries: ImportBoundariesScreen,
} satisfies ScreenTable;

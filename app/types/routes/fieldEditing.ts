import type { EditorParams } from "./editorParams";

export type FieldEditingRoutes = {
  FieldEditor: EditorParams;
  ImportBoundaries: undefined;
};

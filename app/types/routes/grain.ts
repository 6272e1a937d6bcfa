import type { EditorParams } from "./editorParams";

export type GrainRoutes = {
  LoadEditor: EditorParams & { fieldId?: string; seasonId?: string };
  BinEditor: EditorParams;
  Weather: { fieldId: string };
  Markets: undefined;
};

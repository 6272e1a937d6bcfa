import type { EditorParams } from "./editorParams";

export type WorkRoutes = {
  Job: { jobId: string };
  JobEditor: EditorParams & { fieldId?: string };
  Machine: { machineId: string };
  MachineEditor: EditorParams;
};

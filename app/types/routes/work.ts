export type WorkRoutes = {
  JobDetail: { jobId: string };
  JobEditor: { jobId?: string; fieldId?: string };
  Machine: { machineId: string };
  MachineEditor: { machineId?: string };
};

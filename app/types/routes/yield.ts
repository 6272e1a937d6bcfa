export type YieldRoutes = {
  FieldYield: { seasonId: string };
  FieldLoads: { seasonId: string };
  FarmYield: { year: number };
  MonitorTotal: { jobId: string };
  PastHarvest: { seasonId: string; strayId?: string };
};

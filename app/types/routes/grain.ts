export type GrainRoutes = {
  LoadEditor: { loadId?: string; fieldId?: string; seasonId?: string };
  BinEditor: { binId?: string };
  Weather: { fieldId: string };
  Markets: undefined;
};

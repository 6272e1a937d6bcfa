export type AccountRoutes = {
  UnsentWork: undefined;
  Team: undefined;
  FarmSettings: undefined;
  Timeline: { fieldId: string };
};

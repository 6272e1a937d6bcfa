export type YieldRoutes = {
  FieldYield: { seasonId: string };
};

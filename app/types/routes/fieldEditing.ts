export type FieldEditingRoutes = {
  FieldEditor: { fieldId?: string };
  ImportBoundaries: undefined;
};

export type MapRoutes = {
  FieldDetail: { fieldId: string };
  FieldMap: { fieldId: string };
};

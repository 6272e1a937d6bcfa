import { FieldDetailScreen } from "../../screens/fields/FieldDetailScreen";
import { FieldsScreen } from "../../screens/fields/FieldsScreen";
import { FieldMapScreen } from "../../screens/fieldMap/FieldMapScreen";
import type { ScreenTable } from "../../types/navigation";

export const mapScreens = {
  Fields: FieldsScreen,
  FieldDetail: FieldDetailScreen,
  FieldMap: FieldMapScreen,
} satisfies ScreenTable;

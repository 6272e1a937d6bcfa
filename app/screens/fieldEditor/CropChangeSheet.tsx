import type { FieldInput } from "@fencerow/core/records/field";
import type { ReactElement } from "react";
import { Text } from "react-native";
import { ListRow } from "../../components/ListRow";
import { Sheet } from "../../components/Sheet";
import { shared } from "../../constants/sharedStyles";

export interface CropQuestion {
  message: string;
  /** With nothing when the question is cancelled. */
  answer: (change?: FieldInput["cropChange"]) => void;
}

export const CropChangeSheet = ({
  message,
  answer,
}: CropQuestion): ReactElement => (
  <Sheet
    title="Correction or second crop?"
    onClose={() => answer()}
    closeLabel="Cancel"
  >
    <Text style={shared.body}>{message}</Text>
    <ListRow
      icon="pencil-outline"
      title="Correction"
      detail="The crop was entered wrongly. Its loads count for the new one."
      onPress={() => answer("correction")}
    />
    <ListRow
      icon="sprout-outline"
      title="Second crop"
      detail="The first crop keeps its loads and its yield."
      onPress={() => answer("second_crop")}
    />
  </Sheet>
);

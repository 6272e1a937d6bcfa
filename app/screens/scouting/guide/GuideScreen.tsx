import type { ReactElement } from "react";
import { ActionButton } from "../../../components/ActionButton";
import { MissingRecord } from "../../../components/MissingRecord";
import { Screen } from "../../../components/Screen";
import { shared } from "../../../constants/sharedStyles";
import { useRecord } from "../../../hooks/useRecords";
import type { ScreenProps } from "../../../types/navigation";
import { GuidePanel } from "./GuidePanel";

export const GuideScreen = ({
  route,
  navigation,
}: ScreenProps<"Guide">): ReactElement => {
  const { fieldId, point } = route.params;
  const field = useRecord("fields", fieldId);
  if (!field) return <MissingRecord what="field" />;
  return (
    <Screen
      title={`Spot in ${field.name}`}
      scroll={false}
      footer={
        <ActionButton
          icon="camera-plus-outline"
          label="Record here"
          onPress={() => navigation.navigate("ObservationEditor", { fieldId })}
        />
      }
    >
      <GuidePanel
        field={field}
        destination={{ point }}
        mapStyle={shared.fill}
      />
    </Screen>
  );
};

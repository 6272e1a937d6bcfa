import type { FieldAccount } from "@fencerow/core/yield/fieldAccount";
import type { ReactElement } from "react";
import { Text } from "react-native";
import { ActionButton } from "../../../components/ActionButton";
import { ButtonRow } from "../../../components/ButtonRow";
import { Card } from "../../../components/Card";
import { shared } from "../../../constants/sharedStyles";
import { useStack } from "../../../navigation/useStack";
import type { YieldSources } from "../../../reports/yield/sources";
import { LoadLine } from "./LoadLine";

const SHOWN = 4;

export const LoadsCard = ({
  account: { row, loads },
  sources,
}: {
  account: FieldAccount;
  sources: YieldSources;
}): ReactElement => {
  const stack = useStack();
  const { id: seasonId, fieldId } = row.season;
  const hasMore = loads.length > SHOWN;
  return (
    <Card title={hasMore ? "Latest loads" : "Loads"}>
      {loads.length === 0 && (
        <Text style={shared.detail}>
          Add each load as it crosses the scale.
        </Text>
      )}
      {loads
        .slice(-SHOWN)
        .reverse()
        .map((load) => (
          <LoadLine key={load.id} load={load} sources={sources} />
        ))}
      <ButtonRow>
        {hasMore && (
          <ActionButton
            look="outline"
            label={`All ${sources.format.count(loads.length, "load")}`}
            onPress={() => stack.navigate("FieldLoads", { seasonId })}
          />
        )}
        <ActionButton
          look="outline"
          icon="plus"
          label="Add load"
          onPress={() => stack.navigate("LoadEditor", { fieldId, seasonId })}
        />
      </ButtonRow>
    </Card>
  );
};

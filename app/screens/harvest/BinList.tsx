import { sortByName } from "@fencerow/core/labels/nameOrder";
import { type ReactElement, useMemo } from "react";
import { Text, View } from "react-native";
import { Card } from "../../components/Card";
import { RecordList } from "../../components/RecordList";
import { shared } from "../../constants/sharedStyles";
import { useRecords } from "../../hooks/useRecords";
import { useStack } from "../../navigation/useStack";
import { BinFill } from "./BinFill";

export const BinList = (): ReactElement => {
  const stack = useStack();
  const bins = useRecords("bins");
  return (
    <RecordList
      kinds={["bins"]}
      data={useMemo(() => sortByName(bins), [bins])}
      renderItem={(bin) => (
        <Card onPress={() => stack.navigate("BinEditor", { binId: bin.id })}>
          <View style={shared.spread}>
            <Text style={[shared.name, shared.fill]}>{bin.name}</Text>
            <Text style={shared.detail}>{bin.crop || "Any crop"}</Text>
          </View>
          <BinFill bin={bin} />
        </Card>
      )}
      empty={{
        icon: "silo",
        title: "No bins yet",
        message: "Add your bins, and watch them fill as the loads come in.",
      }}
    />
  );
};

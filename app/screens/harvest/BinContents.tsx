import { emptyingTime } from "@fencerow/core/bins/capacity";
import type { Bin } from "@fencerow/core/records/bin";
import { type ReactElement, useState } from "react";
import { Text } from "react-native";
import { ActionButton } from "../../components/ActionButton";
import { Card } from "../../components/Card";
import { ConfirmSheet } from "../../components/ConfirmSheet";
import { toast } from "../../components/toast";
import { shared } from "../../constants/sharedStyles";
import { useFormat } from "../../hooks/useFormat";
import { useOutbox } from "../../hooks/useOutbox";
import { useServices } from "../../hooks/useServices";
import { BinFill } from "./BinFill";

export const BinContents = ({ bin }: { bin: Bin }): ReactElement => {
  const format = useFormat();
  const { now, records } = useServices();
  const { save } = useOutbox();
  const [asking, setAsking] = useState(false);

  const empty = async (): Promise<void> => {
    const result = await save("bins", bin.id, {
      emptiedAt: emptyingTime(
        bin,
        records("loads"),
        new Date(now()).toISOString(),
      ),
    });
    if (result.ok) toast("Bin emptied");
    else toast(result.refusal.message, "error");
  };

  return (
    <Card title="In the bin now">
      <BinFill bin={bin} />
      {bin.emptiedAt && (
        <Text style={shared.caption}>
          Last emptied {format.dateTime(bin.emptiedAt)}
        </Text>
      )}
      {bin.currentT > 0 && (
        <ActionButton
          look="outline"
          label="Empty bin"
          onPress={() => setAsking(true)}
        />
      )}
      {asking && (
        <ConfirmSheet
          destructive
          title={`Empty ${bin.name}?`}
          message={`Its ${format.mass(bin.currentT, bin.crop)} leave the bin, and this can't be undone. The loads still count for their fields' yield.`}
          confirmLabel="Empty"
          onConfirm={empty}
          onClose={() => setAsking(false)}
        />
      )}
    </Card>
  );
};

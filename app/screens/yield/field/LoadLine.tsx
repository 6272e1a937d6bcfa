import { joinWords } from "@fencerow/core/labels/text";
import type { Load } from "@fencerow/core/records/load";
import type { ReactElement } from "react";
import { ListRow } from "../../../components/ListRow";
import { useStack } from "../../../navigation/useStack";
import type { YieldSources } from "../../../reports/yield/sources";

export const LoadLine = ({
  load,
  sources: { format, binName, waitingIds },
}: {
  load: Load;
  sources: YieldSources;
}): ReactElement => {
  const stack = useStack();
  const moisture =
    load.moisturePct === null
      ? ", no moisture"
      : ` at ${format.percent(load.moisturePct, 1)}`;
  const facts = [
    format.dayTime(load.ts),
    load.ticket && `Ticket ${load.ticket}`,
    binName(load.binId),
    waitingIds.has(load.id) && "Waiting to send",
  ];
  return (
    <ListRow
      title={format.weight(load.netKg) + moisture}
      detail={joinWords(...facts)}
      onPress={() => stack.navigate("LoadEditor", { loadId: load.id })}
    />
  );
};

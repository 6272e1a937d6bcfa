import { JOB_STATUS_LABELS } from "@fencerow/core/labels/labels";
import { joinWords } from "@fencerow/core/labels/text";
import { type HarvestJob, sentReadings } from "@fencerow/core/yield/cutting";
import type { FieldYield } from "@fencerow/core/yield/fieldYield";
import type { Wording } from "@fencerow/core/yield/wording";
import type { ReactElement } from "react";
import { ActionButton } from "../../../components/ActionButton";
import { Card } from "../../../components/Card";
import { ListRow } from "../../../components/ListRow";
import { useStack } from "../../../navigation/useStack";

export const MonitorsCard = ({
  row,
  wording: { format, machineName },
}: {
  row: FieldYield;
  wording: Wording;
}): ReactElement => {
  const stack = useStack();
  const describe = (job: HarvestJob): string => {
    const sent = sentReadings(job) ? "From its device" : "No readings";
    return joinWords(
      job.startedAt && format.day(job.startedAt),
      JOB_STATUS_LABELS[job.status],
      job.monitorTotalT === null
        ? sent
        : `Typed: ${format.mass(job.monitorTotalT)}`,
    );
  };

  return (
    <Card title="Monitor totals">
      {row.cutting.combines
        .flatMap(({ jobs }) => jobs)
        .map((job) => (
          <ListRow
            key={job.id}
            title={machineName(job.machineId)}
            detail={describe(job)}
            onPress={() => stack.navigate("MonitorTotal", { jobId: job.id })}
          />
        ))}
      <ActionButton
        look="outline"
        icon="plus"
        label="Add a combine's total"
        onPress={() =>
          stack.navigate("PastHarvest", { seasonId: row.season.id })
        }
      />
    </Card>
  );
};

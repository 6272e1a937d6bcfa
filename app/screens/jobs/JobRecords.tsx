import { DEFAULT_WIDTH_M } from "@fencerow/core/coverage/swaths";
import type { Job } from "@fencerow/core/records/job";
import type { ReactElement } from "react";
import { Card } from "../../components/Card";
import { FactRow } from "../../components/FactRow";
import { useFormat } from "../../hooks/useFormat";
import { useJobPlace } from "../../hooks/useJobPlace";
import { useRecord } from "../../hooks/useRecords";

type Facts = Record<string, string | false | null | undefined>;

const FactCard = ({
  title,
  facts,
}: {
  title: string;
  facts: Facts;
}): ReactElement | null => {
  const rows = Object.entries(facts).flatMap(([label, value]) =>
    value ? <FactRow key={label} label={label} value={value} /> : [],
  );
  return rows.length > 0 ? <Card title={title}>{rows}</Card> : null;
};

export const JobRecords = ({ job }: { job: Job }): ReactElement => {
  const format = useFormat();
  const { grain } = useJobPlace(job);
  const machine = useRecord("machines", job.machineId);
  const operator = useRecord("members", job.operatorId);
  const { meanRate, meanRateUnit, targetRate, rateUnit } = job;
  const widthM =
    job.widthM ??
    job.keptWidthM ??
    (machine && (machine.widthM ?? DEFAULT_WIDTH_M));

  return (
    <>
      {job.workedHours > 0 && (
        <FactCard
          title="Recorded"
          facts={{
            Covered: format.area(job.coveredHa),
            "Working time": format.duration(job.workedHours),
            [grain ? "Mean reading" : "Mean rate"]:
              meanRate !== null &&
              meanRateUnit &&
              format.rate(meanRate, meanRateUnit, grain),
            "Against target":
              meanRate !== null &&
              targetRate !== null &&
              meanRateUnit === rateUnit &&
              format.signedPercent((meanRate / targetRate - 1) * 100),
            "Grain, as harvested":
              job.machineT !== null && format.mass(job.machineT, grain),
            "Grain, at standard moisture":
              job.machineBu !== null && `${format.number(job.machineBu)} bu`,
          }}
        />
      )}
      <FactCard
        title="Details"
        facts={{
          Scheduled: format.date(job.scheduledFor),
          Machine: job.machineId ? machine?.name : "None",
          Operator: operator?.displayName ?? "Not assigned",
          Product: job.product,
          [grain ? "Target yield" : "Target rate"]:
            targetRate !== null &&
            rateUnit &&
            format.rate(targetRate, rateUnit, grain),
          "Working width": widthM !== undefined && format.width(widthM),
          "Typed monitor total":
            job.monitorTotalT !== null && format.mass(job.monitorTotalT),
        }}
      />
    </>
  );
};

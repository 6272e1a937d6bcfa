import type { FieldYield } from "@fencerow/core/yield/fieldYield";
import { withheldSentence } from "@fencerow/core/yield/wording";
import type { ReactElement, ReactNode } from "react";
import { ActionButton } from "../../../components/ActionButton";
import { ListRow } from "../../../components/ListRow";
import { useRecords } from "../../../hooks/useRecords";
import { useStack } from "../../../navigation/useStack";
import type { YieldSources } from "../../../reports/yield/sources";
import { Finding } from "./Finding";

const TYPE_TOTAL = "Type the monitor's total";

/** Why a field has no deviation, with the way to give it one. */
export const WithheldCard = ({
  row,
  sources,
}: {
  row: FieldYield;
  sources: YieldSources;
}): ReactElement | null => {
  const stack = useStack();
  const strays = useRecords("strays");
  const { withheld } = row;
  if (!withheld) return null;
  const { format, machineName } = sources;
  const seasonId = row.season.id;

  const remedy = (): ReactNode => {
    if (withheld.reason === "no_loads") return null;
    if (withheld.reason === "bushels_without_moisture") {
      return (
        <ActionButton
          look="outline"
          label="Add a moisture to a load"
          onPress={() => stack.navigate("FieldLoads", { seasonId })}
        />
      );
    }
    if (withheld.reason === "cut_without_job") {
      return strays
        .filter((stray) => stray.seasonId === seasonId)
        .map((stray) => (
          <ListRow
            key={stray.id}
            title={`Record the job for ${machineName(stray.machineId)}`}
            detail={`${format.area(stray.areaHa)} from ${format.dayTime(stray.from)}`}
            onPress={() =>
              stack.navigate("PastHarvest", { seasonId, strayId: stray.id })
            }
          />
        ));
    }
    if (withheld.jobs.length === 0) {
      return (
        <ActionButton
          look="outline"
          label={TYPE_TOTAL}
          onPress={() => stack.navigate("PastHarvest", { seasonId })}
        />
      );
    }
    return withheld.jobs.map((job) => (
      <ActionButton
        key={job.id}
        look="outline"
        label={
          job.machineId
            ? `Type the total from ${machineName(job.machineId)}`
            : TYPE_TOTAL
        }
        onPress={() => stack.navigate("MonitorTotal", { jobId: job.id })}
      />
    ));
  };

  return (
    <Finding
      tone="primary"
      icon="information-outline"
      heading="Not compared yet"
      text={withheldSentence(row, sources)!}
    >
      {remedy()}
    </Finding>
  );
};

import type { Job } from "@fencerow/core/records/job";
import type { ColumnType, Generated } from "kysely";

type Defaulted =
  "status" | "coveredHa" | "overlapHa" | "workedHours" | "unreadHa";

export interface JobsTables {
  jobs: Omit<Job, Defaulted | "statusChanges"> & {
    [Column in Defaulted]: Generated<Job[Column]>;
  } & {
    statusChanges: ColumnType<Job["statusChanges"], string | undefined, string>;
  };
}

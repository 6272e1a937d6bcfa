import type { Kysely } from "kysely";
import type { AccountsTables } from "../accounts/tables";
import type { AlertsTables } from "../alerts/tables";
import type { BinsTables } from "../bins/tables";
import type { FarmsTables } from "../farms/tables";
import type { FieldsTables } from "../fields/tables";
import type { ImageryTables } from "../imagery/tables";
import type { JobsTables } from "../jobs/tables";
import type { LoadsTables } from "../loads/tables";
import type { MachinesTables } from "../machines/tables";
import type { MarketsTables } from "../markets/tables";
import type { MediaTables } from "../media/tables";
import type { ObservationsTables } from "../observations/tables";
import type { RecordsTables } from "../records/tables";
import type { TelemetryTables } from "../telemetry/tables";
import type { WeatherTables } from "../weather/tables";

export type Tables = AccountsTables &
  FarmsTables &
  RecordsTables &
  FieldsTables &
  MachinesTables &
  JobsTables &
  TelemetryTables &
  ImageryTables &
  AlertsTables &
  ObservationsTables &
  MediaTables &
  BinsTables &
  LoadsTables &
  WeatherTables &
  MarketsTables;

/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;

import type { Topic } from "@fencerow/core/api/live";
import type { SampleInput } from "@fencerow/core/records/sample";
import { sql } from "kysely";
import type { Db } from "../database/tables";

export const EVENTS_CHANNEL = "fencerow_events";

/** With a farm's id after it. Samples go by farm, so that a process reads only those that someone is watching. */
export const SAMPLES_CHANNEL = "fencerow_samples_";

export type ServerEvent =
  /** The database sends this by itself for tables under `track_changes`. */
  | { type: "changed"; farmId: string; kind: Topic }
  | { type: "alert"; farmId: string; alertId: string }
  /** With no `sessionId` it holds for all the user's sessions: they were removed or have a new role. */
  | { type: "accessEnded"; userId: string; sessionId?: string };

/** Sent by the statement that stores the sample. */
export interface SampleEvent {
  type: "sample";
  farmId: string;
  machineId: string;
  input: SampleInput;
}

/** Reaches every server process once `db` commits. As JSON it must stay under 8,000 bytes. */
export const publish = async (db: Db, event: ServerEvent): Promise<void> => {
  await sql`select pg_notify(${EVENTS_CHANNEL}, ${JSON.stringify(event)})`.execute(
    db,
  );
};

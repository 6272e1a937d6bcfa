import { DEFAULT_WIDTH_M } from "@fencerow/core/coverage/swaths";
import type { LonLat } from "@fencerow/core/geometry/shapes";
import type { SampleInput } from "@fencerow/core/records/sample";
import { SAMPLE_INTERVAL_MS } from "@fencerow/core/telemetry/online";
import { newSecret, sha256 } from "@fencerow/server/accounts/secrets";
import type { Context } from "@fencerow/server/context";
import { newestSamples } from "@fencerow/server/telemetry/samples";
import { trackAhead } from "./jobTrack";

/** Machines with such a serial are stand-ins even when they have a key already. */
const STAND_IN_SERIAL = "TD-%";

interface StandIn {
  key: string;
  position: LonLat;
  fuelPct: number | null;
  jobId?: string;
  ahead: SampleInput[];
}

interface Options {
  url: string;
  context: Context;
  /** Nothing is posted, and nothing moves, while this is false. */
  isOn: () => boolean;
}

export interface StandInMachines {
  /** Posts one sample from each machine now. */
  report(): Promise<void>;
  stop(): Promise<void>;
}

/**
 * Plugs a stand-in device into every machine that has a serial and no key. Each drives its machine's
 * running job through the real route, and falls silent when someone makes a key for a real device.
 */
export const startMachines = ({
  url,
  context: { db, clock, log },
  isOn,
}: Options): StandInMachines => {
  const standIns = new Map<string, StandIn>();

  const plugIn = async ({ id, farmId }: { id: string; farmId: string }) => {
    const last = (await newestSamples(db, [id])).get(id)?.sample;
    const field = await db
      .selectFrom("fields")
      .select("boundary")
      .where("farmId", "=", farmId)
      .limit(1)
      .executeTakeFirst();
    const key = newSecret();
    await db
      .updateTable("machines")
      .set({ deviceKeyHash: sha256(key) })
      .where("id", "=", id)
      .execute();
    standIns.set(id, {
      key,
      position: last
        ? [last.lon, last.lat]
        : (field?.boundary.coordinates[0]![0] ?? [0, 0]),
      fuelPct: last?.fuelPct ?? 88,
      ahead: [],
    });
  };

  const runningJob = (machineId: string) =>
    db
      .selectFrom("jobs")
      .innerJoin("seasons", "seasons.id", "jobs.seasonId")
      .selectAll("jobs")
      .select(["boundary", "areaHa", "crop"])
      .where("machineId", "=", machineId)
      .where("status", "=", "in_progress")
      .executeTakeFirst();

  const reportOne = async (
    machine: { id: string; farmId: string; widthM: number | null },
    ts: string,
  ) => {
    if (!standIns.has(machine.id)) await plugIn(machine);
    const standIn = standIns.get(machine.id)!;
    const job = await runningJob(machine.id);
    if (job && job.id !== standIn.jobId) {
      const widthM = job.widthM ?? machine.widthM ?? DEFAULT_WIDTH_M;
      standIn.jobId = job.id;
      standIn.ahead = trackAhead({ ...job, widthM }, standIn.position);
    }

    const [lon, lat] = standIn.position;
    const parked = {
      lon,
      lat,
      speedKph: 0,
      activity: "idle",
      fuelPct: standIn.fuelPct,
      engineRpm: 850,
    };
    const sample = (job && standIn.ahead.shift()) ?? parked;
    standIn.position = [sample.lon, sample.lat];
    standIn.fuelPct = sample.fuelPct;
    const response = await fetch(`${url}/telemetry`, {
      method: "POST",
      headers: {
        authorization: `Bearer ${standIn.key}`,
        "content-type": "application/json",
      },
      body: JSON.stringify({ ...sample, ts }),
    });
    await response.body?.cancel();
  };

  const reportAll = async () => {
    const ts = clock.now().toISOString();
    const machines = await db
      .selectFrom("machines")
      .select(["id", "farmId", "widthM"])
      .where("deletedAt", "is", null)
      .where("deviceSerial", "is not", null)
      .where((machine) =>
        machine("deviceKeyHash", "is", null)
          .or("deviceSerial", "like", STAND_IN_SERIAL)
          .or("id", "=", machine.fn.any(machine.val([...standIns.keys()]))),
      )
      .execute();
    await Promise.all(machines.map((machine) => reportOne(machine, ts)));
  };

  let reporting = Promise.resolve();
  const report = () =>
    (reporting = reporting
      .then(reportAll)
      .catch((error) =>
        log.warn({ err: error }, "Stand-in machines didn't report"),
      ));
  const timer = setInterval(() => isOn() && report(), SAMPLE_INTERVAL_MS);
  return {
    report,
    stop: () => {
      clearInterval(timer);
      return reporting;
    },
  };
};

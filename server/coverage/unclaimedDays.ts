import type { TrackPoint } from "@fencerow/core/coverage/swaths";
import {
  boundsMeet,
  boundsOf,
  pointOf,
  polygonBounds,
} from "@fencerow/core/geometry/shapes";
import type { Field } from "@fencerow/core/records/field";
import { DAY_MS } from "@fencerow/core/units/dates";
import { group } from "d3-array";
import type { Db } from "../database/tables";
import { type Period, timestampOf } from "../telemetry/samples";

/** Notes where a machine cut under no job in a period of whole days, so that no samples need searching by place. */
export const saveUnclaimedDays = async (
  db: Db,
  machineId: string,
  { fromMs, toMs }: Period,
  cutting: TrackPoint[],
): Promise<void> => {
  await db
    .deleteFrom("unclaimedDays")
    .where("machineId", "=", machineId)
    .where(({ between }) =>
      between("day", timestampOf(fromMs), timestampOf(toMs)),
    )
    .execute();
  for (const [dayMs, points] of group(
    cutting,
    ({ ms }) => ms - (ms % DAY_MS),
  )) {
    if (dayMs < fromMs) continue;
    const bounds = boundsOf(points.map(pointOf));
    await db
      .insertInto("unclaimedDays")
      .values({
        machineId,
        day: timestampOf(dayMs),
        bounds: JSON.stringify(bounds),
      })
      .execute();
  }
};

/** Those of the field's season that reach its boundary, or the one it had before. */
export const unclaimedDaysNear = async (
  db: Db,
  field: Field,
  before = field,
): Promise<{ machineId: string; day: string }[]> => {
  const days = await db
    .selectFrom("unclaimedDays")
    .innerJoin("machines", "machines.id", "machineId")
    .select(["machineId", "day", "bounds"])
    .where("farmId", "=", field.farmId)
    .where("day", ">=", `${field.seasonYear}-01-01T00:00:00Z`)
    .execute();
  const places = [field, before].map(({ boundary }) => polygonBounds(boundary));
  return days.filter(({ bounds }) =>
    places.some((place) => boundsMeet(bounds, place)),
  );
};

import { groundOf } from "@fencerow/core/coverage/ground";
import { cutsIn, unclaimed } from "@fencerow/core/coverage/strays";
import {
  DEFAULT_WIDTH_M,
  MAX_GAP_MS,
  type TrackPoint,
} from "@fencerow/core/coverage/swaths";
import { boundsOf, pointOf } from "@fencerow/core/geometry/shapes";
import { type Job, strayCutSchema } from "@fencerow/core/records/job";
import { DAY_MS } from "@fencerow/core/units/dates";
import { type Expression, sql } from "kysely";
import { v5 } from "uuid";
import type { Db } from "../database/tables";
import type { RecordSource } from "../records/source";
import { type Period, timestampOf } from "../telemetry/samples";
import { readTrack } from "./track";
import { saveUnclaimedDays } from "./unclaimedDays";
import { type WorkingJob, workingJobs } from "./workingJobs";

/** Less than this is a header lowered just before Start was tapped. */
const MIN_STRAY_HA = 0.05;
const SAME_HARVEST = sql`'-45 days' and '45 days'`;

export const strays: RecordSource<"strays"> = {
  kind: "strays",
  noun: "cut made under no job",
  schema: strayCutSchema,
  read: ({ db }, ids) =>
    db.selectFrom("strays").selectAll().where("id", "in", ids).execute(),
};

const isCutting = ({ activity }: TrackPoint): boolean =>
  activity === "harvesting";

const fieldsAround = (db: Db, machineId: string, points: TrackPoint[]) => {
  const [west, south, east, north] = boundsOf(points.map(pointOf));
  const reachesBounds = sql<boolean>`jsonb_path_exists(
    boundary,
    'strict $.coordinates[0] ? (@[*][0] >= $west && @[*][0] <= $east && @[*][1] >= $south && @[*][1] <= $north)',
    ${JSON.stringify({ west, south, east, north })}
  )`;
  return db
    .selectFrom("machines")
    .innerJoin("fields", "fields.farmId", "machines.farmId")
    .select(["fields.id as fieldId", "fields.farmId", "boundary", "widthM"])
    .where("machines.id", "=", machineId)
    .where(
      sql<boolean>`coalesce(fields.deleted_at, 'infinity') > ${timestampOf(points[0]!.ms)}`,
    )
    .where(reachesBounds)
    .execute();
};

/** The season harvested about then, else the current one, unless that is of a later year. */
const seasonAt = (
  fieldId: string,
  at: string | Expression<string>,
) => sql<string>`(
  select seasons.id from seasons join fields on fields.id = field_id
  where field_id = ${fieldId}
  order by
    exists (
      select from jobs where season_id = seasons.id and type = 'harvest'
        and started_at - ${at}::timestamptz between ${SAME_HARVEST}
    ) desc,
    greatest(year - date_part('year', ${at}::timestamptz), 0),
    seasons.id = fields.season_id desc, year desc, crop_number desc
  limit 1
)`;

/** Keeps a field's strays with the harvest that was cut beside them, when that is moved to another season. */
export const followHarvest = async (
  db: Db,
  { fieldId, startedAt }: Job,
): Promise<void> => {
  const seasonId = seasonAt(fieldId, sql.ref<string>("strays.from"));
  await db
    .updateTable("strays")
    .set({ seasonId })
    .where(
      "seasonId",
      "in",
      db.selectFrom("seasons").select("id").where("fieldId", "=", fieldId),
    )
    .where(
      sql<boolean>`"from" - ${startedAt}::timestamptz between ${SAME_HARVEST}`,
    )
    .where("seasonId", "!=", seasonId)
    .execute();
};

/** Works out again what a machine cut under no job, for every day that the period touches. */
export const updateStrays = async (
  db: Db,
  machineId: string,
  period: Period,
): Promise<void> => {
  const fromMs = Math.floor(period.fromMs / DAY_MS) * DAY_MS;
  const toMs = (Math.floor(period.toMs / DAY_MS) + 1) * DAY_MS - 1;
  const days = { fromMs: fromMs - MAX_GAP_MS, toMs };
  const track = unclaimed(
    await readTrack(db, machineId, [days]),
    await workingJobs(db, { machineId, type: "harvest" }, days),
  );
  const cutting = track.filter(isCutting);
  await saveUnclaimedDays(db, machineId, { fromMs, toMs }, cutting);
  const fields =
    cutting.length > 0 ? await fieldsAround(db, machineId, cutting) : [];

  const found = fields.flatMap(({ boundary, widthM, ...field }) =>
    cutsIn(groundOf(boundary), track, widthM ?? DEFAULT_WIDTH_M)
      .filter((cut) => cut.fromMs >= fromMs && cut.areaHa >= MIN_STRAY_HA)
      .map((cut) => ({
        ...field,
        id: v5(`${field.fieldId}/${cut.day}`, machineId),
        machineId,
        from: timestampOf(cut.fromMs),
        to: timestampOf(cut.toMs),
        areaHa: cut.areaHa,
      })),
  );

  await db
    .deleteFrom("strays")
    .where("machineId", "=", machineId)
    .where(({ between }) =>
      between("from", timestampOf(fromMs), timestampOf(toMs)),
    )
    .where(sql<boolean>`id <> all(${found.map(({ id }) => id)})`)
    .execute();
  for (const stray of found) {
    await db
      .insertInto("strays")
      .values({ ...stray, seasonId: seasonAt(stray.fieldId, stray.from) })
      .onConflict((conflict) => conflict.column("id").doUpdateSet(stray))
      .execute();
  }
};

/** New samples can only add to a stray cut, so the day is read only when some of them work for no job. */
export const noteStrays = async (
  db: Db,
  machineId: string,
  arrived: Period,
  jobs: WorkingJob[],
): Promise<void> => {
  const track = unclaimed(
    await readTrack(db, machineId, [arrived]),
    jobs.filter(({ type }) => type === "harvest"),
  );
  if (track.some(isCutting)) await updateStrays(db, machineId, arrived);
};

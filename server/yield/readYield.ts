import { toYieldItem, type YieldReply } from "@fencerow/core/api/yield";
import type { Farm } from "@fencerow/core/records/farm";
import { createFormat } from "@fencerow/core/units/format";
import { createLedger } from "@fencerow/core/yield/ledger";
import { wordingFor } from "@fencerow/core/yield/wording";
import { sql } from "kysely";
import type { Db } from "../database/tables";

/** With no year it is the newest in which a harvest has begun. */
export const readYield = async (
  db: Db,
  farm: Farm,
  year?: number,
): Promise<YieldReply> => {
  const chosenSeasons = db
    .selectFrom("seasons")
    .where("seasons.farmId", "=", farm.id)
    .$if(year !== undefined, (query) => query.where("year", "=", year!));
  const seasonIds = chosenSeasons.select("id");

  const [fields, seasons, machines, jobs, strays, loads] = await Promise.all([
    db
      .selectFrom("fields")
      .select(["id", "name", "seasonId", "deletedAt"])
      .where("farmId", "=", farm.id)
      .execute(),
    chosenSeasons
      .select(["id", "fieldId", "year", "cropNumber", "crop", "areaHa"])
      .orderBy("id")
      .execute(),
    db
      .selectFrom("machines")
      .select(["id", "name"])
      .where("farmId", "=", farm.id)
      .execute(),
    db
      .selectFrom("jobs")
      .select([
        "id",
        "type",
        "fieldId",
        "seasonId",
        "machineId",
        "status",
        "startedAt",
        "completedAt",
        "coveredHa",
        "seasonCutHa",
        "workedHours",
        "unreadHa",
        "machineT",
        "machineBu",
        "monitorTotalT",
      ])
      .where("farmId", "=", farm.id)
      .where("type", "=", "harvest")
      .where((is) => is("seasonId", "is", null).or("seasonId", "in", seasonIds))
      .execute(),
    db
      .selectFrom("strays")
      .select(["seasonId", "machineId"])
      .where("seasonId", "in", seasonIds)
      .execute(),
    // One row a season: thousands of rows would cost more to unpack than all the arithmetic.
    db
      .selectFrom("loads")
      .select([
        "seasonId",
        sql<number[]>`to_json(array_agg(net_kg))`.as("weights"),
        sql<(number | null)[]>`to_json(array_agg(moisture_pct))`.as(
          "moistures",
        ),
      ])
      .where("seasonId", "in", seasonIds)
      .groupBy("seasonId")
      .execute(),
  ]);

  const loadsBySeason = new Map(
    loads.map(({ seasonId, weights, moistures }) => [
      seasonId,
      weights.map((netKg, index) => ({
        netKg,
        moisturePct: moistures[index] ?? null,
      })),
    ]),
  );
  const ledger = createLedger({
    standardMoisture: farm.standardMoisture,
    fields,
    seasons,
    jobs,
    strays,
    loadsBySeason,
  });
  const wording = wordingFor(createFormat({ ...farm, locale: "en" }), machines);
  const season = year ?? ledger.latestYear ?? null;
  const rows = season === null ? [] : ledger.rowsOf(season)!;
  return { season, items: rows.map((row) => toYieldItem(row, wording)) };
};

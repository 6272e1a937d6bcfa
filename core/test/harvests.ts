import { group } from "d3-array";
import { createFormat } from "../units/format";
import { createLedger } from "../yield/ledger";
import { wordingFor } from "../yield/wording";

const FIRST_LOAD_MS = Date.parse("2026-10-03T14:00:00Z");

export const wordingIn = (units) =>
  wordingFor(
    createFormat({ units, timeZone: "America/Winnipeg", locale: "en-GB" }),
    [
      { id: "one", name: "Combine 1" },
      { id: "two", name: "Combine 2" },
    ],
  );

/** A finished job by Combine 1 whose tracks cover the field, unless told otherwise. */
export const cut = (machineT, more = {}) => ({ machineT, ...more });

/**
 * A farm's records from short descriptions of its harvests:
 * `{ name, year, crop, areaHa, loads: [tonnes or { t, ...load }], jobs: [cut(...)], strays: [machineId] }`.
 */
export const recordsOf = (harvests) => {
  const full = harvests.map((harvest) => {
    const { name = "Home", year = 2026 } = harvest;
    return {
      name,
      year,
      id: `${name} ${year}`,
      crop: "Corn",
      areaHa: 10,
      loads: [],
      jobs: [],
      strays: [],
      deletedAt: null,
      ...harvest,
    };
  });
  const loads = full.flatMap(({ id, name, loads }) =>
    loads.map((load, index) => {
      const { t, ...more } = typeof load === "number" ? { t: load } : load;
      const tareKg = 12_000 + 20 * index;
      return {
        id: `${id} load ${index}`,
        fieldId: name,
        seasonId: id,
        binId: null,
        source: "manual",
        grossKg: tareKg + t * 1000,
        tareKg,
        netKg: t * 1000,
        moisturePct: null,
        ticket: null,
        ts: new Date(FIRST_LOAD_MS + index * 3_600_000).toISOString(),
        ...more,
      };
    }),
  );
  return {
    standardMoisture: {},
    fields: full.map(({ id, name, deletedAt }) => ({
      id: name,
      name,
      seasonId: id,
      deletedAt,
    })),
    seasons: full.map(({ id, name, year, crop, areaHa }) => ({
      id,
      fieldId: name,
      year,
      cropNumber: 1,
      crop,
      areaHa,
    })),
    jobs: full.flatMap(({ id, name, areaHa, jobs }) =>
      jobs.map((job, index) => ({
        id: `${id} job ${index}`,
        type: "harvest",
        fieldId: name,
        seasonId: id,
        machineId: "one",
        status: "done",
        startedAt: "2026-10-03T13:00:00.000Z",
        completedAt: "2026-10-04T01:00:00.000Z",
        coveredHa: areaHa,
        seasonCutHa: job.coveredHa ?? areaHa,
        workedHours: 4,
        machineBu: null,
        unreadHa: 0,
        monitorTotalT: null,
        ...job,
      })),
    ),
    strays: full.flatMap(({ id, strays }) =>
      strays.map((machineId) => ({ seasonId: id, machineId })),
    ),
    loadsBySeason: group(loads, (load) => load.seasonId),
  };
};

export const ledgerOf = (harvests, more = {}) =>
  createLedger({ ...recordsOf(harvests), ...more });

export const rowOf = (harvest, more) =>
  ledgerOf([harvest], more).rowsOf(2026)[0];

import { summarise } from "../scouting/summary";
import { createFormat } from "../units/format";
import { polygon, pondField, ring } from "./shapes";

export const formatIn = (units) =>
  createFormat({ units, timeZone: "America/Winnipeg", locale: "en-GB" });

const byId = (records) =>
  Object.fromEntries(records.map((record) => [record.id, record]));

const FIELDS = { mill: "Mill Pond", cote: "Côte Nord", west: "West Flat" };

export const alertOf = (more = {}) => ({
  id: "drop",
  fieldId: "mill",
  baselineDate: "2026-07-17",
  imageDate: "2026-07-22",
  zone: polygon(ring(-97.9985, 50.002, -97.9975, 50.00263)),
  areaHa: 0.5,
  wholeField: false,
  indexDrop: 0.18,
  severity: "medium",
  status: "scouted",
  ...more,
});

export const jobOf = (type, startedAt, more = {}) => ({
  type,
  startedAt,
  seasonId: "mill-2026",
  product: null,
  ...more,
});

export const scoutedFarm = {
  farmName: "Birch Creek Farm",
  ownJobsOnly: false,
  fields: byId(Object.entries(FIELDS).map(([id, name]) => ({ id, name }))),
  seasons: byId(
    Object.keys(FIELDS).map((fieldId) => ({
      id: `${fieldId}-2026`,
      year: 2026,
      cropNumber: 1,
      crop: "Corn",
      boundary: pondField,
      areaHa: 76.549,
    })),
  ),
  members: byId([{ id: "scout", displayName: "Scout" }]),
  alerts: byId([alertOf()]),
  jobs: [
    jobOf("planting", "2026-05-02T15:00:00.000Z"),
    jobOf("fertilizer", "2026-05-20T15:00:00.000Z", {
      product: "Urea",
      targetRate: 150,
      rateUnit: "kg/ha",
    }),
    jobOf("spraying", "2026-06-09T15:00:00.000Z", {
      product: "Herbicide",
      targetRate: 100,
      rateUnit: "L/ha",
    }),
  ],
};

let observationsMade = 0;

export const observationOf = ({ fieldId = "mill", ...more } = {}) => ({
  id: `observation-${++observationsMade}`,
  fieldId,
  seasonId: `${fieldId}-2026`,
  alertId: null,
  authorId: "scout",
  lat: 50.0023,
  lon: -97.998,
  accuracyM: 4,
  category: "disease",
  severity: 4,
  note: "Lesions on the lower leaves, moving up. About one plant in three in the low spot; clean 30 m out.",
  photoKeys: [],
  createdAt: "2026-07-23T14:14:00.000Z",
  ...more,
});

export const summaryOf = (observations, more = {}) =>
  summarise(observations.map(observationOf), { ...scoutedFarm, ...more });

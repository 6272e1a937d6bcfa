import type {
  FieldImagery,
  JobLayers,
  YieldMap,
} from "@fencerow/core/api/layers";
import { encodeGrid } from "@fencerow/core/grid/gridFile";
import type { Job } from "@fencerow/core/records/job";
import type { RecordKind, RecordOf } from "@fencerow/core/records/kinds";
import { fieldGrid } from "@fencerow/core/test/grids";
import { alertOf, observationOf } from "@fencerow/core/test/scouting";
import { squareField } from "@fencerow/core/test/shapes";
import type { Markets } from "@fencerow/core/markets/quotes";
import type { Weather } from "@fencerow/core/weather/forecast";
import { v5 } from "uuid";

export const idOf = (name: string) => v5(name, v5.URL);
export const NOW = "2026-10-05T15:00:00.000Z";
export const POINT: [number, number] = [-97.998, 50.0023];

const earlier = "2026-10-03T14:00:00.000Z";
const [farmId, userId, fieldId, seasonId, machineId, authorId] = [
  idOf("farm"),
  idOf("user"),
  idOf("field"),
  idOf("season"),
  idOf("machine"),
  idOf("member"),
];
const stored = (name: string) => ({
  id: idOf(name),
  farmId,
  editedAt: earlier,
});
const planted = { crop: "Corn", boundary: squareField, areaHa: 79.7 };

const PROFILE = {
  user: { id: userId, email: "someone@example.test" },
  member: {
    id: authorId,
    farmId,
    userId,
    role: "manager" as const,
    displayName: "Farm manager",
    deletedAt: null,
  },
  farm: {
    id: farmId,
    name: "Test farm",
    units: "metric",
    timeZone: "America/Winnipeg",
    standardMoisture: {},
    joinCode: "K7M2QX",
    createdAt: earlier,
    editedAt: earlier,
  },
};

const harvest: Job = {
  ...stored("harvest"),
  type: "harvest",
  fieldId,
  seasonId,
  machineId,
  operatorId: authorId,
  scheduledFor: "2026-10-03",
  product: "",
  targetRate: 10,
  rateUnit: "t/ha",
  widthM: null,
  monitorTotalT: null,
  status: "in_progress",
  statusChanges: [{ status: "in_progress", at: earlier, manual: false }],
  startedAt: earlier,
  completedAt: null,
  keptWidthM: 12,
  coveredHa: 3,
  overlapHa: 0,
  workedHours: 1,
  meanRate: 9,
  meanRateUnit: "t/ha",
  machineT: 27,
  machineBu: null,
  unreadHa: 0,
  seasonCutHa: 3,
  layersVersion: "1",
};

/** One record of each kind. The zeros are deliberate: `{0 && …}` leaves text outside a `Text`, which only a browser allows. */
export const RECORDS: { [Kind in RecordKind]: RecordOf[Kind][] } = {
  members: [PROFILE.member],
  fields: [
    {
      ...stored("field"),
      ...planted,
      seasonId,
      name: "Mill Pond",
      seasonYear: 2026,
      healthStatus: "watch",
      lastClearDate: "2026-07-22",
      imageryVersion: "1",
      deletedAt: null,
    },
  ],
  seasons: [
    { ...stored("season"), ...planted, fieldId, year: 2026, cropNumber: 1 },
  ],
  machines: [
    {
      ...stored("machine"),
      name: "Combine 1",
      make: "",
      model: "",
      deviceSerial: null,
      widthM: null,
      hasDeviceKey: true,
      deletedAt: null,
      lastSeenAt: NOW,
      lastSample: {
        id: "1",
        machineId,
        ts: NOW,
        lon: POINT[0],
        lat: POINT[1],
        speedKph: 0,
        activity: "harvesting",
        appliedRate: 9,
        rateUnit: "t/ha",
        fuelPct: 0,
        engineRpm: 0,
        widthM: null,
      },
    },
  ],
  jobs: [harvest],
  strays: [],
  alerts: [
    alertOf({
      ...stored("alert"),
      fieldId,
      status: "open",
      dismissedReason: null,
      createdAt: earlier,
    }),
  ],
  observations: [
    observationOf({
      ...stored("observation"),
      fieldId,
      seasonId,
      authorId,
      alertId: idOf("alert"),
      note: "",
      photoKeys: [idOf("photo")],
    }),
  ],
  bins: [
    {
      ...stored("bin"),
      name: "Bin 1",
      capacityT: 500,
      crop: "",
      currentT: 25,
      emptiedAt: null,
      deletedAt: null,
    },
  ],
  loads: [
    {
      ...stored("load"),
      fieldId,
      seasonId,
      authorId,
      binId: idOf("bin"),
      source: "manual",
      grossKg: 25_000,
      tareKg: 0,
      netKg: 25_000,
      moisturePct: 0,
      ticket: "",
      ts: earlier,
    },
  ],
};

const still = {
  sky: "clear",
  temperatureC: 0,
  windKph: 0,
  windFromDeg: 0,
  rainChancePct: 0,
  rainMm: 0,
} as const;
const gridOf = (value: number) =>
  encodeGrid(fieldGrid(squareField, () => value, 10));

/** What the server gives besides the lists, by path. */
export const REPLIES: Record<string, object> = {
  "/me": PROFILE,
  "/grids/index": gridOf(0.7),
  "/grids/colour": gridOf(0x336622),
  "/grids/coverage": gridOf(1),
  "/grids/yield": gridOf(9),
  [`/media/${idOf("photo")}`]: Uint8Array.of(255, 216),
  [`/fields/${fieldId}/imagery`]: {
    state: "ready",
    credit: "",
    images: ["2026-07-17", "2026-07-22"].map((date) => ({
      date,
      clearPct: 100,
      cloudy: false,
      meanIndex: 0.7,
      indexPath: "/grids/index",
      colourPath: "/grids/colour",
    })),
  } satisfies FieldImagery,
  [`/jobs/${harvest.id}/layers`]: {
    coveredHa: 3,
    overlapHa: 0,
    skippedHa: 0,
    untouchedHa: 76.7,
    coveragePath: "/grids/coverage",
    ratePath: null,
    rateUnit: null,
  } satisfies JobLayers,
  [`/seasons/${seasonId}/yield-map`]: {
    rawPath: "/grids/yield",
    cleanedPath: "/grids/yield",
    readings: 720,
    removed: {
      zero: 0,
      slow: 4,
      speedChange: 0,
      passEnd: 9,
      recut: 0,
      outlier: 1,
    },
  } satisfies YieldMap,
  [`/fields/${fieldId}/weather`]: {
    fetchedAt: NOW,
    stale: false,
    current: { ...still, at: NOW, gustKph: 0, humidityPct: 0 },
    hourly: [{ ...still, at: NOW }],
    daily: [{ ...still, date: "2026-10-05", lowC: 0, highC: 9 }],
    radarTiles: "/radar/{z}/{x}/{y}",
  } satisfies Weather,
  "/markets": {
    stale: false,
    items: [
      {
        symbol: "ZC",
        name: "Corn",
        price: 4.52,
        unit: "USD/bu",
        changePct: 0,
        asOf: NOW,
        closes: [{ date: "2026-10-05", price: 4.52 }],
      },
    ],
  } satisfies Markets,
};

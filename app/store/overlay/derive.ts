import { binContentT } from "@fencerow/core/bins/capacity";
import type { Polygon } from "@fencerow/core/geometry/shapes";
import type {
  InputOf,
  RecordOf,
  WritableKind,
} from "@fencerow/core/records/kinds";
import type { Load } from "@fencerow/core/records/load";
import {
  newSeason,
  seasonAfterEdit,
  type FieldHistory,
} from "@fencerow/core/seasons/seasonChange";
import { roundTo } from "@fencerow/core/units/conversions";
import { weakMapMemoize } from "@reduxjs/toolkit";
import type { Overlay } from "./overlay";

const DIGITS_OF_GRAMS_IN_TONNES = 6;

export interface Edit<Kind extends WritableKind> {
  input: InputOf[Kind];
  before: RecordOf[Kind] | undefined;
  stamp: { id: string; farmId: string; editedAt: string };
  authorId: string;
}

export const fieldHistory = (
  records: Overlay,
  { before, stamp }: Edit<"fields">,
): FieldHistory => ({
  field: before ?? stamp,
  seasons: before ? records.all("seasons") : [],
  hasLoads: (seasonId) =>
    records.all("loads").some((load) => load.seasonId === seasonId),
});

// Waiting changes are laid afresh after each save, and an import with no signal has hundreds.
const firstSeason = weakMapMemoize(
  (boundary: Polygon, crop: string, year: number, id: string, farmId: string) =>
    newSeason({ id, farmId }, { year, cropNumber: 1, crop, boundary }),
);

/** Works from the server's figure, because older loads of a bin may not be on the phone. */
export const moveGrain = (
  records: Overlay,
  load: Load | undefined,
  sign: 1 | -1,
): void => {
  const bin = records.get("bins", load?.binId);
  if (!bin || !load) return;
  const currentT = roundTo(
    bin.currentT + sign * binContentT(bin, [load]),
    DIGITS_OF_GRAMS_IN_TONNES,
  );
  records.set("bins", bin.id, { ...bin, currentT: Math.max(0, currentT) });
};

/** Each kind of record as the server will make it from an edit. */
export const DERIVE: {
  [K in WritableKind]: (records: Overlay, edit: Edit<K>) => RecordOf[K];
} = {
  fields: (records, edit) => {
    const { input, before, stamp } = edit;
    const season = before
      ? seasonAfterEdit(input, fieldHistory(records, edit))
      : firstSeason(
          input.boundary,
          input.crop,
          input.seasonYear,
          stamp.id,
          stamp.farmId,
        );
    records.set("seasons", season.id, season);
    return {
      deletedAt: null,
      healthStatus: "ok",
      lastClearDate: null,
      imageryVersion: null,
      ...before,
      ...stamp,
      name: input.name,
      seasonId: season.id,
      seasonYear: season.year,
      crop: season.crop,
      boundary: season.boundary,
      areaHa: season.areaHa,
    };
  },

  machines: (_, { input, before, stamp }) => ({
    deletedAt: null,
    hasDeviceKey: false,
    lastSeenAt: null,
    lastSample: null,
    ...before,
    ...input,
    ...stamp,
  }),

  jobs: (records, { input, before, stamp }) => ({
    status: "planned",
    statusChanges: [],
    startedAt: null,
    completedAt: null,
    keptWidthM: null,
    coveredHa: 0,
    overlapHa: 0,
    workedHours: 0,
    meanRate: null,
    meanRateUnit: null,
    machineT: null,
    machineBu: null,
    unreadHa: 0,
    seasonCutHa: null,
    layersVersion: null,
    ...before,
    ...input,
    ...stamp,
    seasonId:
      input.seasonId ??
      (before?.startedAt || input.monitorTotalT
        ? (before?.seasonId ??
          records.get("fields", input.fieldId)?.seasonId ??
          null)
        : null),
  }),

  // Only detection makes alerts, so there is always one before.
  alerts: (_, { input, before, stamp }) => ({ ...before!, ...input, ...stamp }),

  observations: (records, { input, before, stamp, authorId }) => {
    const alert = records.get("alerts", input.alertId);
    if (alert && alert.id !== before?.alertId) {
      records.set("alerts", alert.id, { ...alert, status: "scouted" });
    }
    return {
      authorId,
      ...before,
      ...(input as Required<typeof input>),
      ...stamp,
    };
  },

  bins: (records, { input, before, stamp }) => {
    const bin = { deletedAt: null, currentT: 0, ...before, ...input, ...stamp };
    return before && before.emptiedAt !== bin.emptiedAt
      ? { ...bin, currentT: binContentT(bin, records.all("loads")) }
      : bin;
  },

  loads: (records, { input, before, stamp, authorId }) => {
    const load = {
      authorId,
      ...before,
      ...(input as Required<typeof input>),
      ...stamp,
      netKg: input.grossKg - input.tareKg,
    };
    moveGrain(records, before, -1);
    moveGrain(records, load, 1);
    return load;
  },
};

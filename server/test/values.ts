import { randomUUID } from "node:crypto";
import { squareField } from "@fencerow/core/test/shapes";
import { addCalendarDays, calendarDateIn } from "@fencerow/core/units/dates";
import sharp from "sharp";

export const uniqueName = (noun: string) =>
  `${noun} ${randomUUID().slice(0, 8)}`;

export const fieldValues = (values: object = {}) => ({
  name: uniqueName("Field"),
  crop: "Corn",
  seasonYear: 2026,
  boundary: squareField,
  ...values,
});

export const binValues = (values: object = {}) => ({
  name: uniqueName("Bin"),
  capacityT: 10,
  ...values,
});

export const loadValues = (
  fieldId: string,
  netKg: number,
  values: object = {},
) => ({
  fieldId,
  grossKg: 12_000 + netKg,
  tareKg: 12_000,
  ...values,
});

export const observationValues = (fieldId: string, values: object = {}) => ({
  fieldId,
  lat: 50.002,
  lon: -97.998,
  category: "weeds",
  severity: 3,
  ...values,
});

export const photoBytes = (background = "green") =>
  sharp({ create: { width: 64, height: 48, channels: 3, background } })
    .jpeg()
    .toBuffer();

/** A calendar date, in UTC. */
export const daysAgo = (days: number) =>
  addCalendarDays(calendarDateIn(Date.now(), "UTC"), -days);

import { z } from "zod";

export const idSchema = z.uuid().toLowerCase();

const YEAR_MESSAGE = "The year must be from 1970 to 2199.";
const inKnownYears = (text: string): boolean => text >= "1970" && text < "2200";

export const calendarDateSchema = z.iso
  .date({ abort: true, error: "Choose a date." })
  .refine(inKnownYears, YEAR_MESSAGE);

/** Any offset is accepted and rewritten as UTC, so instants compare and sort as text. */
export const instantSchema = z.iso
  .datetime({
    offset: true,
    abort: true,
    error: "Give a date and time with its zone, like 2026-07-23T14:05:00Z.",
  })
  .overwrite((text) =>
    /\.\d{3}Z$/.test(text) ? text : new Date(text).toISOString(),
  )
  .refine(inKnownYears, YEAR_MESSAGE);

export const latitudeSchema = z
  .number("Set a location.")
  .min(-90, "Latitude runs from −90 to 90.")
  .max(90, "Latitude runs from −90 to 90.");
export const longitudeSchema = z
  .number("Set a location.")
  .min(-180, "Longitude runs from −180 to 180.")
  .max(180, "Longitude runs from −180 to 180.");

export const widthSchema = z
  .number("Enter the width as a number.")
  .min(0.5, "The width must be at least 0.5 m (1.7 ft).")
  .max(100, "The width can be 100 m (328 ft) at most.");

/** A required link to another record; `message` is what a form shows when it is missing. */
export const reference = (message: string): z.ZodUUID =>
  z.uuid(message).toLowerCase();

export const text = (maxLength: number, missing?: string): z.ZodString =>
  z
    .string(missing)
    .trim()
    .max(maxLength, `Use ${maxLength} characters at most.`)
    // PostgreSQL stores neither NUL nor half a surrogate pair.
    .refine(
      (value) => !value.includes("\0") && !/[\ud800-\udfff]/u.test(value),
      "This text holds a character that can't be stored.",
    );

export const nameSchema = text(80, "Enter a name.").min(1, "Enter a name.");

/** What every write may carry beside its values. The later `editedAt` wins a conflict. */
export const writeStampShape = {
  id: idSchema.optional(),
  editedAt: instantSchema.optional(),
};

/** What the server adds to every record that people edit. */
export const storedShape = {
  id: idSchema,
  farmId: idSchema,
  editedAt: instantSchema,
};

/** Deleted fields, machines and bins stay in lists with `deletedAt` set, so history keeps their names. */
export const hideableShape = {
  ...storedShape,
  deletedAt: instantSchema.nullable(),
};

/** The form in which two names count as the same. */
export const nameKey = (name: string): string =>
  name.normalize("NFC").trim().replace(/\s+/g, " ").toLowerCase();

import type { Permission } from "@fencerow/core/access/roles";
import type {
  InputOf,
  RecordKind,
  RecordOf,
  WritableKind,
} from "@fencerow/core/records/kinds";
import type { Member } from "@fencerow/core/records/member";
import type { z } from "zod";
import type { Db } from "../database/tables";
import { notFound } from "../http/refusals";
import type { Write } from "./write";

/** Who is reading, and through which transaction. A `Write` is one. */
export interface Reader {
  db: Db;
  member: Member;
}

/** A kind of record, kept in the table of the same name under `track_changes`. */
export interface RecordSource<Kind extends RecordKind> {
  kind: Kind;
  noun: string;
  schema: z.ZodType<RecordOf[Kind]>;
  /** Columns that the list can be narrowed by, as `?name=value`. */
  filters?: Record<string, z.ZodType<string>>;
  /** Those of `ids` (never empty) that the member's role may see. Other farms' are dropped afterwards. */
  read: (reader: Reader, ids: string[]) => Promise<RecordOf[Kind][]>;
}

export interface Change<Kind extends WritableKind> {
  /** The columns that every record has. */
  stamp: { id: string; farmId: string; editedAt: string };
  input: InputOf[Kind];
  /** Undefined for a new record. */
  before?: RecordOf[Kind];
}

export interface EditableSource<
  Kind extends WritableKind,
> extends RecordSource<Kind> {
  permission: Permission;
  input: z.ZodObject & z.ZodType<InputOf[Kind]>;
  /** Narrows `permission` for one stored record. */
  mayEdit?: (member: Member, record: RecordOf[Kind]) => boolean;
  /** Checks the rules, then inserts or updates. */
  save: (write: Write, change: Change<Kind>) => Promise<void>;
  /** Those of a patch's values that are joined with the stored ones, whichever edit is later. */
  merge?: (patch: object, before: RecordOf[Kind]) => Partial<InputOf[Kind]>;
  /** Called with the whole of an edit that lost any value to a later one. */
  superseded?: (write: Write, change: Change<Kind>) => Promise<void>;
}

export interface DeletableSource<
  Kind extends WritableKind,
> extends EditableSource<Kind> {
  /** Deletes the row, or sets its `deletedAt`. */
  remove: (write: Write, record: RecordOf[Kind]) => Promise<void>;
}

/** Hidden, but kept for its history. */
export const isDeleted = (record: object): boolean =>
  "deletedAt" in record && record.deletedAt !== null;

export const readRecords = async <Kind extends RecordKind>(
  reader: Reader,
  source: RecordSource<Kind>,
  ids: string[],
): Promise<RecordOf[Kind][]> => {
  const records = ids.length > 0 ? await source.read(reader, ids) : [];
  return records.filter(({ farmId }) => farmId === reader.member.farmId);
};

/** A 404 unless the member may see it. Hidden records are found. `field` names the form field at fault. */
export const requireRecord = async <Kind extends RecordKind>(
  reader: Reader,
  source: RecordSource<Kind>,
  id: string,
  field?: string,
): Promise<RecordOf[Kind]> => {
  const [record] = await readRecords(reader, source, [id]);
  if (!record) throw notFound(source.noun, field);
  return record;
};

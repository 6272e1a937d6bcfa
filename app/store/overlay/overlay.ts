import type { RecordKind, RecordOf } from "@fencerow/core/records/kinds";
import type { Copy } from "../recordSlices";

/** Records as waiting changes leave them, by id. Null for one that they remove. */
export type Patch<Kind extends RecordKind> = Record<
  string,
  RecordOf[Kind] | null
>;
export type Patches = { [K in RecordKind]?: Patch<K> };

export const withPatch = <Kind extends RecordKind>(
  stored: Record<string, RecordOf[Kind]>,
  patch: Patch<Kind> | undefined,
): Record<string, RecordOf[Kind]> => {
  if (!patch) return stored;
  const records = { ...stored };
  for (const [id, record] of Object.entries(patch)) {
    if (record) records[id] = record;
    else delete records[id];
  }
  return records;
};

export const listWithPatch = <Kind extends RecordKind>(
  { ids, entities }: Copy[Kind],
  patch: Patch<Kind> | undefined,
): RecordOf[Kind][] => {
  const addedIds = Object.keys(patch ?? {}).filter((id) => !entities[id]);
  return ids
    .concat(addedIds)
    .map((id) => (patch && id in patch ? patch[id] : entities[id]))
    .filter((record) => record != null);
};

/** Reads like the copy, but collects writes beside it. */
export class Overlay {
  constructor(
    private readonly copy: Copy,
    readonly patches: Patches = {},
  ) {}

  /** For trying a change out. */
  fork(): Overlay {
    const patches = Object.entries(this.patches).map(([kind, patch]) => [
      kind,
      { ...patch },
    ]);
    return new Overlay(this.copy, Object.fromEntries(patches));
  }

  get<Kind extends RecordKind>(
    kind: Kind,
    id: string | null | undefined,
  ): RecordOf[Kind] | undefined {
    if (!id) return undefined;
    const patched = this.patches[kind]?.[id];
    if (patched === undefined) return this.copy[kind].entities[id];
    return patched ?? undefined;
  }

  all<Kind extends RecordKind>(kind: Kind): RecordOf[Kind][] {
    return listWithPatch<Kind>(this.copy[kind], this.patches[kind]);
  }

  set<Kind extends RecordKind>(
    kind: Kind,
    id: string,
    record: RecordOf[Kind] | null,
  ): void {
    const patch: Patch<Kind> = (this.patches[kind] ??= {});
    patch[id] = record;
  }
}

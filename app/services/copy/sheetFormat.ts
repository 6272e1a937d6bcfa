type Column =
  | unknown[]
  /** One that repeats itself: its distinct values, and an index for each row. */
  | { distinct: unknown[]; picks: number[] }
  /** Polygons, each as its own JSON. They are most of a sheet, and a screen draws only a few. */
  | { shapes: string[] };

/** A few hundred records by column, which takes under half the room of plain JSON and parses faster. */
export interface StoredSheet {
  columns: Record<string, Column>;
  /** Groups whose records were taken out of this sheet to make room. */
  dropped: string[];
}

const isShape = (value: unknown): boolean =>
  typeof value === "object" && value !== null && "coordinates" in value;

const packColumn = (values: unknown[]): Column => {
  if (values.every(isShape))
    return { shapes: values.map((shape) => JSON.stringify(shape)) };
  const indexes = new Map<unknown, number>();
  const picks = values.map((value) => {
    const index = indexes.get(value) ?? indexes.size;
    indexes.set(value, index);
    return index;
  });
  return indexes.size < values.length * 0.8
    ? { distinct: [...indexes.keys()], picks }
    : values;
};

export const packRecords = (
  records: readonly object[],
): StoredSheet["columns"] => {
  const names = new Set(records.flatMap(Object.keys));
  const rows = records as readonly Record<string, unknown>[];
  return Object.fromEntries(
    [...names].map((name) => [name, packColumn(rows.map((row) => row[name]))]),
  );
};

const parsedOnFirstUse = (text: string): PropertyDescriptor => {
  let shape: unknown;
  return { enumerable: true, get: () => (shape ??= JSON.parse(text)) };
};

export const unpackRecords = (columns: StoredSheet["columns"]): object[] => {
  const blank = Object.fromEntries(
    Object.keys(columns).map((name) => [name, null]),
  );
  const rows: Record<string, unknown>[] = [];
  for (const [name, column] of Object.entries(columns)) {
    if ("shapes" in column) {
      column.shapes.forEach((text, index) => {
        const row = (rows[index] ??= { ...blank });
        Object.defineProperty(row, name, parsedOnFirstUse(text));
      });
      continue;
    }
    const values = Array.isArray(column)
      ? column
      : column.picks.map((pick) => column.distinct[pick]);
    values.forEach((value, index) => {
      (rows[index] ??= { ...blank })[name] = value;
    });
  }
  return rows;
};

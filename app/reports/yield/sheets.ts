import { LOAD_SOURCE_LABELS } from "@fencerow/core/labels/labels";
import type { Load } from "@fencerow/core/records/load";
import { roundTo } from "@fencerow/core/units/conversions";
import { wallClock } from "@fencerow/core/units/dates";
import type { Measure } from "@fencerow/core/units/measures";
import type { CropTable, TableLine } from "@fencerow/core/yield/table";
import {
  basisLabel,
  GRADE_LABELS,
  rowName,
  stateLabel,
  withheldSentence,
} from "@fencerow/core/yield/wording";
import { sort } from "d3-array";
import { zoneName } from "../page";
import type { YieldSources } from "./sources";

export interface SheetColumn {
  heading: string;
  /** The decimals of a column of figures. */
  digits?: number;
  /** A Date's UTC fields hold the farm's clock, since a spreadsheet knows no zones. */
  cells: (string | number | Date | null)[];
}

export interface DataSheet {
  name: string;
  columns: SheetColumn[];
}

const columnsOver = <Item>(items: readonly Item[]) => {
  const plain = (
    heading: string,
    read: (item: Item) => SheetColumn["cells"][number],
  ): SheetColumn => ({ heading, cells: items.map(read) });

  const measured = (
    name: string,
    { unit, digits, toDisplay }: Measure,
    read: (item: Item) => number | null | undefined,
  ): SheetColumn => ({
    digits,
    ...plain(`${name} (${unit})`, (item) => {
      const value = read(item);
      return value == null ? null : roundTo(toDisplay(value), digits);
    }),
  });

  /** Bushel crops and pound crops get a column each, so that no column mixes units. */
  const byUnit = (
    name: string,
    measureOf: (item: Item) => Measure,
    read: (item: Item) => number | null,
  ): SheetColumn[] =>
    Array.from(
      new Map(
        items.map(measureOf).map((measure) => [measure.unit, measure]),
      ).values(),
      (column) =>
        measured(name, { ...column, toDisplay: Number }, (item) => {
          const { unit, toDisplay } = measureOf(item);
          const value = read(item);
          return value === null || unit !== column.unit
            ? null
            : toDisplay(value);
        }),
    );

  return { plain, measured, byUnit };
};

type Entry = TableLine & { table: CropTable };

const entriesOf = (tables: readonly CropTable[]): Entry[] =>
  tables.flatMap((table) => table.lines.map((line) => ({ ...line, table })));

export const yieldSheet = (
  tables: readonly CropTable[],
  sources: YieldSources,
): DataSheet => {
  const { format } = sources;
  const { area, percent } = format.measures;
  const { plain, measured, byUnit } = columnsOver(entriesOf(tables));
  const mass = ({ table }: Entry): Measure => format.measures.mass(table.crop);
  const perArea = ({ table }: Entry): Measure =>
    format.measures.yield(table.crop);
  return {
    name: "Yield",
    columns: [
      plain("Field", ({ row }) => rowName(row)),
      plain("Season", ({ row }) => row.season.year),
      plain("Crop", ({ table }) => table.crop),
      plain("Basis", ({ table }) =>
        basisLabel(table.terms, table.basis, format),
      ),
      measured("Area", area, ({ row }) => row.season.areaHa),
      plain("Loads", ({ row }) => row.weighing.loadCount),
      ...byUnit(
        "Weighed yield",
        perArea,
        ({ figures }) => figures.weighedTPerHa,
      ),
      ...byUnit(
        "Machine yield",
        perArea,
        ({ figures }) => figures.machineTPerHa,
      ),
      measured("Deviation", percent, ({ row }) => row.deviationPct),
      plain("Grade", ({ row }) => row.grade && GRADE_LABELS[row.grade]),
      ...byUnit("Weighed grain", mass, ({ figures }) => figures.weighedT),
      ...byUnit("Machine grain", mass, ({ figures }) => figures.machineT),
      measured("Moisture", percent, ({ row }) => row.weighing.moisturePct),
      plain(
        "Loads at the mean moisture",
        ({ row }) => row.weighing.borrowedMoistureCount,
      ),
      plain("State", ({ row }) => stateLabel(row, format)),
      plain("Note", ({ row }) => withheldSentence(row, sources)),
    ],
  };
};

export const cropsSheet = (
  tables: readonly CropTable[],
  { format }: YieldSources,
): DataSheet => {
  const { measures } = format;
  const { plain, measured, byUnit } = columnsOver(tables);
  return {
    name: "Crops",
    columns: [
      plain("Crop", ({ crop }) => crop),
      plain("Basis", ({ terms, basis }) => basisLabel(terms, basis, format)),
      plain("Fields", ({ lines }) => lines.length),
      measured("Area", measures.area, ({ areaHa }) => areaHa),
      ...byUnit(
        "Total",
        ({ crop }) => measures.mass(crop),
        ({ totalT }) => totalT || null,
      ),
      ...byUnit(
        "Average yield",
        ({ crop }) => measures.yield(crop),
        ({ averageTPerHa }) => averageTPerHa,
      ),
      plain("Fields in the average", ({ averagedCount }) => averagedCount),
      measured("Area averaged", measures.area, ({ averagedHa }) => averagedHa),
      measured("Change", measures.percent, ({ change }) => change?.pct),
      plain("Against season", ({ change }) => change?.year ?? null),
    ],
  };
};

/** `loads` are those of the tables' fields. */
export const loadsSheet = (
  tables: readonly CropTable[],
  loads: readonly Load[],
  { format, binName, waitingIds }: YieldSources,
): DataSheet => {
  const { weight, percent } = format.measures;
  const entries = new Map(
    entriesOf(tables).map((entry) => [entry.row.season.id, entry]),
  );
  const entryOf = ({ seasonId }: Load): Entry => entries.get(seasonId)!;
  const { plain, measured } = columnsOver(sort(loads, ({ ts }) => ts));
  return {
    name: "Loads",
    columns: [
      plain("Field", (load) => rowName(entryOf(load).row)),
      plain("Season", (load) => entryOf(load).row.season.year),
      plain("Crop", (load) => entryOf(load).table.crop),
      plain(`Weighed (${zoneName(format.timeZone)})`, ({ ts }) =>
        wallClock(ts, format.timeZone),
      ),
      plain("Ticket", ({ ticket }) => ticket),
      measured("Gross", weight, ({ grossKg }) => grossKg),
      measured("Tare", weight, ({ tareKg }) => tareKg),
      measured("Net", weight, ({ netKg }) => netKg),
      measured("Moisture", percent, ({ moisturePct }) => moisturePct),
      plain("To", ({ binId }) => binName(binId)),
      plain("Source", ({ source }) => LOAD_SOURCE_LABELS[source]),
      plain("Note", ({ id }) =>
        waitingIds.has(id) ? "Waiting to send" : null,
      ),
    ],
  };
};

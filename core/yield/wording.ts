import type { Format } from "../units/format";
import { type Basis, BASIS_LABELS, basisFor } from "./basis";
import { unreadHaOf } from "./cutting";
import type { CropTerms, FieldYield, Grade, Withheld } from "./fieldYield";

export interface Wording {
  format: Format;
  machineName: (machineId: string | null) => string;
}

export const wordingFor = (
  format: Format,
  machines: readonly { id: string; name: string }[],
): Wording => ({
  format,
  machineName: (machineId) =>
    machines.find(({ id }) => id === machineId)?.name ?? "Unnamed combine",
});

export const GRADE_LABELS: Record<Grade, string> = {
  good: "Good",
  check: "Check",
  off: "Off",
};

const WITHHELD_LABELS: Record<Withheld["reason"], string> = {
  no_loads: "No loads yet",
  no_machine_data: "No machine data",
  job_without_figure: "Machine data missing",
  cut_without_job: "Machine data missing",
  readings_dropped_out: "Machine data missing",
  tracks_incomplete: "Machine data missing",
  bushels_without_moisture: "Moisture needed",
};

export const inWords = (names: readonly string[]): string =>
  names.length > 1
    ? `${names.slice(0, -1).join(", ")} and ${names.at(-1)}`
    : names.join("");

export const rowName = ({ fieldName, season }: FieldYield): string =>
  season.cropNumber > 1
    ? `${fieldName} (crop ${season.cropNumber})`
    : fieldName;

export const basisLabel = (
  terms: CropTerms,
  basis: Basis,
  format: Format,
): string =>
  basisFor(terms, basis) === "weighed"
    ? BASIS_LABELS.weighed
    : `At ${format.percent(terms.standardPct!, 1)} moisture`;

export const stateLabel = (
  { stage, cutPct, withheld }: FieldYield,
  format: Format,
): string => {
  if (stage === "not_started") return "Not started";
  if (stage === "harvesting")
    return cutPct === null
      ? "Harvesting"
      : `Harvesting · ${format.percent(cutPct)} cut`;
  return withheld ? WITHHELD_LABELS[withheld.reason] : "Finished";
};

/** Why there is no deviation, and what would give one. */
export const withheldSentence = (
  row: FieldYield,
  { format, machineName }: Wording,
): string | null => {
  if (!row.withheld) return null;
  const combines = inWords(row.withheld.machineIds.map(machineName));
  if (row.terms.bushelKg === null && row.cutting.readInBushels)
    return `The monitor read in bushels, and ${row.season.crop} has no bushel weight here. Type the monitor's total as a weight.`;
  switch (row.withheld.reason) {
    case "no_loads":
      return row.stage === "not_started"
        ? "Harvest hasn't started on this field."
        : "No load from this field has been weighed yet.";
    case "no_machine_data":
      return combines
        ? `${combines} sent no yield readings from this field.`
        : "No harvest job is recorded on this field, so there is no machine figure.";
    case "job_without_figure":
      return `${combines} finished a job here with no yield figure, so the machine total is short.`;
    case "cut_without_job":
      return `${combines} cut here under no job, so the machine total is short.`;
    case "readings_dropped_out":
      return `${combines} cut ${format.area(unreadHaOf(row.withheld.jobs))} here with no yield reading, so the machine total is short.`;
    case "tracks_incomplete":
      return `The tracks of ${combines} cover only ${format.area(row.cutting.trackedHa ?? 0)} of ${format.area(row.season.areaHa)}, and the scale is well ahead. Some readings are missing.`;
    case "bushels_without_moisture":
      return "The monitor reads bushels at standard moisture, and no load has a moisture to compare them by.";
  }
};

import type { Summary } from "@fencerow/core/scouting/summary";
import type { Format } from "@fencerow/core/units/format";
import type { Previewable, Step } from "../exportFile";
import { fileStem } from "../fileName";
import { scoutingKml } from "./kml";
import { type PdfRequest, scoutingPdf } from "./pdf";
import { scoutingCsv, scoutingGeoJson } from "./tables";
import { scoutingText } from "./text";

export type ShareForm = Previewable["type"];

const WRITERS = {
  csv: scoutingCsv,
  geojson: scoutingGeoJson,
  kml: scoutingKml,
};

/** Named for the field when there is only one, and for the day of the latest observation. */
const stemOf = ({ entries, farmName, to }: Summary, format: Format): string => {
  const names = new Set(entries.map((entry) => entry.ground.name));
  const place = names.size === 1 ? entries[0]!.ground.name : farmName;
  return fileStem("scouting", place, format.calendarDate(to));
};

export const scoutingExport = async (
  type: ShareForm,
  request: PdfRequest,
  step: Step,
): Promise<Previewable> => {
  const { summary, format } = request;
  if (type === "text") return { type, content: scoutingText(summary, format) };
  const stem = stemOf(summary, format);
  return type === "pdf"
    ? { type, stem, content: await scoutingPdf(request, step) }
    : { type, stem, content: WRITERS[type](summary, format) };
};

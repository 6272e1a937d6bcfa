import { DAY_MS } from "@fencerow/core/units/dates";
import type { Device } from "../device/device";
import type { Files } from "../device/files";
import { newId } from "../services/ids";
import { CACHE_FOLDER } from "../services/storage/keys";
import type { Report } from "./page";
import { loadPdfLibrary, numberPages } from "./pageNumbers";

const MEDIA_TYPES = {
  pdf: "application/pdf",
  csv: "text/csv",
  xlsx: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
  geojson: "application/geo+json",
  kml: "application/vnd.google-earth.kml+xml",
};

/** `stem` is the file's name without its extension. */
export type Export =
  | { type: "text"; content: string }
  | { type: "pdf"; stem: string; content: Report }
  | { type: "xlsx"; stem: string; content: Uint8Array }
  | { type: "csv" | "geojson" | "kml"; stem: string; content: string };

export type Previewable = Exclude<Export, { type: "xlsx" }>;

/**
 * Long work calls this between its pieces, with the share done from 0 to 1.
 * It shows the progress, lets the screen draw, and rejects once the user has cancelled.
 */
export type Step = (label: string, share: number) => Promise<void>;

const EXPORTS_FOLDER = `${CACHE_FOLDER}/exports`;

// The receiving app may read a file long after the share sheet closes, such as mail waiting for signal.
const KEEP_MS = DAY_MS;
const KEEP_FILES = 10;

const clearOldExports = async (files: Files): Promise<void> => {
  const kept = await files.list(EXPORTS_FOLDER);
  const old = kept
    .sort((a, b) => b.modifiedAt - a.modifiedAt)
    .filter(
      (file, index) =>
        index >= KEEP_FILES || Date.now() - file.modifiedAt > KEEP_MS,
    );
  for (const { path } of old) {
    await files.remove(path.slice(0, path.lastIndexOf("/")));
  }
};

/** Writes the export and gives back the call that opens the share sheet on it. */
export const writeExport = async (
  { files, printer, share }: Pick<Device, "files" | "printer" | "share">,
  made: Export,
  step: Step,
): Promise<() => Promise<void>> => {
  if (made.type === "text") return () => share.text(made.content);

  await clearOldExports(files);
  // A folder each, so that a second export of one name leaves the first as it was sent.
  const path = `${EXPORTS_FOLDER}/${newId()}/${made.stem}.${made.type}`;
  if (made.type === "pdf") {
    await step("Laying out the pages", 0.9);
    // The phone prints on another thread, so the library loads meanwhile.
    const [printed] = await Promise.all([
      printer.toPdf(made.content.html, made.content.paper),
      loadPdfLibrary(),
    ]);
    await step("Numbering the pages", 0.97);
    await files.write(path, await numberPages(printed, made.content));
  } else {
    await files.write(path, made.content);
  }
  return () => share.file(path, MEDIA_TYPES[made.type]);
};

import { encodeGrid } from "@fencerow/core/grid/gridFile";
import {
  COLOUR_BANDS,
  type ColourBands,
  trueColour,
} from "@fencerow/core/imagery/trueColour";
import { readScenes } from "../readScenes";
import type { ImageRow } from "../tables";
import type { Run } from "./run";
import { type Site, survey } from "./survey";
import { watchOf } from "./watches";

export const readColour = (
  { frame, scenes }: Site,
  date: string,
): Promise<ColourBands> =>
  readScenes(scenes.get(date)!, frame.colourWindow, COLOUR_BANDS);

/** Makes and stores the picture of an image that detection left without one. Null if its scenes are gone. */
export const addColour = async (
  run: Run,
  { fieldId, date, version }: Pick<ImageRow, "fieldId" | "date" | "version">,
): Promise<Uint8Array | null> => {
  const watch = await watchOf(run.db, fieldId);
  const [site] = watch ? await survey(run, [watch], date, date) : [];
  if (!site?.scenes.has(date)) return null;
  const values = trueColour(await readColour(site, date));
  const colourGrid = encodeGrid({ ...site.frame.colourLattice, values });
  await run.db
    .updateTable("fieldImages")
    .set({ colourGrid })
    .where("fieldId", "=", fieldId)
    .where("version", "=", version)
    .execute();
  return colourGrid;
};

import { encodeGrid } from "@fencerow/core/grid/gridFile";
import { COLOUR_BANDS, trueColour } from "@fencerow/core/imagery/trueColour";
import { release } from "../../threads/release";
import { readScenes } from "../readScenes";
import type { ImageRow } from "../tables";
import type { Run } from "./run";
import { type Site, survey } from "./survey";
import { watchOf } from "./watches";

export const readColour = async (
  { frame, scenes }: Site,
  date: string,
): Promise<Uint8Array> => {
  const { colourWindow, colourLattice } = frame;
  const bands = await readScenes(scenes.get(date)!, colourWindow, COLOUR_BANDS);
  const values = trueColour(bands);
  const file = encodeGrid({ ...colourLattice, values });
  release(values, ...Object.values(bands));
  return file;
};

/** Makes and stores the picture of an image that detection left without one. Null if its scenes are gone. */
export const addColour = async (
  run: Run,
  { fieldId, date, version }: Pick<ImageRow, "fieldId" | "date" | "version">,
): Promise<Uint8Array | null> => {
  const watch = await watchOf(run.db, fieldId);
  const [site] = watch ? await survey(run, [watch], date, date) : [];
  if (!site?.scenes.has(date)) return null;
  const colourGrid = await readColour(site, date);
  await run.db
    .updateTable("fieldImages")
    .set({ colourGrid })
    .where("fieldId", "=", fieldId)
    .where("version", "=", version)
    .execute();
  return colourGrid;
};

import { createHash } from "node:crypto";
import { encodeGrid } from "@fencerow/core/grid/gridFile";
import {
  type Baseline,
  INDEX_BANDS,
  judgeImage,
} from "@fencerow/core/imagery/fieldImage";
import { COLOUR_BANDS, trueColour } from "@fencerow/core/imagery/trueColour";
import { findDrops } from "@fencerow/core/imagery/zones";
import type { Finding } from "../../alerts/raise";
import type { Scene } from "../feed";
import { readScenes } from "../readScenes";
import type { ImageRow } from "../tables";
import type { Site } from "./survey";

export interface JudgedDay {
  image: Omit<ImageRow, "credit">;
  findings: Finding[];
}

export const sceneIdsOf = (scenes: readonly Scene[]): string =>
  JSON.stringify(scenes.map(({ id }) => id));

const readColour = async ({ frame }: Site, scenes: Scene[]) => {
  const bands = await readScenes(scenes, frame.colourWindow, COLOUR_BANDS);
  return encodeGrid({ ...frame.colourLattice, values: trueColour(bands) });
};

/** Makes one field's layers for one day, and compares them with the last clear image. */
export const judgeDay = async (
  site: Site,
  date: string,
  baseline: Baseline | null,
): Promise<{ day: JudgedDay; lastClear: Baseline | null }> => {
  const { fieldId, seasonId, boundaryNumber, frame } = site;
  const scenes = site.scenes.get(date)!;
  const sceneIds = sceneIdsOf(scenes);
  const bands = await readScenes(scenes, frame.window, INDEX_BANDS);
  const { index, seen, ...summary } = judgeImage(frame, date, bands, baseline);
  const indexGrid = encodeGrid({ ...frame.lattice, values: index });
  const hash = createHash("sha1").update(sceneIds).update(indexGrid);

  const image = {
    ...summary,
    fieldId,
    date,
    boundaryNumber,
    sceneIds,
    provisional: false,
    version: hash.digest("hex").slice(0, 16),
    indexGrid: seen ? indexGrid : null,
    colourGrid: seen ? await readColour(site, scenes) : null,
  };
  if (summary.cloudy)
    return { day: { image, findings: [] }, lastClear: baseline };

  const takenAt = scenes[0]!.takenAt.toISOString();
  const findings = baseline
    ? findDrops(frame, baseline.index, index).map((drop) => ({
        fieldId,
        seasonId,
        drop,
        image: { date, takenAt, baselineDate: baseline.date },
      }))
    : [];
  return { day: { image, findings }, lastClear: { date, index, bands } };
};

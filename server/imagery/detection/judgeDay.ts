import { createHash } from "node:crypto";
import { encodeGrid } from "@fencerow/core/grid/gridFile";
import { isFresh } from "@fencerow/core/imagery/alertRules";
import {
  type Baseline,
  INDEX_BANDS,
  type IndexBands,
  judgeImage,
} from "@fencerow/core/imagery/fieldImage";
import { findDrops } from "@fencerow/core/imagery/zones";
import type { Finding } from "../../alerts/raise";
import type { Scene } from "../feed";
import { readScenes } from "../readScenes";
import type { ImageRow } from "../tables";
import { readColour } from "./colour";
import type { Site } from "./survey";

export interface JudgedDay {
  image: Omit<ImageRow, "credit">;
  findings: Finding[];
}

export const sceneIdsOf = (scenes: readonly Scene[]): string =>
  JSON.stringify(scenes.map(({ id }) => id));

export const readDay = (
  { scenes, frame }: Site,
  date: string,
): Promise<IndexBands> =>
  readScenes(scenes.get(date)!, frame.window, INDEX_BANDS);

/** Makes one field's layers for one day, and compares them with the last clear image. */
export const judgeDay = async (
  site: Site,
  date: string,
  bands: IndexBands,
  baseline: Baseline | null,
  today: string,
): Promise<{ day: JudgedDay; index: Float32Array }> => {
  const { fieldId, seasonId, boundaryNumber, frame } = site;
  const scenes = site.scenes.get(date)!;
  const sceneIds = sceneIdsOf(scenes);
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
    // A picture costs four times what the index does, and few old or cloudy ones are ever opened.
    colourGrid:
      !summary.cloudy && isFresh(date, today)
        ? await readColour(site, date)
        : null,
  };
  if (summary.cloudy) return { day: { image, findings: [] }, index };

  const takenAt = scenes[0]!.takenAt.toISOString();
  const findings = baseline
    ? findDrops(frame, baseline.index, index).map((drop) => ({
        fieldId,
        seasonId,
        drop,
        image: { date, takenAt, baselineDate: baseline.date },
      }))
    : [];
  return { day: { image, findings }, index };
};

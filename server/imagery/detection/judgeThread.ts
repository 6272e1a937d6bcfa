import { createHash } from "node:crypto";
import { encodeGrid } from "@fencerow/core/grid/gridFile";
import type { FieldFrame } from "@fencerow/core/imagery/fieldFrame";
import {
  type Baseline,
  type IndexBands,
  judgeImage,
} from "@fencerow/core/imagery/fieldImage";
import {
  type ColourBands,
  trueColour,
} from "@fencerow/core/imagery/trueColour";
import { type Drop, findDrops } from "@fencerow/core/imagery/zones";
import { release } from "../../threads/release";
import { handBack } from "../../threads/threads";
import type { ImageRow } from "../tables";

/** One field's pixels on one day. */
export interface Reading {
  frame: FieldFrame;
  date: string;
  sceneIds: string;
  bands: IndexBands;
  /** Null when the picture is left for later. */
  colour: ColourBands | null;
}

export interface Comparison {
  reading: Reading;
  baseline: Baseline | null;
}

export interface Verdict {
  layers: Pick<
    ImageRow,
    "version" | "clearPct" | "cloudy" | "meanIndex" | "indexGrid" | "colourGrid"
  >;
  drops: Drop[];
  /** This day if it is clear, or else the baseline it was given. */
  lastClear: Baseline | null;
}

const judge = ({ reading, baseline }: Comparison): Verdict => {
  const { frame, date, sceneIds, bands, colour } = reading;
  const { index, seen, ...summary } = judgeImage(frame, date, bands, baseline);
  const indexGrid = encodeGrid({ ...frame.lattice, values: index });
  const hash = createHash("sha1").update(sceneIds).update(indexGrid);
  const picture = colour && !summary.cloudy ? trueColour(colour) : null;
  const layers = {
    ...summary,
    version: hash.digest("hex").slice(0, 16),
    indexGrid: seen ? indexGrid : null,
    colourGrid:
      picture && encodeGrid({ ...frame.colourLattice, values: picture }),
  };
  if (summary.cloudy) {
    release(colour, index, bands);
    return { layers, drops: [], lastClear: baseline };
  }
  const drops = baseline ? findDrops(frame, baseline.index, index) : [];
  release(colour, picture, baseline);
  return { layers, drops, lastClear: { date, index, bands } };
};

export const handle = (comparisons: Comparison[]): unknown => {
  const verdicts = comparisons.map(judge);
  return handBack(
    verdicts,
    verdicts.map(({ layers, lastClear }) => [layers, lastClear]),
  );
};

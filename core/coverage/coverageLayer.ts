import { COVERAGE_CLASS, type JobLayers } from "../api/layers";
import { type Grid, NO_DATA } from "../grid/grid";
import { widen } from "../grid/widen";
import {
  bitsBetween,
  chunkKey,
  type Chunks,
  countBits,
  countCells,
  fieldBits,
  PLANE_WORDS,
  wordIndex,
} from "./chunks";
import { CELL_HA, CELL_M, coarseLattice, type Ground } from "./ground";

/** Unworked ground narrower than this many widths is a skip. A whole pass counts only once the job is done. */
const SKIP_WIDTHS = { done: 1.5, unfinished: 0.5 };

/** A coarse cell shows a skip or an overlap that takes this much of it, so that thin ones can be seen. */
const SHOWN_FROM = 0.3;

type CoverageAreas = Pick<
  JobLayers,
  "coveredHa" | "overlapHa" | "skippedHa" | "untouchedHa"
>;

export const coverageLayer = (
  ground: Ground,
  chunks: Chunks,
  widthM: number,
  isDone: boolean,
): { grid: Grid; areas: CoverageAreas } => {
  const { lattice, step } = coarseLattice(ground, Math.min(2, widthM / 4));
  const size = lattice.width * lattice.height;
  const inField = new Uint32Array(size);
  const covered = new Uint32Array(size);
  const overlapped = new Uint32Array(size);

  for (let row = 0; row < ground.height; row++) {
    const spans = ground.spansAt(row);
    const rowStart = Math.floor(row / step) * lattice.width;
    for (let column = 0; column < ground.width; column += 32) {
      const inside = fieldBits(spans, column);
      if (inside === 0) continue;
      const chunk = chunks.get(chunkKey(column, row));
      const once = chunk?.[wordIndex(column, row)] ?? 0;
      const twice = chunk?.[wordIndex(column, row) + PLANE_WORDS] ?? 0;
      const end = Math.min(ground.width, column + 32);
      for (
        let coarse = Math.floor(column / step);
        coarse * step < end;
        coarse++
      ) {
        const bits = bitsBetween(
          coarse * step - column,
          (coarse + 1) * step - column,
        );
        inField[rowStart + coarse]! += countBits(inside & bits);
        covered[rowStart + coarse]! += countBits(once & bits);
        if (twice !== 0)
          overlapped[rowStart + coarse]! += countBits(twice & bits);
      }
    }
  }

  // Open ground is far from any pass. Unworked ground that joins it nearby is only not reached yet.
  const skipM = widthM * (isDone ? SKIP_WIDTHS.done : SKIP_WIDTHS.unfinished);
  const reach = Math.max(1, Math.round(skipM / 2 / (step * CELL_M)));
  const worked = new Uint8Array(size);
  for (let cell = 0; cell < size; cell++) if (covered[cell]) worked[cell] = 1;
  let notReached = widen(worked, lattice, reach);
  for (let cell = 0; cell < size; cell++)
    notReached[cell] = !notReached[cell] && inField[cell] ? 1 : 0;
  // In steps shorter than the width, so that it fills corners and never crosses a pass.
  for (let round = 0; round < 4; round++) {
    notReached = widen(notReached, lattice, reach);
    for (let cell = 0; cell < size; cell++)
      if (covered[cell]! >= inField[cell]!) notReached[cell] = 0;
  }

  let skippedCells = 0;
  let untouchedCells = 0;
  const values = new Float32Array(size).fill(NO_DATA);
  for (let cell = 0; cell < size; cell++) {
    const cells = inField[cell]!;
    if (cells === 0) continue;
    const missed = cells - covered[cell]!;
    if (notReached[cell]) untouchedCells += missed;
    else skippedCells += missed;

    if (missed > cells * SHOWN_FROM) {
      values[cell] = notReached[cell]
        ? COVERAGE_CLASS.untouched
        : COVERAGE_CLASS.skipped;
    } else {
      values[cell] =
        overlapped[cell]! > cells * SHOWN_FROM
          ? COVERAGE_CLASS.overlapped
          : COVERAGE_CLASS.covered;
    }
  }

  const counts = countCells(chunks);
  return {
    grid: { ...lattice, values },
    areas: {
      coveredHa: counts.covered * CELL_HA,
      overlapHa: counts.overlapped * CELL_HA,
      skippedHa: skippedCells * CELL_HA,
      untouchedHa: untouchedCells * CELL_HA,
    },
  };
};

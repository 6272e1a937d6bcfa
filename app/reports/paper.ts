import type { UnitSystem } from "@fencerow/core/records/farm";
import type { Paper } from "../device/sharing";

export const PIXELS_PER_POINT = 4 / 3;

const margins = { top: 32, right: 36, bottom: 44, left: 36 };

/** A4 and Letter. */
export const PAPER: Record<UnitSystem, Paper> = {
  metric: { width: 595, height: 842, margins },
  imperial: { width: 612, height: 792, margins },
};

/** The room inside the margins, in CSS pixels: 697 by 1,021 on A4 and 720 by 954 on Letter. */
export const bodySize = (
  units: UnitSystem,
): { width: number; height: number } => {
  const { width, height } = PAPER[units];
  const { top, right, bottom, left } = margins;
  return {
    width: Math.floor((width - left - right) * PIXELS_PER_POINT),
    height: Math.floor((height - top - bottom) * PIXELS_PER_POINT),
  };
};

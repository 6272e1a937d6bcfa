import type { UnitSystem } from "../records/farm";
import { M_PER_FT, KM_PER_MI } from "../units/conversions";

const UNITS = {
  metric: {
    short: { name: "m", metres: 1 },
    long: { name: "km", metres: 1000 },
  },
  imperial: {
    short: { name: "ft", metres: M_PER_FT },
    long: { name: "mi", metres: KM_PER_MI * 1000 },
  },
};

/** The longest round distance that fits in `roomM`. */
export const scaleBar = (
  roomM: number,
  units: UnitSystem,
): { metres: number; text: string } => {
  const { short, long } = UNITS[units];
  const unit = roomM >= long.metres ? long : short;
  const room = roomM / unit.metres;
  const power = 10 ** Math.floor(Math.log10(room));
  const length = power * ([5, 2].find((step) => step * power <= room) ?? 1);
  return { metres: length * unit.metres, text: `${length} ${unit.name}` };
};

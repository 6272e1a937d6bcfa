import type { UnitSystem } from "../records/farm";

const UNITS = {
  metric: {
    short: { name: "m", metres: 1 },
    long: { name: "km", metres: 1000 },
  },
  imperial: {
    short: { name: "ft", metres: 0.3048 },
    long: { name: "mi", metres: 1609.344 },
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

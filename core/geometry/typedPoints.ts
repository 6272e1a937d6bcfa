import { isOnEarth } from "./boundary";
import type { LonLat } from "./shapes";

const NUMBER = /\d+(?:[.,]\d+)?/g;
const WITH_POINTS = /^([-+]?\d+(?:\.\d+)?)°?[\s,;]+([-+]?\d+(?:\.\d+)?)°?$/;
const WITH_COMMAS = /^([-+]?\d+(?:,\d+)?)°?,?[\s;]+([-+]?\d+(?:,\d+)?)°?$/;
const ANGLE = `[\\d\\s.,°º'’′"”″]+`;
const LETTER_AFTER = new RegExp(`^(${ANGLE}[NSEW]);?(${ANGLE}[NSEW])$`);
const LETTER_BEFORE = new RegExp(`^([NSEW]${ANGLE});?\\s*([NSEW]${ANGLE})$`);

const toNumber = (text: string): number => Number(text.replace(",", "."));

/** Degrees, with any minutes and seconds, and a compass letter. */
const angleOf = (text = ""): number => {
  const [degrees = NaN, minutes = 0, seconds = 0, extra] =
    text.match(NUMBER)?.map(toNumber) ?? [];
  if (minutes >= 60 || seconds >= 60 || extra !== undefined) return NaN;
  return (
    (degrees + minutes / 60 + seconds / 3600) * (/[SW]/.test(text) ? -1 : 1)
  );
};

const pointOf = (line: string): LonLat => {
  const angles = (LETTER_AFTER.exec(line) ?? LETTER_BEFORE.exec(line))?.slice(
    1,
  );
  if (angles) {
    return [
      angleOf(angles.find((angle) => /[EW]/.test(angle))),
      angleOf(angles.find((angle) => /[NS]/.test(angle))),
    ];
  }
  const pair = line.includes(".") ? WITH_POINTS : WITH_COMMAS;
  const [, lat = NaN, lon = NaN] = pair.exec(line)?.map(toNumber) ?? [];
  return [lon, lat];
};

/** Reads one point a line, latitude first, as maps and GPS receivers show them. */
export const parsePoints = (
  text: string,
): { points: LonLat[]; problem: string | null } => {
  const lines = text.toUpperCase().replace(/[−–]/g, "-").split("\n");
  const points: LonLat[] = [];
  for (const [index, line] of lines.entries()) {
    if (!line.trim()) continue;
    const point = pointOf(line.trim());
    if (!isOnEarth(point)) {
      return {
        points: [],
        problem: `Line ${index + 1} isn't a latitude and then a longitude, like 41.8780, -93.0977.`,
      };
    }
    points.push(point);
  }
  return { points, problem: points[0] ? null : "Type at least one point." };
};

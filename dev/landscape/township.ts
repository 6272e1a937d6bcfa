import type { LonLat, Point } from "@fencerow/core/geometry/shapes";

// The whole earth is tiled with one surveyed township: mile roads, a creek and a railway.
export const SECTION_M = 1600;
export const TOWNSHIP_M = 6 * SECTION_M;

const M_PER_LAT = 111_130;

/** Constant over each degree of latitude, so that roads run due north. */
const metresPerLon = (lat: number): number =>
  111_320 * Math.cos((Math.round(lat) * Math.PI) / 180);

export const toSurvey = ([lon, lat]: LonLat): Point => [
  lon * metresPerLon(lat),
  lat * M_PER_LAT,
];

export const withinTownship = (metres: number): number =>
  metres - Math.floor(metres / TOWNSHIP_M) * TOWNSHIP_M;

/** Where a township point lies in the copy of the township that holds `site`. */
export const placeNear = (site: LonLat, [x, y]: Point): LonLat => {
  const [east, north] = toSurvey(site);
  return [
    (east - withinTownship(east) + x) / metresPerLon(site[1]),
    (north - withinTownship(north) + y) / M_PER_LAT,
  ];
};

const MEANDERS = [
  { waves: 1, reachM: 520, phase: 0.2 },
  { waves: 4, reachM: 170, phase: 2.1 },
  { waves: 11, reachM: 55, phase: 0.7 },
  { waves: 23, reachM: 16, phase: 4 },
];

export const creekDistanceM = (x: number, y: number): number => {
  let north = 4100;
  let slope = 0;
  for (const { waves, reachM, phase } of MEANDERS) {
    const perMetre = (2 * Math.PI * waves) / TOWNSHIP_M;
    north += reachM * Math.sin(x * perMetre + phase);
    slope += reachM * perMetre * Math.cos(x * perMetre + phase);
  }
  return Math.abs(y - north) / Math.sqrt(1 + slope * slope);
};

export const railDistanceM = (x: number, y: number): number =>
  Math.abs(withinTownship(y - x - 1250 + TOWNSHIP_M / 2) - TOWNSHIP_M / 2) *
  Math.SQRT1_2;

const fromSectionLine = (metres: number): number =>
  Math.abs(metres - Math.round(metres / SECTION_M) * SECTION_M);

export const roadDistanceM = (x: number, y: number): number =>
  Math.min(fromSectionLine(x), fromSectionLine(y));

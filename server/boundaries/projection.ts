import proj4 from "proj4";
import type { Layer } from "./features";

/**
 * A `.prj` names its datum but not the shift to WGS84, and proj4 doesn't know these by their
 * Esri names. Without the EPSG registry's shifts, fields would land up to 200 m off.
 */
const DATUM_SHIFTS = new Map([
  ["Australian_1966", "-117.808,-51.536,137.784,0.303,0.446,0.234,-0.29"],
  ["Australian_1984", "-117.763,-51.51,139.061,0.292,0.443,0.277,-0.191"],
  ["Belge_1972", "-106.8686,52.2978,-103.7239,0.3366,-0.457,1.8422,-1.2747"],
  ["Deutsches_Hauptdreiecksnetz", "597.1,71.4,412.1,0.894,0.068,-1.563,7.58"],
  ["European_1950", "-87,-98,-121"],
  ["Hungarian_1972", "52.684,-71.194,-13.975,-0.312,-0.1063,-0.3729,1.0191"],
  ["NTF", "-168,-60,320"],
  ["North_American_1927", "-8,160,176"],
  ["Pulkovo_1942", "25,-141,-78.5,0,0.35,0.736,0"],
  ["Pulkovo_1942_Adj_1958", "33.4,-146.6,-76.3,-0.359,-0.053,0.844,-0.84"],
  ["Pulkovo_1942_Adj_1983", "24.9,-126.4,-93.2,-0.063,-0.247,-0.041,1.01"],
  ["South_American_1969", "-67.35,3.88,-38.22"],
  ["Ukraine_2000", "24,-121,-76"],
]);

/** Datums on this ellipsoid lie within two metres of WGS84. */
const MODERN_RADIUS_M = 6_378_137;
const SOUTH_UP = "_South_Orientated";

const withDatumShift = (definition: string): string =>
  definition.replace(
    /DATUM\["D_(\w+)",(SPHEROID\[[^\]]{1,200}\])\]/,
    (datum, name: string, spheroid: string) =>
      DATUM_SHIFTS.has(name)
        ? `DATUM["shifted",${spheroid},TOWGS84[${DATUM_SHIFTS.get(name)}]]`
        : datum,
  );

/** The way from a `.prj` text or an EPSG code to WGS84, if it is known. */
export const projectionFrom = (definition: string): Layer["toLonLat"] => {
  // South Africa's grids count west and south.
  const sign = definition.includes(SOUTH_UP) ? -1 : 1;
  try {
    const system = new proj4.Proj(
      withDatumShift(definition.replace(SOUTH_UP, "")),
    );
    const isModern = Math.abs(system.a - MODERN_RADIUS_M) < 1;
    if (!isModern && !("datum_params" in system.datum)) return undefined;
    const { forward } = proj4(system, "WGS84");
    return ([x, y]) => forward([sign * x, sign * y]) ?? [NaN, NaN];
  } catch {
    return undefined;
  }
};

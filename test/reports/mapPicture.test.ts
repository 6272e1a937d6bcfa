import { mapPicture } from "@fencerow/app/reports/picture/mapPicture";
import { localPlane } from "@fencerow/core/geometry/localPlane";
import { cellToLonLat } from "@fencerow/core/grid/grid";
import { pondField } from "@fencerow/core/test/shapes";
import sharp from "sharp";
import { expect, test } from "vitest";

test("a turned grid lands on the right ground, clipped to the boundary and its hole, at the scale shown", async () => {
  const plane = localPlane([-97.995, 50.005]);
  const [lon, lat] = plane.toLonLat([-1400, 0]);
  const [east, north] = [7 / plane.metresPerLon, 7 / plane.metresPerLat];
  const placing = [lon, east, east, lat, north, -north];
  const values = Float32Array.from({ length: 200 * 200 }, (_, cell) => {
    const centre = [(cell % 200) + 0.5, Math.floor(cell / 200) + 0.5];
    const [x, y] = plane.toMetres(cellToLonLat(placing, centre));
    return x > 150 && y > 300 ? 1 : 0;
  });
  const svg = mapPicture({
    width: 600,
    height: 600,
    format: { units: "metric" },
    boundary: pondField,
    layer: {
      grid: { width: 200, height: 200, placing, values },
      scale: { kind: "classes", colours: { 0: "#0000ff", 1: "#ff0000" } },
    },
  }).toString();

  const [, barPixels, barMetres] = svg.match(
    /class="scale" d="M8 17v5h([\d.]+).*?>(\d+) m</s,
  );
  const pixels = await sharp(Buffer.from(svg)).removeAlpha().raw().toBuffer();
  const colourAt = (x, y) => {
    const column = Math.floor(300 + (x * barPixels) / barMetres);
    const row = Math.floor(300 - (y * barPixels) / barMetres);
    const start = (row * 600 + column) * 3;
    return pixels.toString("hex", start, start + 3);
  };
  expect(colourAt(175, 325)).toBe("ff0000");
  expect([colourAt(125, 325), colourAt(175, 275)]).toEqual([
    "0000ff",
    "0000ff",
  ]);
  expect([colourAt(0, 0), colourAt(380, 0)]).toEqual(["e3e7eb", "e3e7eb"]);
});

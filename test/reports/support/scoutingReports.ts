import { numberPages } from "@fencerow/app/reports/pageNumbers";
import { scoutingExport } from "@fencerow/app/reports/scouting/scoutingExport";
import { contains } from "@fencerow/core/geometry/measure";
import { latticeOver } from "@fencerow/core/grid/derive";
import { cellToLonLat } from "@fencerow/core/grid/grid";
import { alertOf, formatIn, summaryOf } from "@fencerow/core/test/scouting";
import { chromium } from "@playwright/test";
import { mkdir, writeFile } from "node:fs/promises";
import sharp from "sharp";
import { afterAll } from "vitest";
import { chromiumOptions } from "../../../dev/chromium";
import { printToPdf } from "../../../dev/server/print";
import { cropPhoto } from "../../support/photos";
import { readPdf } from "../../support/readPdf";

const gridOver = (bounds, width, height, valueAt) => {
  const lattice = latticeOver(bounds, width, height);
  const values = Float32Array.from({ length: width * height }, (_, cell) => {
    const [x, y] = [(cell % width) + 0.5, Math.floor(cell / width) + 0.5];
    const swell = Math.sin(x / 9 + Math.cos(y / 13)) * Math.cos(y / 17);
    return valueAt(cellToLonLat(lattice.placing, [x, y]), swell);
  });
  return { ...lattice, values };
};

const indexGrid = (drop) =>
  gridOver(
    [-98, 50, -97.99, 50.01],
    72,
    111,
    (point, swell) =>
      0.75 + swell / 10 - (contains(alertOf().zone, point) ? drop : 0),
  );

const GRIDS = {
  "2026-07-17": indexGrid(0),
  "2026-07-22": indexGrid(0.18),
  colour: gridOver(
    [-98.008, 49.996, -97.982, 50.014],
    186,
    200,
    (_, swell) => 0x55683c + Math.round(swell * 20) * 0x010101,
  ),
};

const IMAGERY = {
  credit: "Generated imagery",
  images: ["2026-07-17", "2026-07-22", "2026-07-23"].map((date) => ({
    date,
    cloudy: date === "2026-07-23",
    indexPath: date,
    colourPath: "colour",
  })),
};

const originals = new Map();
const shrunk = new Map();
const remembered = (store, key, make) =>
  store.get(key) ?? store.set(key, make()).get(key);

/** A key's first word gives its shape. The key is written into the file, or a PDF would store equal photos once. */
const shrinkPhoto = async (key, { longEdge, quality }) => {
  const tall = key.startsWith("tall");
  const original = await remembered(originals, tall, () =>
    tall ? cropPhoto(1536, 2048) : cropPhoto(2048, 1536),
  );
  const { data, info } = await remembered(shrunk, `${tall} ${longEdge}`, () =>
    sharp(original)
      .resize(longEdge, longEdge, { fit: "inside" })
      .jpeg({ quality: quality * 100 })
      .toBuffer({ resolveWithObject: true }),
  );
  const base64 = Buffer.concat([data, Buffer.from(key)]).toString("base64");
  return { width: info.width, height: info.height, base64 };
};

export const exportOf = (
  type,
  observations,
  { units = "metric", photoSize = "standard", source = {}, farm = {} } = {},
) =>
  scoutingExport(
    type,
    {
      summary: summaryOf(observations, farm),
      format: formatIn(units),
      photoSize,
      madeAt: "2026-07-23T15:05:00Z",
      source: {
        imagery: async () => IMAGERY,
        grid: async (path) => GRIDS[path] ?? null,
        photoUri: async (key) => (key === "lost" ? null : key),
        shrinkPhoto,
        ...source,
      },
    },
    async () => {},
  );

let browser;
afterAll(() => browser?.close());

/** Prints a report, leaves it in test-results/reports to be looked at, and reads it back. */
export const printed = async (name, observations, options = {}) => {
  const { content } = await exportOf("pdf", observations, options);
  browser ??= await chromium.launch(chromiumOptions());
  const bytes = await numberPages(
    await printToPdf(browser, content.html, content.paper),
    content,
  );
  await mkdir("test-results/reports", { recursive: true });
  await writeFile(`test-results/reports/scouting-${name}.pdf`, bytes);
  const pdf = await readPdf(bytes, options);
  return {
    ...pdf,
    bytes: bytes.length,
    html: content.html,
    photos: pdf.pictures.filter((picture) => picture.width > 300),
  };
};

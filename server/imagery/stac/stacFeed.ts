import { type Band, FULL_LIGHT } from "@fencerow/core/imagery/bands";
import { offsetAlreadyRemoved } from "@fencerow/core/imagery/reflectance";
import type { SceneWindow } from "@fencerow/core/imagery/sceneWindow";
import type { ImageryFeed, Scene } from "../feed";
import { createDownload } from "../../feeds/download";
import { type BandFiles, bandFilesAt, type WindowReader } from "./bandFiles";
import type { Layout } from "./bandThread";
import type { Item } from "./items";
import { searchItems } from "./search";

const SAMPLE_CELLS = 512;

/** The middle of the coarsest overview, which for a cloud-optimised file is most of the scene. */
const sampleWindow = ({ lattice, levels }: Layout): SceneWindow => {
  const coarsest = levels.at(-1)!;
  const cellM = (lattice.cellM * levels[0]!.width) / coarsest.width;
  const width = Math.min(SAMPLE_CELLS, coarsest.width);
  const height = Math.min(SAMPLE_CELLS, coarsest.height);
  return {
    epsg: lattice.epsg,
    west: lattice.west + ((coarsest.width - width) * cellM) / 2,
    north: lattice.north - ((coarsest.height - height) * cellM) / 2,
    cellM,
    width,
    height,
  };
};

const sceneOf = (item: Item, reader: BandFiles): Scene => {
  const { id, takenAt, bounds, cloudPct, files, classFile } = item;

  // Red's offset is left in, as `black`, so that Sentinel-2's own values need no arithmetic.
  const fileOf = (band: Band) =>
    band === "sceneClass"
      ? { ...classFile!, scale: 1, offset: 0 }
      : {
          ...files[band],
          scale: files[band].scale * FULL_LIGHT,
          offset: (files[band].offset - files.red.offset) * FULL_LIGHT,
        };

  let opening: Promise<Layout> | undefined;
  const layout = () => (opening ??= reader.layoutOf(files.red));

  const black = Math.round(-files.red.offset * FULL_LIGHT) | 0;

  const readers: Record<string, WindowReader> = {};
  const readBands = (bands: Band[], window: SceneWindow) =>
    (readers[bands.join()] ??= reader.readerOf(bands.map(fileOf)))(window);

  const sampleScene = async () => {
    const [red] = await readBands(["red"], sampleWindow(await layout()));
    return offsetAlreadyRemoved({ red: red!, black }, "scene");
  };
  let sceneLacksOffset: Promise<boolean> | undefined;

  const read = async (window: SceneWindow, wanted: readonly Band[]) => {
    const held = wanted.filter((band) => band !== "sceneClass" || classFile);
    const [values, lacksOffset] = await Promise.all([
      readBands(held, window),
      black > 0 && (sceneLacksOffset ??= sampleScene()),
    ]);
    const bands = Object.fromEntries(
      held.map((band, at) => [band, values[at]]),
    );
    const { red } = bands;
    const removed =
      lacksOffset || (red && offsetAlreadyRemoved({ red, black }, "window"));
    return { sceneClass: null, ...bands, black: removed ? 0 : black };
  };

  return {
    id,
    takenAt,
    bounds,
    cloudPct,
    lattice: async () => (await layout()).lattice,
    read: read as Scene["read"],
  };
};

interface StacSettings {
  /** The catalogue's root. */
  url: string;
  collection?: string;
  /** Where else band files may be read from. */
  assetOrigins?: readonly string[];
  timeoutMs?: number;
}

/** Scenes from a STAC item search over cloud-optimised GeoTIFFs. */
export const createStacFeed = ({
  url,
  collection = "sentinel-2-l2a",
  assetOrigins = [],
  timeoutMs = 30_000,
}: StacSettings): ImageryFeed => {
  const origins = [url, ...assetOrigins].map((text) => new URL(text).origin);
  const download = createDownload(origins, timeoutMs);
  const reader = bandFilesAt(origins, timeoutMs);
  const searchUrl = new URL("search", url.replace(/\/?$/, "/"));
  return {
    credit: /sentinel/i.test(collection)
      ? "Contains modified Copernicus Sentinel data"
      : `Imagery: ${collection}`,
    search: async (query) =>
      (await searchItems(download, searchUrl, collection, query)).map((item) =>
        sceneOf(item, reader),
      ),
  };
};

import type { Bounds } from "@fencerow/core/geometry/shapes";
import {
  type Calibration,
  calibrationOf,
} from "@fencerow/core/imagery/reflectance";
import { z } from "zod";

const ASSET_KEYS = {
  blue: ["blue", "B02", "B02_10m"],
  green: ["green", "B03", "B03_10m"],
  red: ["red", "B04", "B04_10m"],
  nir: ["nir", "B08", "B08_10m", "nir08"],
  sceneClass: ["scl", "SCL", "SCL_20m"],
};

const declared = z
  .number()
  .nullish()
  .transform((value) => value ?? undefined);
// "nan" is a legal no-data value, and needs no marking.
const noDataSchema = z.number().optional().catch(undefined);
const hint = <Value>(schema: z.ZodType<Value>) =>
  schema.optional().catch(undefined);

const bandSchema = z.object({
  nodata: noDataSchema,
  "raster:scale": declared,
  "raster:offset": declared,
});

const assetSchema = bandSchema.extend({
  href: z.string(),
  alternate: hint(z.object({ https: z.object({ href: z.string() }) })),
  bands: z.array(bandSchema).optional(),
  "raster:bands": z
    .array(
      z.object({ nodata: noDataSchema, scale: declared, offset: declared }),
    )
    .optional(),
});

const instantSchema = z.iso.datetime({ offset: true }).nullish();

const itemSchema = z.object({
  id: z.string().min(1).max(300),
  bbox: z.union([z.array(z.number()).length(4), z.array(z.number()).length(6)]),
  links: hint(z.array(z.object({ rel: z.string(), href: z.string() }))),
  assets: z.record(z.string(), z.unknown()),
  properties: z.object({
    datetime: instantSchema,
    start_datetime: instantSchema,
    "eo:cloud_cover": hint(z.number()),
    "grid:code": hint(z.string()),
    "s2:mgrs_tile": hint(z.string()),
    "s2:processing_baseline": hint(z.string()),
    "processing:version": hint(z.string()),
    "earthsearch:boa_offset_applied": hint(z.boolean()),
  }),
});

export interface BandFile extends Calibration {
  href: string;
  noData: number | undefined;
}

export interface Item {
  id: string;
  takenAt: Date;
  bounds: Bounds;
  cloudPct: number | null;
  tile: string;
  /** Of the processing: a scene listed twice is kept at its highest. */
  version: number;
  files: Record<"blue" | "green" | "red" | "nir", BandFile>;
  classFile: BandFile | null;
}

/** Reads a STAC 1.0 or 1.1 item, and throws if it isn't a scene with the four bands. */
export const parseItem = (feature: unknown, replyUrl: URL): Item => {
  const { id, bbox, links, assets, properties } = itemSchema.parse(feature);
  const self = links?.find((link) => link.rel === "self");
  const base = new URL(self?.href ?? "", replyUrl);
  const baseline =
    properties["s2:processing_baseline"] ?? properties["processing:version"];
  const takenAt = properties.datetime ?? properties.start_datetime;
  if (!takenAt) throw new Error(`${id} has no time.`);

  const findFile = (band: keyof typeof ASSET_KEYS): BandFile | null => {
    const key = ASSET_KEYS[band].find((name) => name in assets);
    if (!key) return null;
    const asset = assetSchema.parse(assets[key]);
    const older = asset["raster:bands"]?.[0];
    const newer = <Key extends keyof z.infer<typeof bandSchema>>(name: Key) =>
      asset.bands?.[0]?.[name] ?? asset[name];
    const inBucket = asset.href.startsWith("s3:");
    return {
      href: new URL(
        (inBucket && asset.alternate?.https.href) || asset.href,
        base,
      ).href,
      noData: older?.nodata ?? newer("nodata"),
      ...calibrationOf({
        scale: older?.scale ?? newer("raster:scale"),
        offset: older?.offset ?? newer("raster:offset"),
        baseline,
        offsetApplied: properties["earthsearch:boa_offset_applied"],
      }),
    };
  };
  const file = (band: keyof Item["files"]): BandFile => {
    const found = findFile(band);
    if (!found || found.scale <= 0)
      throw new Error(`${id} has no usable ${band} band.`);
    return found;
  };

  const far = bbox.length / 2;
  return {
    id,
    takenAt: new Date(takenAt),
    bounds: [bbox[0]!, bbox[1]!, bbox[far]!, bbox[far + 1]!],
    cloudPct: properties["eo:cloud_cover"] ?? null,
    tile: properties["grid:code"] ?? properties["s2:mgrs_tile"] ?? id,
    version: Number(baseline) || 0,
    files: {
      blue: file("blue"),
      green: file("green"),
      red: file("red"),
      nir: file("nir"),
    },
    classFile: findFile("sceneClass"),
  };
};

/** Drops scenes that were processed again. Two of one version are halves of a tile, and both stay. */
export const withoutSuperseded = (items: readonly Item[]): Item[] => {
  const slot = (item: Item) =>
    `${item.tile} ${item.takenAt.toISOString().slice(0, 10)}`;
  const newest = new Map<string, number>();
  for (const item of items)
    newest.set(slot(item), Math.max(item.version, newest.get(slot(item)) ?? 0));
  return items.filter((item) => item.version === newest.get(slot(item)));
};

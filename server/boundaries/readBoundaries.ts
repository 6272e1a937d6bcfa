import { setImmediate } from "node:timers/promises";
import type { ImportedShape } from "@fencerow/core/api/boundaries";
import { checkBoundary, isOnEarth } from "@fencerow/core/geometry/boundary";
import { areaHa } from "@fencerow/core/geometry/measure";
import type { LonLat } from "@fencerow/core/geometry/shapes";
import { createNamer } from "@fencerow/core/records/freeName";
import { enforceLimits, hasArea, type Layer, partsOf } from "./features";
import { readLayers } from "./layers";
import { nameAfterFile, nameOf } from "./names";
import { unreadable } from "./refusals";

const MAX_STRAYS_LISTED = 5;

const refused = (name: string, problem: string): ImportedShape => ({
  name,
  problem,
  boundary: null,
  areaHa: null,
});

const checkPart = (name: string, rings: LonLat[][] | null): ImportedShape => {
  if (!rings) return refused(name, "Its coordinates aren't pairs of numbers.");
  const { boundary, problem } = checkBoundary(rings);
  return boundary
    ? { name, boundary, areaHa: areaHa(boundary), problem }
    : refused(name, problem);
};

const numbered = (name: string, index: number, all: unknown[]): string =>
  all.length > 1 ? `${name}${/\d$/.test(name) ? "-" : " "}${index + 1}` : name;

const straysOf = ({ name, features }: Layer): ImportedShape[] => {
  const strays = features.filter((feature) => !hasArea(feature));
  return strays.length > MAX_STRAYS_LISTED
    ? [
        refused(
          nameAfterFile(name),
          `${strays.length} points or open lines enclose no ground.`,
        ),
      ]
    : strays.map((feature) =>
        refused(
          nameOf(feature) ?? nameAfterFile(name),
          "A point or an open line encloses no ground.",
        ),
      );
};

const namedPartsOf = (layer: Layer) => {
  const parts = layer.features.filter(hasArea).flatMap((feature, ...place) => {
    const name =
      nameOf(feature) ?? numbered(nameAfterFile(layer.name), ...place);
    return partsOf(feature, layer).map((rings, ...part) => ({
      name: numbered(name, ...part),
      rings,
    }));
  });
  const points = parts.flatMap(({ rings }) => rings?.[0] ?? []);
  if (points.length > 0 && !points.some(isOnEarth)) {
    throw unreadable(
      `This file is in another coordinate system (${layer.system ?? "not named in it"}). Export it in WGS84 longitude and latitude, or as a zipped shapefile with its .prj.`,
    );
  }
  return parts;
};

/** Every shape of a file as a field's boundary, or with the reason why it can't be one. */
export const readBoundaries = async (
  fileName: string,
  bytes: Buffer,
): Promise<ImportedShape[]> => {
  const layers = await readLayers(fileName, bytes);
  enforceLimits(layers.flatMap(({ features }) => features));
  const parts = layers.flatMap(namedPartsOf);
  if (parts.length === 0)
    throw unreadable("This file holds no polygons, so no field boundaries.");

  const shapes: ImportedShape[] = [];
  for (const { name, rings } of parts) {
    await setImmediate();
    shapes.push(checkPart(name, rings));
  }
  const freeName = createNamer();
  return [...shapes, ...layers.flatMap(straysOf)].map((shape) => ({
    ...shape,
    name: freeName(shape.name),
  }));
};

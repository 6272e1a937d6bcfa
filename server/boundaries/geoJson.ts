import { z } from "zod";
import { type Feature, tooManyShapes } from "./features";

/** Points and lines included. */
const MAX_FEATURES = 20_000;

const featureSchema = z
  .object({
    id: z.unknown().optional(),
    properties: z.record(z.string(), z.unknown()).nullish().catch(null),
    geometry: z.unknown().optional(),
  })
  .catch({});

const documentSchema = z.looseObject({
  type: z.string(),
  features: z.array(z.unknown()).optional(),
  crs: z
    .object({ properties: z.object({ name: z.string() }) })
    .nullish()
    .catch(null),
});

/** `system` is what an older file declares, such as "EPSG:32633". */
export const readGeoJson = (
  bytes: Buffer,
): { features: Feature[]; system?: string } => {
  const text = new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  const document = documentSchema.parse(JSON.parse(text));
  if (Number(document.features?.length) > MAX_FEATURES) throw tooManyShapes();
  const alone = document.type === "Feature" ? document : { geometry: document };
  const [, code] =
    /EPSG.{0,12}\b(\d{4,6})$/i.exec(document.crs?.properties.name ?? "") ?? [];
  return {
    features: (document.features ?? [alone]).map((feature) =>
      featureSchema.parse(feature),
    ),
    system: code && `EPSG:${code}`,
  };
};

import {
  type FieldImagery,
  fieldImagerySchema,
  type JobLayers,
  jobLayersSchema,
  type YieldMap,
  yieldMapSchema,
} from "@fencerow/core/api/layers";
import type { Field } from "@fencerow/core/records/field";
import type { Job } from "@fencerow/core/records/job";
import type { ZodType } from "zod";
import type { FarmServices } from "../services/farmServices";

/** A reply that names grids. The phone asks again only when `version` is not that of its copy. */
export interface LayerList<Reply> {
  path: string;
  schema: ZodType<Reply>;
  version: string;
}

export const imageryList = (field: Field): LayerList<FieldImagery> => ({
  path: `/fields/${field.id}/imagery`,
  schema: fieldImagerySchema,
  version: field.imageryVersion ?? "none",
});

/** Null until a machine has worked for the job. */
export const jobLayerList = ({
  id,
  layersVersion,
}: Job): LayerList<JobLayers> | null =>
  layersVersion
    ? {
        path: `/jobs/${id}/layers`,
        schema: jobLayersSchema,
        version: layersVersion,
      }
    : null;

/** Null until a combine has cut the season. */
export const yieldMapList = (
  seasonId: string,
  jobs: readonly Job[],
): LayerList<YieldMap> | null => {
  const version = jobs
    .filter(
      (job) =>
        job.seasonId === seasonId &&
        job.type === "harvest" &&
        job.layersVersion,
    )
    .map((job) => `${job.id}:${job.layersVersion}`)
    .sort()
    .join();
  return version
    ? {
        path: `/seasons/${seasonId}/yield-map`,
        schema: yieldMapSchema,
        version,
      }
    : null;
};

/** Undefined when there is no such list, or neither the phone nor the server can give it. */
export const loadList = async <Reply>(
  services: FarmServices,
  list: LayerList<Reply> | null,
): Promise<Reply | undefined> =>
  list
    ? (
        await services.replies.get(list.path, list.schema, {
          version: list.version,
        })
      ).data
    : undefined;

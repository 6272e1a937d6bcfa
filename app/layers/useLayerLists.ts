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
import { useMemo } from "react";
import { useRecords, useWaitingIds } from "../hooks/useRecords";
import { type ShownReply, useReply } from "../hooks/useReply";
import {
  imageryList,
  jobLayerList,
  type LayerList,
  yieldMapList,
} from "./layerLists";

const useList = <Reply>(
  list: LayerList<Reply> | null | undefined,
  schema: LayerList<Reply>["schema"],
): ShownReply<Reply> =>
  useReply(list?.path ?? null, schema, { version: list?.version });

export const useFieldImagery = (
  field: Field | undefined,
): ShownReply<FieldImagery> => {
  // The server has not yet heard of a field that is waiting to be sent.
  const unsent = useWaitingIds().has(field?.id ?? "") && !field?.imageryVersion;
  return useList(
    field && !unsent ? imageryList(field) : null,
    fieldImagerySchema,
  );
};

export const useJobLayers = (job: Job | undefined): ShownReply<JobLayers> =>
  useList(job && jobLayerList(job), jobLayersSchema);

export const useYieldMap = (
  seasonId: string | undefined,
): ShownReply<YieldMap> => {
  const jobs = useRecords("jobs");
  return useList(
    useMemo(
      () => (seasonId ? yieldMapList(seasonId, jobs) : null),
      [seasonId, jobs],
    ),
    yieldMapSchema,
  );
};

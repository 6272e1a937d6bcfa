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
import { useEffect, useMemo, useRef } from "react";
import { useRecords, useWaitingIds } from "../hooks/useRecords";
import { type ShownReply, useReply } from "../hooks/useReply";
import { useServices } from "../hooks/useServices";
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

/** A running job has new grids every few seconds. Left in the cache, the old ones would push out every other field's. */
const useForgetReplaced = (
  ownerId: string | undefined,
  paths: (string | null | undefined)[],
): void => {
  const { grids } = useServices();
  const last = useRef({ ownerId, paths });
  useEffect(() => {
    const replaced =
      last.current.ownerId === ownerId
        ? last.current.paths.filter((path) => !paths.includes(path))
        : [];
    last.current = { ownerId, paths };
    for (const path of replaced) if (path) void grids.forget(path);
  });
};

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

export const useJobLayers = (job: Job | undefined): ShownReply<JobLayers> => {
  const reply = useList(job && jobLayerList(job), jobLayersSchema);
  useForgetReplaced(job?.id, [reply.data?.coveragePath, reply.data?.ratePath]);
  return reply;
};

export const useYieldMap = (
  seasonId: string | undefined,
): ShownReply<YieldMap> => {
  const jobs = useRecords("jobs");
  const list = useMemo(
    () => (seasonId ? yieldMapList(seasonId, jobs) : null),
    [seasonId, jobs],
  );
  const reply = useList(list, yieldMapSchema);
  useForgetReplaced(seasonId, [reply.data?.cleanedPath, reply.data?.rawPath]);
  return reply;
};

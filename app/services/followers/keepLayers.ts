import { can } from "@fencerow/core/access/roles";
import type { Field } from "@fencerow/core/records/field";
import type { Job } from "@fencerow/core/records/job";
import { calendarDateIn } from "@fencerow/core/units/dates";
import { group } from "d3-array";
import { subDays } from "date-fns/subDays";
import { isFailure } from "../failures";
import type { FarmServices } from "../farmServices";
import type { SyncFollower } from "./follower";
import { clearImageBefore, latestClearImage } from "../../layers/images";
import {
  imageryList,
  jobLayerList,
  loadList,
  yieldMapList,
} from "../../layers/layerLists";
import { hasRates, hasYield, latestJobFirst } from "../../layers/jobLayers";
import { perFarm } from "../../layers/perFarm";

/** Two thirds of the grid cache. The rest is for what the user has opened, which a sync must not push out. */
const BUDGET_BYTES = 200_000_000;

const SCOUTED_KEPT_DAYS = 30;

type Paths = (string | null | undefined)[];

// Reading hundreds of image lists is slow, so what each one named is remembered until it changes.
const knownPaths = perFarm(
  () => new Map<string, { key: string; paths: Paths }>(),
);

const imagePaths = async (
  services: FarmServices,
  field: Field,
  alertDates: string[],
): Promise<Paths> => {
  const known = knownPaths(services);
  const { path, schema, version } = imageryList(field);
  const key = [version, ...alertDates].join();
  const last = known.get(field.id);
  if (last?.key === key) return last.paths;

  const { data, error } = await services.replies.get(path, schema, { version });
  const images = data?.images ?? [];
  const latest = latestClearImage(images);
  const dates = [...alertDates, latest?.date];
  const paths = [
    ...images
      .filter(({ date }) => dates.includes(date))
      .flatMap(({ indexPath, colourPath }) => [indexPath, colourPath]),
    latest && clearImageBefore(images, latest.date)?.indexPath,
  ];
  if (!error) known.set(field.id, { key, paths });
  return paths;
};

/** `jobs` are one field's, newest first. */
const machinePaths = async (
  services: FarmServices,
  jobs: Job[],
): Promise<Paths> => {
  const layersOf = (job: Job | undefined) =>
    job && loadList(services, jobLayerList(job));
  const harvested =
    can(services.membership().member.role, "harvest.read") &&
    jobs.find(hasYield)?.seasonId;
  const yieldMap = harvested
    ? await loadList(services, yieldMapList(harvested, jobs))
    : undefined;
  return [
    (await layersOf(jobs[0]))?.coveragePath,
    (await layersOf(jobs.find(hasRates)))?.ratePath,
    yieldMap?.cleanedPath,
    yieldMap?.rawPath,
  ];
};

/** Keeps each field's latest layers on the phone: fields with alerts first, then all imagery, then the latest worked. */
export const keepLayers: SyncFollower = {
  kinds: ["fields", "alerts"],
  run: async (services) => {
    // A scouted alert's images go into the report of its observation.
    const recent = calendarDateIn(
      subDays(services.now(), SCOUTED_KEPT_DAYS),
      services.membership().farm.timeZone,
    );
    const alertsOf = group(
      services
        .records("alerts")
        .filter(
          ({ status, imageDate }) =>
            status === "open" || (status === "scouted" && imageDate >= recent),
        ),
      ({ fieldId }) => fieldId,
    );
    const fields = [...services.records("fields")].sort(
      (a, b) => Number(alertsOf.has(b.id)) - Number(alertsOf.has(a.id)),
    );
    const fieldIds = new Set(fields.map(({ id }) => id));
    const jobsOf = group(
      services
        .records("jobs")
        .filter((job) => job.layersVersion && fieldIds.has(job.fieldId))
        .sort(latestJobFirst),
      ({ fieldId }) => fieldId,
    );
    const steps = [
      ...fields
        .filter((field) => field.imageryVersion)
        .map(
          (field) => () =>
            imagePaths(
              services,
              field,
              (alertsOf.get(field.id) ?? []).flatMap((alert) => [
                alert.baselineDate,
                alert.imageDate,
              ]),
            ),
        ),
      ...[...jobsOf.values()].map((jobs) => () => machinePaths(services, jobs)),
    ];

    const keep = (path: string): Promise<number> =>
      services.grids.prefetch(path).catch((error) => {
        // A layer that the server has just replaced must not hold up the others.
        if (isFailure(error, "refused")) return 0;
        throw error;
      });
    let bytes = 0;
    for (const step of steps) {
      if (bytes >= BUDGET_BYTES || services.isOffline()) return;
      const paths = [...new Set(await step())].flatMap((path) => path ?? []);
      for (const size of await Promise.all(paths.map(keep))) bytes += size;
    }
  },
};

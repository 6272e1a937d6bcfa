import { courseBetween } from "@fencerow/core/geometry/measure";
import type { LonLat } from "@fencerow/core/geometry/shapes";
import type { Job } from "@fencerow/core/records/job";
import { isOnline, SAMPLE_INTERVAL_MS } from "@fencerow/core/telemetry/online";
import type { Scene } from "@fencerow/map/protocol";
import { useState } from "react";
import { useLiveLink, useLiveSample } from "../../hooks/useLive";
import { useNow } from "../../hooks/useNow";

// Less than this between two samples is the GPS wandering, not a direction.
const LEAST_MOVE_M = 2;

/** The machine of a running job. Samples carry no heading, so it is the way that the machine last moved. */
export const useMachineMark = (job: Job | undefined): Scene["machine"] => {
  const sample = useLiveSample(
    job?.status === "in_progress" ? job.machineId : null,
  );
  const linked = useLiveLink();
  const now = useNow(SAMPLE_INTERVAL_MS);
  const [last, setLast] = useState<{
    machineId: string;
    point: LonLat;
    headingDeg: number | null;
  }>();
  if (!sample) return null;

  const { machineId } = sample;
  const point: LonLat = [sample.lon, sample.lat];
  const moved =
    last && last.machineId === machineId
      ? courseBetween(last.point, point)
      : null;
  if (!moved || moved.distanceM >= LEAST_MOVE_M)
    setLast({ machineId, point, headingDeg: moved?.bearingDeg ?? null });
  return {
    point,
    headingDeg: last?.headingDeg ?? null,
    stale: !linked || !isOnline(sample.ts, now),
  };
};

import { courseBetween } from "@fencerow/core/geometry/measure";
import { pointOf } from "@fencerow/core/geometry/shapes";
import type { Job } from "@fencerow/core/records/job";
import type { Sample } from "@fencerow/core/records/sample";
import {
  isMachineOnline,
  SAMPLE_INTERVAL_MS,
} from "@fencerow/core/telemetry/online";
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
    sample: Sample;
    headingDeg: number | null;
  }>();
  if (!sample) return null;

  if (last?.sample.ts !== sample.ts) {
    const followsOn =
      last?.sample.machineId === sample.machineId &&
      isMachineOnline(last.sample.ts, Date.parse(sample.ts));
    const moved = followsOn
      ? courseBetween(pointOf(last.sample), pointOf(sample))
      : null;
    setLast({
      sample,
      headingDeg:
        moved &&
        (moved.distanceM >= LEAST_MOVE_M ? moved.bearingDeg : last!.headingDeg),
    });
  }
  return {
    point: pointOf(sample),
    headingDeg: last?.headingDeg ?? null,
    stale: !linked || !isMachineOnline(sample.ts, now),
  };
};

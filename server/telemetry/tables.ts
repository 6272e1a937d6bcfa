import type { CellCounts } from "@fencerow/core/coverage/chunks";
import type { Meter } from "@fencerow/core/coverage/meter";
import type { Swath } from "@fencerow/core/coverage/swaths";
import type { Bounds } from "@fencerow/core/geometry/shapes";
import type { StrayCut } from "@fencerow/core/records/job";
import type { Sample } from "@fencerow/core/records/sample";
import type { Generated } from "kysely";
import type { Json } from "../database/columns";

/** All that is needed to carry a job's coverage on from its last sample. */
export interface CoverageState extends CellCounts {
  /** A digest of the boundary, width and running times that it was worked out under. */
  basis: string;
  throughMs: number;
  meter: Meter;
  trail: Swath[];
}

export interface TelemetryTables {
  samples: Omit<Sample, "id"> & { receivedAt: string };
  arrivals: {
    farmId: string;
    machineId: string;
    firstTs: string;
    lastTs: string;
    harvesting: boolean;
  };
  jobCoverage: { jobId: string; state: Json<CoverageState> };
  coverageChunks: { jobId: string; key: number; cells: Buffer };
  unclaimedDays: { machineId: string; day: string; bounds: Json<Bounds> };
  strays: StrayCut;
  layerSets: {
    ownerId: string;
    version: string;
    summary: Json<unknown>;
    drawnAt: Generated<string>;
  };
  layerFiles: { ownerId: string; version: string; name: string; bytes: Buffer };
}

import type { Sample } from "@fencerow/core/records/sample";

export interface SamplesEvent {
  type: "samples";
  samples: { farmId: string; sample: Sample }[];
}

import type { Sample } from "@fencerow/core/records/sample";

export interface FarmSample {
  farmId: string;
  sample: Sample;
}

export interface SamplesEvent {
  type: "samples";
  samples: FarmSample[];
}

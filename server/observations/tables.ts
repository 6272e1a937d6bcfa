import type { Observation } from "@fencerow/core/records/observation";

export interface ObservationsTables {
  observations: Observation;
}

import type { Load } from "@fencerow/core/records/load";

export interface LoadsTables {
  loads: Load;
}

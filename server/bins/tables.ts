import type { Bin } from "@fencerow/core/records/bin";

export interface BinsTables {
  bins: Bin;
}

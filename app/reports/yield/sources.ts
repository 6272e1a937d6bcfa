import type { Wording } from "@fencerow/core/yield/wording";

/** What every yield export needs beside its figures. */
export interface YieldSources extends Wording {
  farmName: string;
  binName: (binId: string | null) => string;
  /** Records with a change that the server doesn't have yet. */
  waitingIds: ReadonlySet<string>;
  now: () => number;
}

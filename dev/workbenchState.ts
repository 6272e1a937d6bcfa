import type { LonLat } from "@fencerow/core/geometry/shapes";

/** Each stand-in works while its switch is on. */
export interface ServerSwitches {
  machines: boolean;
  imagery: boolean;
  weather: boolean;
  markets: boolean;
}

export interface Letter {
  to: string;
  subject: string;
  /** The sign-in code in it. */
  code: string | null;
  receivedAt: string;
}

/** What the side panel shows. */
export interface WorkbenchState {
  letters: Letter[];
  switches: ServerSwitches;
}

/** Somewhere to put the phone. */
export interface Place {
  name: string;
  at: LonLat;
}

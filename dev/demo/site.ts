import type { LonLat } from "@fencerow/core/geometry/shapes";

export interface Site {
  near: LonLat;
  timeZone: string;
}

const NEBRASKA: Site = { near: [-97.6, 40.3], timeZone: "America/Chicago" };
const NEW_SOUTH_WALES: Site = {
  near: [150.2, -31.3],
  timeZone: "Australia/Sydney",
};

/** The farm lies in whichever hemisphere is nearer its wheat harvest. */
export const siteOn = (startDay: Date): Site => {
  const month = startDay.getUTCMonth() + 1;
  return month >= 4 && month <= 9 ? NEBRASKA : NEW_SOUTH_WALES;
};

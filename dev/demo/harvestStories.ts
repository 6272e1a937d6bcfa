import type { PlotName } from "./plots";

/** How one field was cut, and what went wrong in its books. */
export interface HarvestStory {
  field: PlotName;
  /** Days after its crop was ripe. */
  day: number;
  combine: "Combine 1" | "Combine 2";
  /** A contractor's combine sends nothing, though its driver may read out the cab display. */
  contractor?: "gave a total" | "gave nothing";
  lostTickets?: number;
  typedTwice?: boolean;
  /** Its last loads were booked to this field. */
  bookedTo?: PlotName;
  stillCutting?: boolean;
}

/** Combine 2 has never been calibrated. */
export const MONITOR_BIAS = { "Combine 1": 1, "Combine 2": 1.07 };

export const THIS_HARVEST: HarvestStory[] = [
  { field: "Home Eighty", day: 1, combine: "Combine 1", lostTickets: 1 },
  { field: "Creek Top", day: 2, combine: "Combine 2" },
  { field: "North Eighty", day: 4, combine: "Combine 2" },
  { field: "Mill Pond", day: 6, combine: "Combine 1" },
  { field: "Rail Side", day: 8, combine: "Combine 2" },
  { field: "Long Eighty", day: 10, combine: "Combine 1", stillCutting: true },
];

export const LAST_HARVEST: HarvestStory[] = [
  { field: "Home Eighty", day: 0, combine: "Combine 1" },
  { field: "Creek Top", day: 3, combine: "Combine 1", bookedTo: "Long Eighty" },
  { field: "North Eighty", day: 3, combine: "Combine 1" },
  { field: "Long Eighty", day: 4, combine: "Combine 1" },
  { field: "Mill Pond", day: 7, combine: "Combine 1", typedTwice: true },
  {
    field: "Rail Side",
    day: 8,
    combine: "Combine 2",
    contractor: "gave nothing",
  },
  { field: "Pivot", day: 9, combine: "Combine 1" },
  { field: "Slough Quarter", day: 10, combine: "Combine 2" },
  { field: "South Quarter", day: 11, combine: "Combine 1" },
  {
    field: "Creek Bend",
    day: 12,
    combine: "Combine 2",
    contractor: "gave a total",
  },
  {
    field: "Middle Quarter",
    day: 13,
    combine: "Combine 1",
    contractor: "gave a total",
  },
  { field: "School Eighty", day: 14, combine: "Combine 1" },
];

import {
  back,
  button,
  cancel,
  type Leg,
  radio,
  type Step,
  stop,
  tab,
} from "./stops";

const chooseLastSeason: Step = ({ page }) =>
  page.getByRole("dialog").getByRole("radio").last().click();

export const yields: Leg = {
  role: "manager",
  stops: [
    stop("Harvest", [tab("Harvest")], /off, 1 being cut/),
    stop("Harvest: sharing", [button("Share")], "Excel workbook"),
    stop("Harvest: preview", [button("Preview")], "Share this"),
    stop(
      "FarmYield",
      [
        button("Close preview"),
        button(/^Across the farm/),
        button(/^Combine 2/),
      ],
      /high on 3 fields/,
    ),
    stop("FieldYield", [back, button(/^Creek Top weighed/)], /^Area by yield/),
    stop("FieldLoads", [button(/^All \d+ loads/)], /loads, .* net/),
    stop(
      "MonitorTotal",
      [back, button(/From its device/)],
      /^A typed total replaces/,
    ),
    stop(
      "PastHarvest",
      [back, button("Add a combine's total")],
      /^This records/,
    ),
    stop(
      "Harvest: last season",
      [back, back, button(/^Season: /), chooseLastSeason],
      /\d good/,
    ),
  ],
};

export const grain: Leg = {
  role: "manager",
  stops: [
    stop("Harvest: bins", [tab("Harvest"), radio("Bins")], /% full/),
    stop("BinEditor", [button(/^Bin 1/)], "In the bin now"),
    stop("BinEditor: emptying", [button("Empty bin")], "Empty Bin 1?"),
    stop("Harvest: loads", [cancel, back, radio("Loads")], /Ticket \d+/),
    stop("LoadEditor: editing", [button(/Ticket \d+/)], "Edit load"),
    stop("LoadEditor", [back, button("Add load")], "Connect a scale"),
    stop("LoadEditor: refused", [button("Save")], /^Not saved/),
    stop("LoadEditor: scales", [button("Connect a scale")], /^Searching/),
    stop("LoadEditor: weighing", [button(/scale/i)], "Stable"),
  ],
};

export const planning: Leg = {
  role: "manager",
  stops: [
    stop("Jobs", [tab("Jobs")], "Paused"),
    stop("JobEditor", [button("New job")], "Working width"),
    stop("JobDetail", [back, button(/^Spraying.*In progress/)], "Recorded"),
    stop(
      "JobDetail: back-dating",
      [button("Record an earlier time")],
      "Work stopped",
    ),
    stop(
      "JobDetail: planned",
      [cancel, back, button(/Planned South Quarter/)],
      "Not started yet.",
    ),
    stop("JobEditor: editing", [button(/^Edit/)], /^Forecast for /),
    stop("InCab", [back, back, tab("In-Cab")], "Fendt 942 Vario"),
    stop("Machine", [button(/^Combine 1/)], "Fuel"),
    stop("MachineEditor", [button(/^Edit/)], "Make a new key"),
  ],
};

export const driving: Leg = {
  role: "operator",
  stops: [
    stop("Fields: an operator's", [], /Index down/),
    stop("FieldDetail: an operator's", [button(/^Slough Quarter/)], / · wind /),
    stop("Jobs: an operator's", [back, tab("Jobs")], "Planned"),
    stop("JobDetail: an operator's", [button(/In progress/)], "Recorded"),
    stop("InCab: an operator's", [back, tab("In-Cab")], "Spray window"),
    stop("InCab: stopping", [button("Stop job")], "Stop this job?"),
    stop(
      "More: an operator's",
      [button("Keep working"), tab("More")],
      "Nothing waiting",
    ),
    stop("Scouting: an operator's", [button(/^Scouting/)], /not scouted yet/),
  ],
};

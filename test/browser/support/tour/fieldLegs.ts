import { fieldValues } from "@fencerow/server/test/values";
import {
  back,
  button,
  cancel,
  type Leg,
  radio,
  type Step,
  stop,
  tab,
  tapMap,
} from "./stops";

const chooseBoundaryFile: Step = (phone, server) =>
  phone.pickFiles(
    {
      name: "farm.geojson",
      mimeType: "application/json",
      buffer: Buffer.from(JSON.stringify(fieldValues().boundary)),
    },
    () => button("Choose a file")(phone, server),
  );

export const maps: Leg = {
  role: "manager",
  stops: [
    stop("Fields", [], /Index down/),
    stop("Fields: map", [radio("Map")], /latest clear image/),
    stop("Home: menu", [radio("List"), button("Menu")], "Unsent work"),
    stop(
      "FieldDetail",
      [button("Close"), button(/^Slough Quarter/)],
      / · wind /,
    ),
    stop("FieldDetail: classes", [button(/^Vegetation index/)], /mean 0\.\d/),
    stop(
      "FieldDetail: satellite",
      [button("Close"), radio("Satellite")],
      "Recent jobs",
    ),
    stop("FieldDetail: change", [radio("Change")], /^Since /),
    stop("FieldDetail: coverage", [radio("Coverage")], "running now"),
    stop("FieldDetail: rate", [radio("Rate")], /^Applied rate, L/),
    stop("FieldDetail: yield", [radio("Yield")], /^Cleaned yield, t/),
    stop(
      "FieldMap",
      [radio("Vegetation"), button("Full-screen map")],
      "Season curve",
    ),
    stop("FieldMap: comparing", [button("Compare")], /^Left: /),
    stop(
      "FieldMap: spot",
      [button("Stop comparing"), tapMap(-30, 40)],
      "Guide me here",
    ),
    stop("Guide", [button("Guide me here")], /^Head /),
    stop(
      "FieldMap: region",
      [
        back,
        button("Draw a region"),
        tapMap(-70, -40),
        tapMap(70, -40),
        tapMap(0, 70),
      ],
      /^Region of /,
    ),
    stop("Weather", [back, button("Weather")], "Hourly"),
    stop("Timeline", [back, button("Timeline")], "Spraying completed"),
  ],
};

export const fieldEditing: Leg = {
  role: "manager",
  stops: [
    stop("ImportBoundaries", [button("Import")], "Bring in your fields"),
    stop("ImportBoundaries: preview", [chooseBoundaryFile], /1 ticked/),
    stop("FieldEditor", [back, button("Add field")], "0 points"),
    stop("FieldEditor: coordinates", [button("Coordinates")], "Go there"),
    stop("FieldEditor: refused", [cancel, button("Save")], /^Not saved/),
    stop(
      "FieldEditor: editing",
      [back, button(/^Slough Quarter/), button("Edit field")],
      /ha · \d+ points/,
    ),
    stop("FieldEditor: deleting", [button("Delete")], "Delete Slough Quarter?"),
    stop(
      "FieldEditor: walking",
      [cancel, button("Walk it"), button("Start walking")],
      /^Recording/,
    ),
    stop("FieldEditor: leaving", [back], "Discard changes?"),
  ],
};

export const scouting: Leg = {
  role: "scout",
  stops: [
    stop("Fields: a scout's", [], /Index down/),
    stop("FieldDetail: a scout's", [button(/^Slough Quarter/)], / · wind /),
    stop("JobDetail: a scout's", [button(/In progress/)], "History"),
    stop("More: a scout's", [back, back, tab("More")], "Nothing waiting"),
    stop("Scouting", [tab("Scouting")], /not scouted yet/),
    stop("AlertDetail", [button(/^Middle Quarter/)], /^Head /),
    stop("ObservationEditor", [button("Record here")], "Photos (0 of 10)"),
    stop("ObservationEditor: camera", [button("Camera")], "Take photo"),
    stop(
      "Scouting: observations",
      [button("Done"), back, back, radio("Observations")],
      "All categories",
    ),
    stop("ObservationDetail", [button(/^Disease in Slough/)], "Guide me here"),
    stop("ObservationDetail: photo", [button("Photo 1")], "Photo 1 of 4"),
    stop(
      "ObservationDetail: sharing",
      [button("Close photo"), button("Share")],
      "Small PDF",
    ),
    stop(
      "ShareObservations",
      [cancel, back, button("Share")],
      "8 observations · 13 photos",
    ),
    stop("ShareObservations: fields", [button(/^Field: /)], "All fields"),
    stop(
      "ShareObservations: one field",
      [radio("Slough Quarter")],
      "3 observations · 7 photos",
    ),
    stop("ShareObservations: preview", [button("Preview")], "Share this"),
  ],
};

import type { LonLat, Polygon } from "@fencerow/core/geometry/shapes";
import { CATEGORY_LABELS } from "@fencerow/core/labels/labels";
import { SEVERITIES } from "@fencerow/core/records/observation";
import type { Entry, Section, Summary } from "@fencerow/core/scouting/summary";
import {
  dropText,
  groundText,
  OWN_JOBS_NOTE,
  severityText,
} from "@fencerow/core/scouting/wording";
import type { Format } from "@fencerow/core/units/format";
import { severityColour } from "../../constants/severityTones";
import { palette } from "../../constants/theme";
import { type Markup, xml } from "../markup";
import { entryColumns, roundDegrees } from "./columns";
import { entryLines } from "./text";

/** KML orders a colour as alpha, blue, green, red. */
const kmlColour = (hex: string): string =>
  hex.replace(/#(..)(..)(..)/, "ff$3$2$1");

const coordinates = (points: readonly LonLat[]): Markup =>
  xml`<coordinates>${points.map((point) => point.map(roundDegrees).join()).join(" ")}</coordinates>`;

// With no icon named, a reader tints its own pin and fetches nothing.
const pinStyle = (severity: number): Markup =>
  xml`<Style id="severity-${severity}"><IconStyle><color>${kmlColour(severityColour(severity))}</color><scale>${(7 + severity * 1.5) / 10}</scale></IconStyle></Style>\n`;

const outlineStyle = (id: string, colour: string): Markup =>
  xml`<Style id="${id}"><LineStyle><color>${kmlColour(colour)}</color><width>2</width></LineStyle><PolyStyle><fill>0</fill></PolyStyle></Style>\n`;

const outline = (name: string, style: string, polygon: Polygon): Markup => {
  const rings = polygon.coordinates.map((ring, index) => {
    const side = index === 0 ? "outerBoundaryIs" : "innerBoundaryIs";
    return xml`<${side}><LinearRing>${coordinates(ring)}</LinearRing></${side}>`;
  });
  return xml`<Placemark><name>${name}</name><styleUrl>#${style}</styleUrl><Polygon>${rings}</Polygon></Placemark>\n`;
};

export const scoutingKml = (summary: Summary, format: Format): string => {
  const columns = entryColumns(summary, format);

  const pin = (entry: Entry): Markup => {
    // Readers show a description as HTML, so its text is escaped once for that and once more for the file.
    const balloon = entryLines(entry, format)
      .concat(summary.ownJobsOnly ? OWN_JOBS_NOTE : [])
      .flatMap((text) => text.split(/\r?\n/))
      .map((line) => xml`${line}`.toString())
      .join("<br>");
    const data = columns.map(
      ([heading, value]) =>
        xml`<Data name="${heading}"><value>${value(entry)}</value></Data>`,
    );
    return xml`<Placemark>
<name>${entry.number}. ${CATEGORY_LABELS[entry.category]}, ${severityText(entry.severity)}</name>
<description>${balloon}</description>
<styleUrl>#severity-${entry.severity}</styleUrl>
<ExtendedData>${data}</ExtendedData>
<Point>${coordinates([[entry.lon, entry.lat]])}</Point>
</Placemark>\n`;
  };

  const folder = ({ ground, alerts, entries }: Section): Markup =>
    xml`<Folder><name>${groundText(ground, format)}</name>\n${[
      outline(ground.name, "boundary", ground.boundary),
      alerts.map((alert) =>
        outline(dropText(alert, format), "zone", alert.zone),
      ),
      entries.map(pin),
    ]}</Folder>\n`;

  return xml`<?xml version="1.0" encoding="UTF-8"?>
<kml xmlns="http://www.opengis.net/kml/2.2"><Document>
<name>Scouting at ${summary.farmName}, ${format.dateRange(summary.from, summary.to)}</name>
${[
  SEVERITIES.map(pinStyle),
  outlineStyle("boundary", palette.surface),
  outlineStyle("zone", palette.alert),
  summary.sections.map(folder),
]}</Document></kml>\n`.toString();
};

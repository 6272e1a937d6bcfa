import {
  type Bounds,
  boundsHold,
  type LonLat,
  pointOf,
  type Polygon,
} from "@fencerow/core/geometry/shapes";
import type { Grid } from "@fencerow/core/grid/grid";
import { joinWords } from "@fencerow/core/labels/text";
import type { Format } from "@fencerow/core/units/format";
import { severityColour } from "../../constants/severityTones";
import { palette } from "../../constants/theme";
import type { ScaledLayer } from "../../layers/fieldLayer";
import { layerCaption } from "../../layers/layerWords";
import { alertsOnMap } from "../../layers/picks";
import { regionAreaOf } from "../../layers/readings";
import type { FieldSources } from "../../layers/useFieldSources";
import { html } from "../markup";
import { type Report, reportPage } from "../page";
import { bodySize } from "../paper";
import { keyLegend, type LegendKey } from "../picture/legend";
import { mapPicture } from "../picture/mapPicture";
import { classTable, figureTable, layerLegend } from "./layerParts";

/** What the user had in sight, tapped and drawn. With no view the whole field is shown. */
export interface MapFocus {
  view?: Bounds;
  spot?: LonLat | null;
  region?: Polygon | null;
}

interface Parts extends MapFocus {
  farmName: string;
  sources: FieldSources;
  shown: readonly ScaledLayer[];
  backdrop: Grid | undefined;
  format: Format;
  madeAt: number;
}

const COLUMN_GAP = 24;
/** The most that the title, legend and tables take, with one map and with two. The map has the rest of the page. */
const HEIGHT_OF_THE_REST = [470, 650];

const STYLES = `
h2 { margin: 0 0 6px; font-size: 14px }
.pair h2 { min-height: 2.7em; display: flex; align-items: flex-end }
th, td { padding-top: 3px; padding-bottom: 3px }
table { margin-top: 8px }
.notes { margin-top: 12px }`;

export const fieldMapReport = ({
  farmName,
  sources,
  shown,
  backdrop,
  format,
  madeAt,
  view,
  spot,
  region,
}: Parts): Report => {
  const { field } = sources;
  const page = bodySize(format.units);
  const zones = alertsOnMap(sources.alerts, shown).map(({ zone }) => zone);
  const inView = (point: LonLat): boolean => !view || boundsHold(view, point);
  const observed = sources.observations
    .map(({ lon, lat, severity }) => ({
      point: pointOf({ lon, lat }),
      label: String(severity),
      colour: severityColour(severity),
    }))
    .filter(({ point }) => inView(point));
  const spotPins =
    spot && inView(spot)
      ? [{ point: spot, label: "+", colour: palette.text }]
      : [];

  const columns = shown.map((layer) => {
    const { kind, grid, scale, boundary } = layer;
    const picture = mapPicture({
      width: (page.width - COLUMN_GAP * (shown.length - 1)) / shown.length,
      height: page.height - HEIGHT_OF_THE_REST[shown.length - 1]!,
      format,
      boundary,
      view,
      backdrop: kind === "satellite" ? grid : backdrop,
      layer: grid && kind !== "satellite" ? { grid, scale } : null,
      zones,
      region,
      pins: [...observed, ...spotPins],
    });
    const tables = [
      figureTable(layer, { spot, region }, format),
      classTable(layer, format),
    ];
    return html`<section>
      <h2>${layerCaption(layer, format)}</h2>
      ${picture} ${layerLegend(layer, format)}
      <div class="${shown.length === 1 && "columns"}">
        ${tables.map((table) => html`<div>${table}</div>`)}
      </div>
    </section>`;
  });

  const keys: (LegendKey | false)[] = [
    zones.length > 0 && {
      label: "Alert zone",
      colour: palette.alert,
      shape: "outline",
    },
    !!region && {
      label: `Region of ${format.area(regionAreaOf(region, field.boundary))}`,
      colour: palette.primary,
      shape: "outline",
    },
    observed.length > 0 && {
      label: "Observation, with its severity from 1 to 5",
      colour: observed[0]!.colour,
      shape: "dot",
    },
    !!spot && {
      label: `Spot at ${format.coordinates({ lon: spot[0], lat: spot[1] })}`,
      colour: palette.text,
      shape: "dot",
    },
  ];

  return reportPage({
    title: field.name,
    subtitle: joinWords(
      farmName,
      `${field.crop} ${field.seasonYear}`,
      format.area(field.areaHa),
    ),
    format,
    madeAt,
    styles: STYLES,
    body: html`<div class="columns ${shown.length > 1 && "pair"}">
        ${columns}
      </div>
      <div class="notes">
        ${keyLegend(keys.filter((key) => key !== false))}
        <p class="faint">
          ${sources.images.length > 0 && sources.imagery.data?.credit}
        </p>
      </div>`,
  });
};

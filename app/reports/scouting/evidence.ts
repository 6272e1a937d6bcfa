import { padBounds } from "@fencerow/core/geometry/localPlane";
import { polygonBounds } from "@fencerow/core/geometry/shapes";
import { changeBetween } from "@fencerow/core/grid/derive";
import type { Grid } from "@fencerow/core/grid/grid";
import {
  CHANGE_SCALE,
  INDEX_SCALE,
  type RampScale,
} from "@fencerow/core/grid/scales";
import type { HealthAlert } from "@fencerow/core/records/alert";
import type { Ground } from "@fencerow/core/scouting/summary";
import { originText } from "@fencerow/core/scouting/wording";
import type { Format } from "@fencerow/core/units/format";
import { html, type Markup } from "../markup";
import { rampLegend } from "../picture/legend";
import { mapPicture } from "../picture/mapPicture";
import { loadNearestImage, type PictureSource } from "./pictureSource";

/** Enough healthy crop around the zone to judge it against. */
const SURROUNDINGS_M = 90;

/** What the satellite saw: the zone before, after, and the change between. */
export const alertEvidence = async (
  alert: HealthAlert,
  ground: Ground,
  source: PictureSource,
  format: Format,
  size: { width: number; height: number; maxCells: number },
): Promise<Markup> => {
  const { fieldId, baselineDate, imageDate } = alert;
  const before = await loadNearestImage(source, fieldId, baselineDate, 0);
  const after = await loadNearestImage(source, fieldId, imageDate, 0);

  const picture = (
    caption: string,
    grid: Grid,
    scale: RampScale,
    backdrop: Grid | null,
  ): Markup =>
    html`<figure>
      <figcaption class="faint">${caption}</figcaption>
      ${mapPicture({
        ...size,
        bare: true,
        format,
        boundary: ground.boundary,
        view: padBounds(polygonBounds(alert.zone), SURROUNDINGS_M),
        backdrop,
        layer: { grid, scale },
        zones: [alert.zone],
      })}
      ${rampLegend({ scale, format, count: 3 })}
    </figure>`;

  return html`<div class="panel evidence">
    <h3>${originText(alert, format)}</h3>
    ${
      before && after
        ? html`<div class="columns">
            ${[
              picture(
                `Before: ${format.date(baselineDate)}`,
                before.index,
                INDEX_SCALE,
                before.colour ?? after.colour,
              ),
              picture(
                `After: ${format.date(imageDate)}`,
                after.index,
                INDEX_SCALE,
                after.colour,
              ),
              picture(
                "Change in the index",
                changeBetween(before.index, after.index),
                CHANGE_SCALE,
                after.colour,
              ),
            ]}
          </div>`
        : html`<p class="faint">
            The satellite images of ${format.date(baselineDate)} and
            ${format.date(imageDate)} were not at hand when this report was
            made.
          </p>`
    }
  </div>`;
};

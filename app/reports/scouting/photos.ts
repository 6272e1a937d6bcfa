import { fitPhoto } from "@fencerow/core/scouting/photoBudget";
import { sum } from "d3-array";
import type { PictureSize } from "../../device/pictures";
import { html, type Markup, trusted } from "../markup";
import type { PictureSource } from "./pictureSource";

export type Shrunk = PictureSize & { base64: string };
export type ReportPhoto = Shrunk & { caption: string };

export const PHOTO_GAP = 8;
const LEAST_ROW_HEIGHT = 165;
const QUALITY = 0.7;

/** Null when the photo is neither on the phone nor to be fetched, or its file can't be read. */
export const loadPhoto = async (
  source: PictureSource,
  key: string,
  allowance: number,
): Promise<Shrunk | null> => {
  const uri = await source.photoUri(key);
  if (!uri) return null;
  return fitPhoto(allowance, (longEdge) =>
    source.shrinkPhoto(uri, { longEdge, quality: QUALITY }),
  ).catch(() => null);
};

const aspect = (photo: PictureSize): number => photo.width / photo.height;

/** Whole photos in rows of one height each. A row moves to the next page rather than split. */
export const photoRows = (
  photos: readonly ReportPhoto[],
  { width, maxHeight }: { width: number; maxHeight: number },
): Markup[] => {
  const heightToFill = (row: ReportPhoto[]): number =>
    (width - PHOTO_GAP * (row.length - 1)) / sum(row, aspect);
  const rows: ReportPhoto[][] = [];
  for (const photo of photos) {
    const row = rows.at(-1);
    if (row && (photos.length <= 2 || heightToFill(row) > maxHeight)) {
      row.push(photo);
    } else {
      rows.push([photo]);
    }
  }
  // One photo left over would often get a page to itself.
  const lastTwo = rows.slice(-2).flat();
  if (rows.at(-1)?.length === 1 && heightToFill(lastTwo) >= LEAST_ROW_HEIGHT) {
    rows.splice(-2, 2, lastTwo);
  }
  return rows.map((row, index) => {
    const unfilled = heightToFill(row) > maxHeight;
    const height = Math.min(
      maxHeight,
      heightToFill((unfilled && rows[index - 1]) || row),
    );
    return html`<div class="photos">
      ${row.map(
        (photo) =>
          html`<figure>
            <img
              alt="${photo.caption}"
              width="${Math.floor(height * aspect(photo))}"
              height="${Math.floor(height)}"
              src="data:image/jpeg;base64,${trusted(photo.base64)}"
            />
            <figcaption class="credit">${photo.caption}</figcaption>
          </figure>`,
      )}
    </div>`;
  });
};

export const missingPhotosLine = (
  taken: number,
  found: number,
): Markup | null => {
  const missing = taken - found;
  if (missing === 0) return null;
  return html`<p class="missing watch">
    ${taken === 1 ? "The photo" : `${missing} of ${taken} photos`}
    ${missing === 1 ? "was" : "were"} not available when this report was made.
  </p>`;
};

export type PhotoSize = "standard" | "small";

/** A phone's print view copes with 20 MB of HTML; this leaves it some room. */
const HTML_BYTES = 18_000_000;
const BYTES_PER_BASE64_LETTER = 0.75;

/** With the maps and fonts, ten photos stay under 3 MB, or 1 MB small. */
const PHOTO_BYTES: Record<PhotoSize, number> = {
  standard: 250_000,
  small: 65_000,
};

/** Foliage at the report's JPEG quality, per square of the long edge of a 4:3 photo. */
const BYTES_PER_SQUARE_EDGE = 0.13;
const SMALLEST_EDGE = 160;

/** The bytes that each photo may take, given what the rest of the page already does. */
export const photoAllowance = (
  size: PhotoSize,
  photoCount: number,
  otherHtmlBytes: number,
): number =>
  Math.min(
    PHOTO_BYTES[size],
    ((HTML_BYTES - otherHtmlBytes) * BYTES_PER_BASE64_LETTER) / photoCount,
  );

/** Shrinks a photo until it is within its allowance. Most fit at the first try. */
export const fitPhoto = async <
  Photo extends { base64: string; width: number; height: number },
>(
  allowance: number,
  shrinkTo: (longEdge: number) => Promise<Photo>,
): Promise<Photo> => {
  let longEdge = Math.sqrt(allowance / BYTES_PER_SQUARE_EDGE);
  for (;;) {
    const photo = await shrinkTo(Math.round(longEdge));
    const excess = (photo.base64.length * BYTES_PER_BASE64_LETTER) / allowance;
    if (excess <= 1 || longEdge <= SMALLEST_EDGE) return photo;
    longEdge = Math.max(
      SMALLEST_EDGE,
      (0.95 * Math.min(longEdge, Math.max(photo.width, photo.height))) /
        Math.sqrt(excess),
    );
  }
};

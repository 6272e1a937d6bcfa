import { LIMITS } from "@fencerow/core/api/limits";
import sharp from "sharp";
import { Refused, tooLarge } from "../http/refusals";

const FORMATS = ["jpeg", "png", "webp"];

const refuseAsNoPhoto = (): never => {
  throw new Refused(415, {
    code: "not_a_photo",
    message: "That file is not a whole JPEG, PNG or WebP picture.",
  });
};

/** Redraws an upload as an upright JPEG. Only its pixels survive: no EXIF, and nothing hidden behind them. */
export const cleanPhoto = async (upload: Buffer): Promise<Buffer> => {
  if (upload.length === 0) refuseAsNoPhoto();
  const photo = sharp(upload, { failOn: "error", limitInputPixels: false });
  const { format, width, height } = await photo
    .metadata()
    .catch(refuseAsNoPhoto);
  if (!FORMATS.includes(format)) refuseAsNoPhoto();
  if (width * height > LIMITS.photoPixels) {
    throw tooLarge(
      `A photo can have ${LIMITS.photoPixels / 1e6} megapixels at most.`,
    );
  }
  return photo
    .autoOrient()
    .resize(LIMITS.photoLongEdgePx, LIMITS.photoLongEdgePx, {
      fit: "inside",
      withoutEnlargement: true,
    })
    .flatten({ background: "white" })
    .jpeg({ quality: 85 })
    .toBuffer()
    .catch(refuseAsNoPhoto);
};

import type {
  Images,
  PictureSize,
  ShrinkOptions,
} from "@fencerow/app/device/pictures";
import { fitWithin } from "@fencerow/app/device/pictures";
import { blobToBase64, writeBlob } from "./files";

const redraw = async (
  uri: string,
  { longEdge, quality }: ShrinkOptions,
): Promise<PictureSize & { jpeg: Blob }> => {
  const upright = await createImageBitmap(await (await fetch(uri)).blob());
  const { width, height } = fitWithin(upright, longEdge);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext("2d")!;
  context.imageSmoothingQuality = "medium";
  context.drawImage(upright, 0, 0, width, height);
  upright.close();
  return {
    width,
    height,
    jpeg: await canvas.convertToBlob({ type: "image/jpeg", quality }),
  };
};

export const images: Images = {
  shrink: async (uri, toPath, options) => {
    const { jpeg, ...size } = await redraw(uri, options);
    await writeBlob(toPath, jpeg);
    return size;
  },
  shrinkToBase64: async (uri, options) => {
    const { jpeg, ...size } = await redraw(uri, options);
    return { ...size, base64: await blobToBase64(jpeg) };
  },
};

import { Camera as CameraAccess } from "expo-camera";
import { File } from "expo-file-system";
import {
  ImageManipulator,
  type ImageResult,
  SaveFormat,
} from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";
import {
  type Camera,
  fitWithin,
  type Gallery,
  type Images,
  type ShrinkOptions,
} from "../pictures";
import { BackCamera } from "./BackCamera";
import { moveInto } from "./files";
import { permissionFrom } from "./permission";

export const camera: Camera = {
  ...permissionFrom(
    CameraAccess.getCameraPermissionsAsync,
    CameraAccess.requestCameraPermissionsAsync,
  ),
  View: BackCamera,
};

export const gallery: Gallery = {
  pick: async (limit) => {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: "images",
      allowsMultipleSelection: limit > 1,
      selectionLimit: limit,
    });
    // Pickers before Android 13 ignore the limit.
    return (assets ?? []).slice(0, limit).map(({ uri }) => uri);
  },
};

// The manipulator turns a picture upright as it loads it, and writes no EXIF.
const redraw = async (
  uri: string,
  { longEdge, quality }: ShrinkOptions,
): Promise<ImageResult> => {
  const context = ImageManipulator.manipulate(uri);
  // A bitmap takes tens of megabytes that the garbage collector can't see.
  const held: { release(): void }[] = [context];
  try {
    const upright = await context.renderAsync();
    held.push(upright);
    const small = await context
      .resize(fitWithin(upright, longEdge))
      .renderAsync();
    held.push(small);
    return await small.saveAsync({
      format: SaveFormat.JPEG,
      compress: quality,
    });
  } finally {
    held.forEach((bitmap) => bitmap.release());
  }
};

export const images: Images = {
  shrink: async (source, toPath, options) => {
    const { uri, width, height } = await redraw(source, options);
    moveInto(new File(uri), toPath);
    return { width, height };
  },
  shrinkToBase64: async (source, options) => {
    const { uri, width, height } = await redraw(source, options);
    const jpeg = new File(uri);
    const base64 = await jpeg.base64();
    jpeg.delete();
    return { width, height, base64 };
  },
};

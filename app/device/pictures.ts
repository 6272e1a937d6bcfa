import type { ComponentType, Ref } from "react";
import type { NeedsPermission } from "./common";

export interface CameraHandle {
  /** The address of a temporary file. Pass it to `images.shrink` to keep it. */
  takePhoto(): Promise<string>;
}

/** Fills its parent with the back camera's picture. The screen draws its own shutter. */
export interface CameraViewProps {
  /** `takePhoto` works from then on. */
  onReady?: () => void;
  onFailure?: () => void;
  /** Turns on QR scanning. Called again and again while a code is in view. */
  onQrCode?: (text: string) => void;
  ref?: Ref<CameraHandle>;
}

export interface Camera extends NeedsPermission {
  View: ComponentType<CameraViewProps>;
}

/** The system's photo picker, which needs no permission. */
export interface Gallery {
  /** Addresses of up to `limit` temporary files; none when cancelled. */
  pick(limit: number): Promise<string[]>;
}

export interface ShrinkOptions {
  /** In pixels. A smaller picture is not enlarged. */
  longEdge: number;
  /** JPEG quality from 0 to 1. */
  quality: number;
}

export interface PictureSize {
  width: number;
  height: number;
}

/** Each gives an upright JPEG with no EXIF. `uri` is from the camera, the gallery or `files.uri`. */
export interface Images {
  shrink(
    uri: string,
    toPath: string,
    options: ShrinkOptions,
  ): Promise<PictureSize>;
  shrinkToBase64(
    uri: string,
    options: ShrinkOptions,
  ): Promise<PictureSize & { base64: string }>;
}

export const fitWithin = (
  { width, height }: PictureSize,
  longEdge: number,
): PictureSize => {
  const scale = Math.min(1, longEdge / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
};

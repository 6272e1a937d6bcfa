import { LIMITS } from "@fencerow/core/api/limits";
import { RequestError } from "../failures";
import type { FarmScope } from "../farmScope";
import { newId } from "../ids";
import { createFileCache } from "./fileCache";

const MAX_BYTES = 400_000_000;
const UPLOAD_SIZE = { longEdge: LIMITS.photoLongEdgePx, quality: 0.8 };
const LOST = {
  code: "deleted",
  message: "This photo is no longer on the phone.",
};

export interface Photos {
  /** Shrinks a picture from the camera or gallery into the app's own folder, and gives its key. */
  stage(uri: string): Promise<string>;
  /** For a staged photo that was taken off a form. One that a saved observation lists is left alone. */
  discard(key: string): Promise<void>;
  /** Staged, cached or else downloaded. Null when it can't be had. */
  uri(key: string): Promise<string | null>;
  /** Whether `uri` would need no download. */
  has(key: string): Promise<boolean>;
  /** As `uri`, but it throws a `RequestError` when the download fails. */
  obtain(key: string): Promise<string | null>;
}

export interface StagedPhotos {
  isStaged(key: string): Promise<boolean>;
  upload(key: string): Promise<void>;
  /** Removes staged files that nothing refers to. Call it while no screen is open. */
  sweep(isInDraft: (key: string) => boolean): Promise<void>;
  sweepUploaded(): Promise<void>;
}

export const createPhotos = (
  scope: FarmScope,
  isQueued: (key: string) => boolean,
): Photos & StagedPhotos => {
  const { files, images } = scope.device;
  const folder = scope.places.photoFolder;
  const cache = createFileCache(scope, "photos", MAX_BYTES);
  const stagedPath = (key: string) => `${folder}/${key}.jpg`;
  const uploadedKeys = new Set<string>();

  const obtain: Photos["obtain"] = async (key) =>
    files.uri(
      (await files.exists(stagedPath(key)))
        ? stagedPath(key)
        : (await cache.obtain(`${key}.jpg`, `/media/${key}`)).path,
    );

  const discard = async (key: string): Promise<void> => {
    if (!isQueued(key)) await files.remove(stagedPath(key));
  };

  return {
    stage: async (uri) => {
      const key = newId();
      await images.shrink(uri, stagedPath(key), UPLOAD_SIZE);
      return key;
    },
    discard,
    uri: (key) => obtain(key).catch(() => null),
    has: async (key) =>
      (await cache.find(`${key}.jpg`)) !== null ||
      files.exists(stagedPath(key)),
    obtain,

    isStaged: async (key) =>
      !uploadedKeys.has(key) && files.exists(stagedPath(key)),

    // The staged file stays until the next sweep, because a screen or a report may hold its address.
    upload: async (key) => {
      const path = stagedPath(key);
      if (!(await files.exists(path))) throw new RequestError("refused", LOST);
      const body = new FormData();
      body.append("key", key);
      body.append("file", await files.uploadPart(path, "image/jpeg"));
      await scope.api.call({ method: "POST", path: "/media", body });
      await cache.write(`${key}.jpg`, await files.readBytes(path));
      uploadedKeys.add(key);
    },

    sweepUploaded: async () => {
      for (const key of uploadedKeys) await discard(key);
    },

    sweep: async (isInDraft) => {
      for (const { path } of await files.list(folder)) {
        const key = path.slice(folder.length + 1, -".jpg".length);
        if (!isInDraft(key)) await discard(key);
      }
    },
  };
};

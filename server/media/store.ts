import { randomUUID } from "node:crypto";
import { mkdir, readFile, rename, rm, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";

/** Keys are UUIDs. */
export interface MediaStore {
  put(key: string, bytes: Uint8Array): Promise<void>;
  get(key: string): Promise<Buffer>;
  remove(key: string): Promise<void>;
}

export const folderMediaStore = (folder: string): MediaStore => {
  const pathOf = (key: string) => join(folder, key.slice(0, 2), `${key}.jpg`);
  return {
    // Written aside and renamed, so a crash never leaves half a photo under its key.
    put: async (key, bytes) => {
      const path = pathOf(key);
      const partPath = `${path}.${randomUUID()}.part`;
      await mkdir(dirname(path), { recursive: true });
      await writeFile(partPath, bytes, { flush: true });
      await rename(partPath, path);
    },
    get: (key) => readFile(pathOf(key)),
    remove: (key) => rm(pathOf(key), { force: true }),
  };
};

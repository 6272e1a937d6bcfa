import type { FarmScope } from "../farmScope";
import { fileNameOf } from "../ids";
import { createFileCache } from "./fileCache";

const MAX_BYTES = 300_000_000;

/** For paths whose bytes never change. A download that fails throws a `RequestError`. */
export interface Grids {
  read(serverPath: string): Promise<Uint8Array>;
  readBase64(serverPath: string): Promise<string>;
  /** For a grid that a newer version has replaced. */
  forget(serverPath: string): Promise<void>;
  has(serverPath: string): Promise<boolean>;
  /** Gives the size in bytes. */
  prefetch(serverPath: string): Promise<number>;
}

export const createGrids = (scope: FarmScope): Grids => {
  const cache = createFileCache(scope, "grids", MAX_BYTES);
  const obtain = (path: string) => cache.obtain(fileNameOf(path), path);
  return {
    read: async (path) =>
      scope.device.files.readBytes((await obtain(path)).path),
    readBase64: async (path) =>
      scope.device.files.readBase64((await obtain(path)).path),
    forget: (path) => cache.remove(fileNameOf(path)),
    has: async (path) => (await cache.find(fileNameOf(path))) !== null,
    prefetch: async (path) => (await obtain(path)).size,
  };
};

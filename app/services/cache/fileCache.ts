import type { FarmScope } from "../farmScope";
import { shareRuns } from "../pacing";

interface KeptFile {
  path: string;
  size: number;
}

/** A folder that stays under a size by removing the files that were used longest ago. */
export interface FileCache {
  /** The file's path if it is kept. Finding it counts as using it. */
  find(name: string): Promise<string | null>;
  write(name: string, content: Uint8Array | string): Promise<string>;
  remove(name: string): Promise<void>;
  /** Downloads the file if it isn't kept. */
  obtain(name: string, serverPath: string): Promise<KeptFile>;
}

export const createFileCache = (
  { device: { files }, api, places, closed }: FarmScope,
  folderName: string,
  maxBytes: number,
): FileCache => {
  const folder = `${places.cacheFolder}/${folderName}`;
  const shared = shareRuns<KeptFile>();
  let index: Promise<Map<string, number>> | undefined;

  /** Sizes by path, in order of last use. */
  const readIndex = () =>
    (index ??= files
      .list(folder)
      .then((found) => found.sort((a, b) => a.modifiedAt - b.modifiedAt))
      .then((found) => new Map(found.map(({ path, size }) => [path, size]))));

  const find: FileCache["find"] = async (name) => {
    const sizes = await readIndex();
    const path = `${folder}/${name}`;
    const size = sizes.get(path);
    if (size === undefined) return null;
    sizes.delete(path);
    sizes.set(path, size);
    return path;
  };

  const write: FileCache["write"] = async (name, content) => {
    const sizes = await readIndex();
    const path = `${folder}/${name}`;
    let total = content.length - (sizes.get(path) ?? 0);
    for (const size of sizes.values()) total += size;
    for (const [oldest, size] of sizes) {
      if (total <= maxBytes) break;
      if (oldest === path) continue;
      sizes.delete(oldest);
      total -= size;
      await files.remove(oldest);
    }
    await files.write(path, content);
    // Sign-out may have cleared the folder meanwhile.
    if (closed.aborted) await files.remove(path);
    sizes.delete(path);
    sizes.set(path, content.length);
    return path;
  };

  return {
    find,
    write,
    remove: async (name) => {
      const path = `${folder}/${name}`;
      if ((await readIndex()).delete(path)) await files.remove(path);
    },
    obtain: (name, serverPath) =>
      shared(name, async () => {
        const path =
          (await find(name)) ??
          (await write(name, await api.bytes(serverPath)));
        return { path, size: (await readIndex()).get(path) ?? 0 };
      }),
  };
};

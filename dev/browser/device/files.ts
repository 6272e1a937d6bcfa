import type { Files } from "@fencerow/app/device/files";
import {
  createStore,
  delMany,
  get,
  getMany,
  promisifyRequest,
  set,
} from "idb-keyval";
import { PHONE_NAME } from "../phoneName";

interface Entry {
  blob: Blob;
  modifiedAt: number;
}

const store = createStore(`${PHONE_NAME}/files`, "entries");
const addresses = new Map<string, string>();

const read = async (path: string): Promise<Blob> => {
  const entry = await get<Entry>(path, store);
  if (!entry) throw new Error(`There is no file at ${path}.`);
  return entry.blob;
};

export const writeBlob = async (path: string, blob: Blob): Promise<void> => {
  await set(path, { blob, modifiedAt: Date.now() } satisfies Entry, store);
  addresses.delete(path);
};

export const blobToBase64 = (blob: Blob): Promise<string> =>
  new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).replace(/^[^,]*,/, ""));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });

const pathsUnder = (folder: string): Promise<string[]> => {
  const prefix = folder.replace(/\/?$/, "/");
  const range = IDBKeyRange.bound(prefix, `${prefix}\uffff`);
  return store("readonly", (entries) =>
    promisifyRequest(entries.getAllKeys(range)),
  ) as Promise<string[]>;
};

export const files: Files = {
  exists: async (path) => (await get(path, store)) !== undefined,
  readBytes: async (path) =>
    new Uint8Array(await (await read(path)).arrayBuffer()),
  readText: async (path) => (await read(path)).text(),
  readBase64: async (path) => blobToBase64(await read(path)),
  write: (path, content) => writeBlob(path, new Blob([content as BlobPart])),
  remove: async (path) => delMany([path, ...(await pathsUnder(path))], store),
  list: async (folder) => {
    const paths = await pathsUnder(folder);
    const entries = await getMany<Entry | undefined>(paths, store);
    return paths.flatMap((path, index) => {
      const entry = entries[index];
      return entry
        ? [{ path, size: entry.blob.size, modifiedAt: entry.modifiedAt }]
        : [];
    });
  },
  uri: async (path) => {
    const entry = await get<Entry>(path, store);
    if (!entry) return null;
    const address = addresses.get(path) ?? URL.createObjectURL(entry.blob);
    addresses.set(path, address);
    return address;
  },
  uploadPart: async (path, type) =>
    new File([await read(path)], path.replace(/.*\//, ""), { type }),
};

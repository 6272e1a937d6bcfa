import type { Files } from "@fencerow/app/device/files";
import type { KeyValueStorage, Secrets } from "@fencerow/app/device/storage";
import { MB } from "@fencerow/core/api/limits";

const ANDROID_VALUE_BYTES = 2 * MB;

/** What outlives the app on a phone, with Android's limits on key-value storage. */
export const createPhoneDisk = (capacityBytes = 6 * MB) => {
  const values = new Map<string, string>();
  const secretValues = new Map<string, string>();
  const fileBytes = new Map<string, { bytes: Buffer; modifiedAt: number }>();
  const sizes = new Map<string, number>();
  let folder = "file:///first-build/";
  let bytesWritten = 0;
  let fileWrites = 0;

  const usedBytes = () =>
    [...sizes.values()].reduce((sum, size) => sum + size, 0);

  const read = (key: string) => {
    if ((sizes.get(key) ?? 0) > ANDROID_VALUE_BYTES) {
      throw new Error("Row too big to fit into CursorWindow");
    }
    return values.get(key) ?? null;
  };

  const storage: KeyValueStorage = {
    get: async (key) => read(key),
    getMany: async (keys) => keys.map(read),
    keys: async () => [...values.keys()].sort(),
    set: async (key, value) => {
      const size = Buffer.byteLength(key + value);
      if (usedBytes() - (sizes.get(key) ?? 0) + size > capacityBytes) {
        throw new Error("database or disk is full");
      }
      values.set(key, value);
      sizes.set(key, size);
      bytesWritten += size;
    },
    remove: async (keys) => {
      for (const key of keys) {
        values.delete(key);
        sizes.delete(key);
      }
    },
  };

  const secrets: Secrets = {
    get: async (key) => secretValues.get(key) ?? null,
    set: async (key, value) => void secretValues.set(key, value),
    remove: async (key) => void secretValues.delete(key),
  };

  const bytesAt = (path: string) => {
    const file = fileBytes.get(path);
    if (!file) throw new Error(`No such file: ${path}`);
    return file.bytes;
  };
  const under = (path: string) =>
    [...fileBytes].filter(([each]) => `${each}/`.startsWith(`${path}/`));

  const files: Files = {
    exists: async (path) => fileBytes.has(path),
    readBytes: async (path) => bytesAt(path),
    readText: async (path) => bytesAt(path).toString(),
    readBase64: async (path) => bytesAt(path).toString("base64"),
    write: async (path, content) => {
      fileBytes.set(path, {
        bytes: Buffer.from(content),
        modifiedAt: ++fileWrites,
      });
    },
    remove: async (path) =>
      under(path).forEach(([each]) => fileBytes.delete(each)),
    list: async (path) =>
      under(path).map(([each, { bytes, modifiedAt }]) => ({
        path: each,
        size: bytes.length,
        modifiedAt,
      })),
    uri: async (path) => (fileBytes.has(path) ? folder + path : null),
    uploadPart: async (path, type) =>
      new Blob([new Uint8Array(bytesAt(path))], { type }),
  };

  return {
    storage,
    secrets,
    files,
    values,
    filePaths: () => [...fileBytes.keys()],
    freeBytes: () => capacityBytes - usedBytes(),
    bytesWritten: () => bytesWritten,
    /** As iOS does between builds. */
    moveDocumentsFolder: () => {
      folder = "file:///second-build/";
    },
  };
};

export type PhoneDisk = ReturnType<typeof createPhoneDisk>;

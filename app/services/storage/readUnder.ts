import type { KeyValueStorage } from "../../device/storage";

/** Every JSON value under the prefix, each with the rest of its key. */
export const readUnder = async <Value>(
  storage: KeyValueStorage,
  allKeys: readonly string[],
  prefix: string,
): Promise<[name: string, value: Value][]> => {
  const keys = allKeys.filter((key) => key.startsWith(prefix));
  const texts = await storage.getMany(keys);
  return keys.flatMap((key, index) => {
    const text = texts[index];
    return text ? [[key.slice(prefix.length), JSON.parse(text) as Value]] : [];
  });
};

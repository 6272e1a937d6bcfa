import type { KeyValueStorage, Secrets } from "@fencerow/app/device/storage";
import { createStore, delMany, get, getMany, keys, set } from "idb-keyval";
import { PHONE_NAME } from "../phoneName";
import { secretKey } from "../switchValues";

const store = createStore(`${PHONE_NAME}/storage`, "values");

export const storage: KeyValueStorage = {
  get: async (key) => (await get<string>(key, store)) ?? null,
  getMany: async (wanted) =>
    (await getMany<string>([...wanted], store)).map((value) => value ?? null),
  set: (key, value) => set(key, value, store),
  remove: (unwanted) => delMany([...unwanted], store),
  keys: () => keys<string>(store),
};

export const secrets: Secrets = {
  get: async (key) => localStorage.getItem(secretKey(PHONE_NAME, key)),
  set: async (key, value) =>
    localStorage.setItem(secretKey(PHONE_NAME, key), value),
  remove: async (key) => localStorage.removeItem(secretKey(PHONE_NAME, key)),
};

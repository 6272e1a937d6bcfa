import { valuesKept } from "../../store/keptSlice";
import type { FarmScope } from "../farmScope";
import { readUnder } from "./readUnder";
import type { WorkStorage } from "./workStorage";

/** Small JSON values that outlive the app: preferences and drafts in progress. */
export interface Kept {
  get<Value>(name: string): Value | undefined;
  /** `undefined` removes the value. */
  set(name: string, value: unknown): Promise<void>;
}

export const restoreKept = async (
  scope: FarmScope,
  allKeys: readonly string[],
): Promise<void> => {
  const found = await readUnder(
    scope.device.storage,
    allKeys,
    scope.places.keptPrefix,
  );
  scope.dispatch(valuesKept(Object.fromEntries(found)));
};

export const createKept = (scope: FarmScope, storage: WorkStorage): Kept => ({
  get: <Value>(name: string) =>
    scope.getState().kept[name] as Value | undefined,

  set: (name, value) => {
    const key = scope.places.keptPrefix + name;
    if (value === undefined) {
      scope.dispatch(valuesKept({ [name]: undefined }));
      return storage.remove([key]);
    }
    // The store freezes what it is given, and a form goes on changing its values.
    const copy: unknown = JSON.parse(JSON.stringify(value));
    scope.dispatch(valuesKept({ [name]: copy }));
    return storage.set(key, copy);
  },
});

import { useCallback, useMemo } from "react";
import { usePhoneState } from "./usePhoneState";
import { useServices } from "./useServices";

const draftName = (name: string): string => `draft/${name}`;

interface Draft<Value> {
  /** As it was when the screen opened. */
  draft: Value | undefined;
  keep(value: Value): Promise<void>;
  clear(): Promise<void>;
}

/** Work in progress that survives the app being killed. Keeping it redraws nothing. */
export const useDraft = <Value>(name: string): Draft<Value> => {
  const { kept } = useServices();
  return useMemo(
    () => ({
      draft: kept.get<Value>(draftName(name)),
      keep: (value) => kept.set(draftName(name), value),
      clear: () => kept.set(draftName(name), undefined),
    }),
    [kept, name],
  );
};

export const usePreference = <Value>(
  name: string,
  fallback: Value,
): [Value, (value: Value) => void] => {
  const { kept } = useServices();
  const value = usePhoneState((state) => state.kept[name] as Value | undefined);
  const set = useCallback(
    (next: Value) => void kept.set(name, next),
    [kept, name],
  );
  return [value === undefined ? fallback : value, set];
};

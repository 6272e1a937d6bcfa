import type { Unsubscribe } from "@fencerow/app/device/common";
import { useSyncExternalStore } from "react";
import { DEFAULT_SWITCHES, SWITCHES_KEY, type Switches } from "./switchValues";

const listeners = new Set<() => void>();
const announce = (): void => listeners.forEach((listener) => listener());

// The panel and the phone are separate documents, which meet in localStorage.
window.addEventListener("storage", announce);

export const readSwitches = (): Switches => ({
  ...DEFAULT_SWITCHES,
  ...JSON.parse(localStorage.getItem(SWITCHES_KEY) ?? "{}"),
});

export const setSwitches = (change: Partial<Switches>): void => {
  localStorage.setItem(
    SWITCHES_KEY,
    JSON.stringify({ ...readSwitches(), ...change }),
  );
  announce();
};

const subscribe = (listener: () => void): Unsubscribe => {
  listeners.add(listener);
  return () => listeners.delete(listener);
};

const snapshot = (name: keyof Switches): string =>
  JSON.stringify(readSwitches()[name]);

export const onSwitch = <Name extends keyof Switches>(
  name: Name,
  listener: (value: Switches[Name]) => void,
): Unsubscribe => {
  let last = snapshot(name);
  return subscribe(() => {
    if (snapshot(name) === last) return;
    last = snapshot(name);
    listener(readSwitches()[name]);
  });
};

export const useSwitch = <Name extends keyof Switches>(
  name: Name,
): Switches[Name] =>
  JSON.parse(useSyncExternalStore(subscribe, () => snapshot(name)));

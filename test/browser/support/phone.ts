import { readFile } from "node:fs/promises";
import { expect, type FileChooser, type Page } from "@playwright/test";
import {
  type Permission,
  type Switches,
  SWITCHES_KEY,
} from "../../../dev/browser/switchValues";
import type { Relay } from "../../../dev/server/relay";

export interface Position {
  lat: number;
  lon: number;
  accuracyM?: number;
}

export const withAccuracy = (position: Position | null) =>
  position && { accuracyM: 4, ...position };

/** What a person can do to a phone beside touching its screen. */
export const phoneControls = (page: Page, relay: Relay) => {
  const set = (change: Partial<Switches>) =>
    page.evaluate(
      ([key, change]) => {
        localStorage.setItem(
          key,
          JSON.stringify({
            ...JSON.parse(localStorage.getItem(key)!),
            ...change,
          }),
        );
        dispatchEvent(new StorageEvent("storage"));
      },
      [SWITCHES_KEY, change] as const,
    );

  const setSignal = async (signal: boolean) => {
    await set({ signal });
    await expect.poll(relay.hasSignal).toBe(signal);
  };

  const notifications = (): Promise<Switches["tray"]> =>
    page.evaluate(
      (key) => JSON.parse(localStorage.getItem(key)!).tray,
      SWITCHES_KEY,
    );

  return {
    page,
    goOffline: () => setSignal(false),
    goOnline: () => setSignal(true),
    /** With `false` the phone still believes that it has signal, but the server never answers. */
    setServerReachable: relay.setSignal,
    /** Kills the app and opens it again. Storage, files and the switches stay. */
    restart: async () => void (await page.reload()),
    /** Everything not named is allowed. */
    deny: (...denied: Permission[]) => set({ denied }),
    setPosition: (position: Position | null) =>
      set({ position: withAccuracy(position) }),
    setScaleLine: (scaleLine: string | null) => set({ scaleLine }),
    showQrCode: (qrCode: string | null) => set({ qrCode }),

    /** Shown and not yet tapped. */
    notifications,
    tapNotification: async () => {
      await expect.poll(notifications).not.toEqual([]);
      await set({ tapped: (await notifications()).at(-1)!.id });
    },

    /** What `action` hands to the share sheet. Shared text comes as `message.txt`. */
    catchShare: async (action: () => Promise<unknown>) => {
      const [download] = await Promise.all([
        page.waitForEvent("download", { timeout: 100_000 }),
        action(),
      ]);
      const path = await download.path();
      const bytes = await readFile(path);
      return {
        name: download.suggestedFilename(),
        path,
        bytes,
        text: bytes.toString(),
      };
    },

    /** Answers the gallery or document picker that `action` opens. */
    pickFiles: async (
      files: Parameters<FileChooser["setFiles"]>[0],
      action: () => Promise<unknown>,
    ) => {
      const [chooser] = await Promise.all([
        page.waitForEvent("filechooser"),
        action(),
      ]);
      await chooser.setFiles(files);
    },
  };
};

export type Phone = ReturnType<typeof phoneControls>;

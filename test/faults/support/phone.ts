import { setMaxListeners } from "node:events";
import type { Device } from "@fencerow/app/device/device";
import { createClient, type Client } from "@fencerow/app/services/client";
import type { SyncFollower } from "@fencerow/app/services/followers/follower";
import { selectChanges } from "@fencerow/app/store/outboxSlice";
import { selectList } from "@fencerow/app/store/records";
import type { RecordKind } from "@fencerow/core/records/kinds";
import type { TestServer } from "@fencerow/server/test/server";
import { fieldValues, photoBytes } from "@fencerow/server/test/values";
import { onTestFinished } from "vitest";
import { startFaultyLink } from "./faultyLink";
import { createPhoneDisk, type PhoneDisk } from "./phoneDisk";

// A sync has eleven requests listening to one abort signal, and Node warns from ten.
setMaxListeners(30);

export const KILLED = "killed";

interface PhoneOptions {
  disk?: PhoneDisk;
  clockErrorMs?: number;
  followers?: SyncFollower[];
  /** Reaches the server with no faulty link between, as a live socket must. */
  direct?: boolean;
}

/** The app's real client with no screens, on a phone that can lose its signal or be killed at any step. */
export const startPhone = async (
  server: TestServer,
  {
    disk = createPhoneDisk(),
    clockErrorMs = 0,
    followers = [],
    direct,
  }: PhoneOptions = {},
) => {
  const link = await startFaultyLink(server);
  const signalListeners = new Set<(connected: boolean) => void>();
  let client: Client;
  let device: Device;
  let connected = true;
  let stepsToLive = Infinity;
  let death: Promise<typeof KILLED>;
  let kill = () => {};
  let alive = false;

  const launch = async () => {
    kill();
    const { run } = link;
    alive = true;
    stepsToLive = Infinity;
    death = new Promise((resolve) => {
      kill = () => {
        alive = false;
        link.run += 1;
        signalListeners.clear();
        resolve(KILLED);
      };
    });

    // The app can die before or after each thing that it asks of the phone, and then hears nothing more.
    const step = async () => {
      if (run === link.run && --stepsToLive <= 0) kill();
      if (run !== link.run) await new Promise(() => {});
    };
    const mortal = (service: object) =>
      Object.fromEntries(
        Object.entries(service).map(([name, act]) => [
          name,
          async (...args: unknown[]) => {
            await step();
            const result = await act(...args);
            await step();
            return result;
          },
        ]),
      );

    device = {
      storage: mortal(disk.storage),
      secrets: mortal(disk.secrets),
      files: mortal(disk.files),
      images: mortal({
        shrink: async (colour: string, path: string) =>
          disk.files.write(path, await photoBytes(colour)),
      }),
      network: {
        isConnected: async () => connected,
        onChange: (listener: (connected: boolean) => void) => {
          signalListeners.add(listener);
          return () => signalListeners.delete(listener);
        },
      },
      foreground: { isActive: () => true, onChange: () => () => {} },
    } as unknown as Device;

    client = createClient({
      device,
      followers,
      apiUrl: direct ? server.url : link.url(),
      phoneTime: () => server.clock.now().getTime() + clockErrorMs,
    });
    await client.open();
  };

  const farm = () => {
    const open = client.farm();
    if (!open) throw new Error("The phone is not in a farm.");
    return open;
  };
  const state = () => client.store.getState();

  onTestFinished(() => {
    kill();
    link.close();
  });
  await launch();

  return {
    disk,
    link,
    farm,
    state,
    client: () => client,
    device: () => device,
    stage: () => state().account.stage,
    /** As from a form that stays open. */
    writes: () => farm().outbox.writesFor(() => true),
    records: <Kind extends RecordKind>(kind: Kind) =>
      selectList[kind].all(state()),
    unsent: () => selectChanges(state()).filter((change) => !change.sent),
    takePhoto: (colour = "green") => farm().services.photos.stage(colour),

    signIn: async (email: string) => {
      await client.requestCode(email);
      await client.signIn(email, server.codeFor(email) ?? "");
      await client.refreshProfile();
    },
    sync: async () => {
      const { sync } = farm();
      await sync.syncNow();
      await sync.finish();
    },
    setSignal: (value: boolean) => {
      connected = value;
      for (const listener of signalListeners) listener(value);
    },

    restart: launch,
    isAlive: () => alive,
    killAfterSteps: (steps: number) => {
      stepsToLive = steps;
    },
    unlessKilled: <Result>(work: Promise<Result>) =>
      Promise.race([work, death]),
  };
};

export type Phone = Awaited<ReturnType<typeof startPhone>>;

/** Signed in and synced. */
export const phoneOf = async (
  server: TestServer,
  { email }: { email: string },
  options?: PhoneOptions,
) => {
  const phone = await startPhone(server, options);
  await phone.signIn(email);
  await phone.sync();
  return phone;
};

/** A new farm with one field, and its manager's phone. */
export const farmWithPhone = async (
  server: TestServer,
  options?: PhoneOptions,
) => {
  const manager = await server.newManager();
  const field = await manager.create("fields", fieldValues());
  return { manager, field, phone: await phoneOf(server, manager, options) };
};

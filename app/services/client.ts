import type { Profile } from "@fencerow/core/api/account";
import type { newFarmSchema } from "@fencerow/core/records/farm";
import type { joinFarmSchema } from "@fencerow/core/records/member";
import { z } from "zod";
import type { Device } from "../device/device";
import { accountChanged, type AccountStage } from "../store/accountSlice";
import { serverReached, signalChanged } from "../store/connectionSlice";
import { createPhoneStore, type PhoneStore } from "../store/phoneStore";
import { connectApi } from "./api";
import { clearCaches } from "./cache/clearCaches";
import { createServerClock } from "./clock";
import type { SyncFollower } from "./followers/follower";
import type { OpenFarm } from "./openFarm";
import { createSession, type Session } from "./session";
import { PROFILE_KEY, TOKEN_KEY } from "./storage/keys";
import { upgradeStore } from "./storage/storeVersion";

/** Everything of the app but its screens. Calls that need the server throw a `RequestError`. */
export interface Client {
  store: PhoneStore;
  /** Reads what the phone holds, with no request. Calling it again does nothing, unless it failed. */
  open(): Promise<void>;
  farm(): OpenFarm | null;
  requestCode(email: string): Promise<void>;
  signIn(email: string, code: string): Promise<void>;
  refreshProfile(): Promise<void>;
  createFarm(values: z.infer<typeof newFarmSchema>): Promise<void>;
  joinFarm(values: z.infer<typeof joinFarmSchema>): Promise<void>;
  signOut(): Promise<void>;
}

interface ClientOptions {
  device: Device;
  apiUrl: string;
  followers: readonly SyncFollower[];
  phoneTime(): number;
}

export const createClient = ({
  device,
  apiUrl,
  followers,
  phoneTime,
}: ClientOptions): Client => {
  const store = createPhoneStore();
  const clock = createServerClock(device.storage, phoneTime);
  const apiFor = connectApi({
    apiUrl,
    clock,
    hasSignal: () => store.getState().connection.hasSignal,
    onReach: (reached) => store.dispatch(serverReached(reached)),
  });
  let session: Session | null = null;
  let opening: Promise<void> | null = null;

  const show = (stage: AccountStage): void =>
    void store.dispatch(accountChanged({ stage, profile: null }));

  const startSession = (token: string, profile: Profile | null) => {
    const parts = { device, store, apiUrl, followers, now: clock.now, apiFor };
    session = createSession(parts, token);
    return session.resume(profile);
  };

  const restore = async (): Promise<void> => {
    show("opening");
    if ((await upgradeStore(device)) === "too_new")
      return show("store_too_new");
    const [token, profile, connected] = await Promise.all([
      device.secrets.get(TOKEN_KEY),
      device.storage.get(PROFILE_KEY),
      device.network.isConnected(),
      clock.restore(),
    ]);
    store.dispatch(signalChanged(connected));
    if (token !== null) {
      return startSession(
        token,
        JSON.parse(profile ?? "null") as Profile | null,
      );
    }
    if (profile !== null) await clearCaches(device);
    show("signed_out");
  };

  const enterFarm = async (path: string, body: unknown): Promise<void> => {
    try {
      await session?.api.call({ method: "POST", path, body });
    } finally {
      // After a lost reply the farm exists, and a second try is refused for it.
      await session?.refreshProfile();
    }
  };

  device.network.onChange((connected) =>
    store.dispatch(signalChanged(connected)),
  );

  return {
    store,
    farm: () => session?.farm() ?? null,

    open: () => {
      if (store.getState().account.stage === "unreadable_store") opening = null;
      return (opening ??= restore().catch(() => show("unreadable_store")));
    },

    requestCode: async (email) => {
      await apiFor().call({
        method: "POST",
        path: "/auth/code",
        body: { email },
      });
    },

    signIn: async (email, code) => {
      const { token } = await apiFor().call(
        { method: "POST", path: "/auth/sign-in", body: { email, code } },
        z.object({ token: z.string() }),
      );
      await device.secrets.set(TOKEN_KEY, token);
      await startSession(token, null);
    },

    refreshProfile: async () => session?.refreshProfile(),
    createFarm: (values) => enterFarm("/farms", values),
    joinFarm: (values) => enterFarm("/farms/join", values),

    signOut: async () => {
      // With no signal the token is forgotten all the same, and lapses on the server by itself.
      session?.api
        .call({ method: "POST", path: "/auth/sign-out" })
        .catch(() => {});
      await session?.end("signed_out");
    },
  };
};

import { profileSchema, type Profile } from "@fencerow/core/api/account";
import type { Member } from "@fencerow/core/records/member";
import isEqual from "fast-deep-equal";
import type { Device } from "../device/device";
import {
  accountChanged,
  farmClosed,
  type AccountStage,
} from "../store/accountSlice";
import type { PhoneState, PhoneStore } from "../store/phoneStore";
import type { Api, Caller } from "./api";
import { clearCaches } from "./cache/clearCaches";
import type { SyncFollower } from "./followers/follower";
import { openFarm, type OpenFarm } from "./openFarm";
import { coalesce, takeTurns } from "./pacing";
import { placesOf, PROFILE_KEY, TOKEN_KEY } from "./storage/keys";

export interface SessionParts {
  device: Device;
  store: PhoneStore;
  apiUrl: string;
  followers: readonly SyncFollower[];
  now(): number;
  apiFor(caller?: Caller): Api;
}

/** The life of one token: it keeps open whichever farm and role the profile names. */
export interface Session {
  api: Api;
  farm(): OpenFarm | null;
  /** Opens from a stored profile, with no request. */
  resume(profile: Profile | null): Promise<void>;
  refreshProfile(): Promise<void>;
  /** Forgets the token and the caches. Unsent work stays, for the same user to come back to. */
  end(stage: "signed_out" | "access_ended"): Promise<void>;
}

const sameAccess = (a?: Member | null, b?: Member | null): boolean =>
  a?.id === b?.id && a?.role === b?.role;

export const createSession = (
  { device, store, apiUrl, followers, now, apiFor }: SessionParts,
  token: string,
): Session => {
  const inTurn = takeTurns();
  const onSignedOut = () => void end("access_ended");
  const api = apiFor({ token, onSignedOut });
  let farm: OpenFarm | null = null;
  let closer = new AbortController();
  let ended = false;

  const show = (stage: AccountStage, profile: Profile | null): void =>
    void store.dispatch(accountChanged({ stage, profile }));

  const enter = async (profile: Profile | null): Promise<void> => {
    if (!profile?.member)
      return show(profile ? "no_farm" : "no_profile", profile);
    show("opening", profile);
    closer = new AbortController();
    const { signal } = closer;
    let lastState: PhoneState | undefined;
    signal.addEventListener("abort", () => (lastState = store.getState()));
    farm = await openFarm(
      {
        device,
        now,
        closed: signal,
        api: apiFor({ token, signal, onSignedOut }),
        places: placesOf(profile.member),
        getState: () => lastState ?? store.getState(),
        dispatch: (action) => void (signal.aborted || store.dispatch(action)),
      },
      { apiUrl, token, followers, refreshProfile },
    ).catch(() => null);
    show(farm ? "in_farm" : "unreadable_store", profile);
  };

  const leave = async (): Promise<void> => {
    closer.abort();
    show("opening", null);
    store.dispatch(farmClosed());
    await farm?.windDown();
    farm = null;
    await clearCaches(device);
  };

  const adopt = async (profile: Profile): Promise<void> => {
    const known = store.getState().account.profile;
    if (ended || isEqual(profile, known)) return;
    if (farm && sameAccess(profile.member, known?.member)) {
      await farm.storage.set(PROFILE_KEY, profile);
      return show("in_farm", profile);
    }
    if (farm) await leave();
    await device.storage.set(PROFILE_KEY, JSON.stringify(profile));
    if (known?.member && !profile.member) show("removed", profile);
    else await enter(profile);
  };

  const refreshProfile = coalesce(async () => {
    const profile = await api.call(
      { method: "GET", path: "/me" },
      profileSchema,
    );
    await inTurn(() => adopt(profile));
  });

  const end: Session["end"] = (stage) =>
    inTurn(async () => {
      if (ended) return;
      ended = true;
      await device.secrets.remove(TOKEN_KEY);
      await leave();
      show(stage, null);
    });

  return {
    api,
    farm: () => farm,
    resume: (profile) => inTurn(() => enter(profile)),
    refreshProfile,
    end,
  };
};

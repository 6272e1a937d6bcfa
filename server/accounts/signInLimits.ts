import { addDays } from "date-fns";
import type { Context } from "../context";
import { limitAttempts } from "./attempts";
import { sha256 } from "./secrets";

const KNOWN_FOR_DAYS = 365;

type Step = (email: string, network: string) => Promise<void>;

/** `asking` and `guessing` refuse a caller who is past a limit. */
export const signInLimits = ({
  db,
  pool,
  clock,
}: Context): Record<"asking" | "notMailed" | "guessing" | "signedIn", Step> => {
  const resends = limitAttempts(pool, "resends");
  const resendsDaily = limitAttempts(pool, "resendsDaily");
  const guessesDaily = limitAttempts(pool, "guessesDaily");
  const codesPerEmailDaily = limitAttempts(pool, "codesPerEmailDaily");
  const codesPerNetwork = limitAttempts(pool, "codesPerNetwork");
  const signInsPerNetwork = limitAttempts(pool, "signInsPerNetwork");

  const keyOf = (email: string, network: string) =>
    sha256(`${email} ${network}`);
  const isKnown = (key: string) =>
    db
      .selectFrom("knownNetworks")
      .select("key")
      .where("key", "=", key)
      .executeTakeFirst();

  const forgiveCode: Step = async (email, network) => {
    const key = keyOf(email, network);
    await resends.forgive(key);
    await resendsDaily.forgive(key);
    if (!(await isKnown(key))) await codesPerEmailDaily.forgive(email);
  };

  return {
    // The shared limit comes last, so a request that its own network is refused takes nothing from it.
    asking: async (email, network) => {
      const key = keyOf(email, network);
      await codesPerNetwork.count(network);
      await resends.count(key);
      await resendsDaily.count(key);
      if (!(await isKnown(key))) await codesPerEmailDaily.count(email);
    },
    notMailed: forgiveCode,
    guessing: async (email, network) => {
      await signInsPerNetwork.count(network);
      await guessesDaily.count(keyOf(email, network));
    },
    signedIn: async (email, network) => {
      const key = keyOf(email, network);
      await signInsPerNetwork.forgive(network);
      await codesPerNetwork.forgive(network);
      await guessesDaily.forgive(key);
      await forgiveCode(email, network);
      const expiresAt = addDays(clock.now(), KNOWN_FOR_DAYS).toISOString();
      await db
        .insertInto("knownNetworks")
        .values({ key, expiresAt })
        .onConflict((conflict) =>
          conflict.column("key").doUpdateSet({ expiresAt }),
        )
        .execute();
    },
  };
};

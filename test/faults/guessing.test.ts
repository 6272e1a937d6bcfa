import { ATTEMPT_LIMITS, SIGN_IN_CODE } from "@fencerow/core/api/limits";
import { newEmail } from "@fencerow/server/test/accounts";
import { afterAll, expect, test } from "vitest";
import { newDeployment } from "./support/deployment";
import { statusCounts } from "./support/statusCounts";

const deployment = await newDeployment();
afterAll(deployment.close);
const servers = await Promise.all([deployment.start(), deployment.start()]);
const [first] = servers;

const onBoth = (count, call) =>
  statusCounts(count, (index) => call(servers[index % 2], index));

/** How a proxy on the same machine names the client. The addresses are only labels. */
const from = (network) => ({ "x-forwarded-for": `192.0.2.${network}` });

const wrongCode = (email, index) =>
  String((Number(first.codeFor(email)) + 1 + index) % 1e6).padStart(6, "0");

test("of 40 guesses at once on two processes five are judged, and the code is spent", async () => {
  const email = newEmail();
  await first.stranger.ok("POST", "/auth/code", { email });
  const code = first.codeFor(email);

  await onBoth(40, ({ stranger }, index) =>
    stranger.post("/auth/sign-in", { email, code: wrongCode(email, index) }),
  );
  expect(
    await deployment.query("select tries from sign_in_codes where email = $1", [
      email,
    ]),
  ).toEqual([{ tries: SIGN_IN_CODE.tries }]);
  expect(
    (await first.stranger.post("/auth/sign-in", { email, code })).status,
  ).toBe(401);
});

const ask = (email, headers, { stranger } = first) =>
  stranger.post("/auth/code", { email }, headers);
const signIn = async (email, headers) => {
  const asked = await ask(email, headers);
  const code = first.codeFor(email);
  const answered = await first.stranger.post(
    "/auth/sign-in",
    { email, code },
    headers,
  );
  return [asked.status, answered.status];
};

test("a stranger who asks and guesses all day uses up nothing of the owner's", async () => {
  const email = newEmail();
  const { resends, resendsDaily, guessesDaily } = ATTEMPT_LIMITS;
  const roaming = (host) => ({ "x-forwarded-for": `2001:db8::${host + 1}` });
  for (let round = 0; round < 3; round++) {
    const counts = await onBoth(20, (server, index) =>
      ask(email, roaming(index), server),
    );
    expect(counts[200] ?? 0).toBe(
      round < resendsDaily.tries / resends.tries ? resends.tries : 0,
    );
    await deployment.query("update attempts set expire = expire - $1", [
      resends.minutes * 60_000,
    ]);
  }
  expect(
    await onBoth(guessesDaily.tries + 5, ({ stranger }, index) =>
      stranger.post(
        "/auth/sign-in",
        { email, code: wrongCode(email, index) },
        roaming(index),
      ),
    ),
  ).toEqual({ 401: guessesDaily.tries, 429: 5 });
  expect(await signIn(email, from(10))).toEqual([200, 200]);
});

test("codes for one address are limited from however many networks, but not where it has signed in", async () => {
  const email = newEmail();
  await signIn(email, from(10));
  const { tries } = ATTEMPT_LIMITS.codesPerEmailDaily;
  const counts = await onBoth(tries + 5, (server, index) =>
    ask(email, from(100 + index), server),
  );
  expect(counts).toEqual({ 200: tries, 429: 5 });
  expect(deployment.mailbox.filter(({ to }) => to === email)).toHaveLength(
    1 + tries,
  );
  expect(await signIn(email, from(10))).toEqual([200, 200]);
});

test("a network that asks for codes to many addresses is cut off, and others are not", async () => {
  const email = newEmail();
  await onBoth(ATTEMPT_LIMITS.codesPerNetwork.tries - 1, (server) =>
    ask(email, from(3), server),
  );
  const statuses = [];
  for (const network of [3, 3, 4])
    statuses.push((await ask(newEmail(), from(network))).status);
  expect(statuses).toEqual([200, 429, 200]);
});

test("a network that guesses at many addresses is cut off, and others are not", async () => {
  const { tries } = ATTEMPT_LIMITS.signInsPerNetwork;
  const guess = ({ stranger }, network) =>
    stranger.post(
      "/auth/sign-in",
      { email: newEmail(), code: "000000" },
      from(network),
    );
  expect(await onBoth(tries + 5, (server) => guess(server, 1))).toEqual({
    401: tries,
    429: 5,
  });
  expect((await guess(first, 2)).status).toBe(401);
});

test("right codes use up nothing, so a crew behind one address is never cut off", async () => {
  const used = async () =>
    (await deployment.query("select sum(points) from attempts"))[0].sum;
  const manager = await first.newManager();
  const before = await used();
  for (let i = 0; i <= ATTEMPT_LIMITS.resends.tries; i++) {
    await first.signUp(manager.email);
    await first.join(manager, "operator");
  }
  expect(await used()).toBe(before);
});

test("guessing join codes is cut off, even for the right one", async () => {
  const { farm } = await first.newManager();
  const guesser = await first.signUp();
  const { tries } = ATTEMPT_LIMITS.joinsPerUser;
  const join = (server, joinCode) =>
    server
      .as(guesser)
      .post("/farms/join", { joinCode, role: "scout", displayName: "Scout" });
  expect(await onBoth(30, (server) => join(server, "000000"))).toEqual({
    404: tries,
    429: 30 - tries,
  });
  expect((await join(first, farm.joinCode)).status).toBe(429);
});

test("guessing join codes from one network is cut off, under however many accounts", async () => {
  const { joinsPerUser, joinsPerNetwork } = ATTEMPT_LIMITS;
  const guessAll = async (network) => {
    const guesser = await first.signUp();
    return onBoth(joinsPerUser.tries, (server) =>
      server
        .as(guesser)
        .post(
          "/farms/join",
          { joinCode: "000000", role: "scout", displayName: "Scout" },
          from(network),
        ),
    );
  };
  for (let made = 0; made < joinsPerNetwork.tries; made += joinsPerUser.tries)
    await guessAll(5);
  expect(await guessAll(5)).toEqual({ 429: joinsPerUser.tries });
  expect(await guessAll(6)).toEqual({ 404: joinsPerUser.tries });
});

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

test("of 40 guesses at once on two processes five are judged, and the code is spent", async () => {
  const email = newEmail();
  await first.stranger.ok("POST", "/auth/code", { email });
  const code = first.codeFor(email);
  const guess = (index) =>
    String((Number(code) + 1 + index) % 1e6).padStart(6, "0");

  await onBoth(40, ({ stranger }, index) =>
    stranger.post("/auth/sign-in", { email, code: guess(index) }),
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

test("fresh codes for one address are limited, from however many networks", async () => {
  const email = newEmail();
  const { tries } = ATTEMPT_LIMITS.codesPerEmail;
  const counts = await onBoth(20, ({ stranger }, index) =>
    stranger.post("/auth/code", { email }, from(100 + index)),
  );
  expect(counts).toEqual({ 200: tries, 429: 20 - tries });
  expect(deployment.mailbox.filter(({ to }) => to === email)).toHaveLength(
    tries,
  );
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
  for (let i = 0; i <= ATTEMPT_LIMITS.codesPerEmail.tries; i++) {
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

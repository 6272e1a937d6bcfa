import { DAY_MS } from "@fencerow/core/units/dates";
import { afterAll, afterEach, expect, test, vi } from "vitest";
import { newEmail } from "../test/accounts";
import { startTestServer } from "../test/server";

const server = await startTestServer({}, { logLevel: "silent" });
afterAll(server.close);
afterEach(server.clock.reset);
const { stranger } = server;

const askForCode = async (email = newEmail()) => {
  await stranger.ok("POST", "/auth/code", { email });
  return { email, code: server.codeFor(email) };
};
const signIn = async (values) =>
  (await stranger.post("/auth/sign-in", values)).status;
const wrong = ({ email, code }) => ({
  email,
  code: code === "000000" ? "000001" : "000000",
});

test("a new user has no farm, and an address in any case is the same account", async () => {
  const user = await server.signUp("grower@example.test");
  const profile = await user.ok("GET", "/me");
  expect(profile).toMatchObject({
    user: { email: user.email },
    member: null,
    farm: null,
  });
  expect((await user.get("/fields")).body.code).toBe("no_farm");

  await stranger.ok("POST", "/auth/code", { email: " Grower@Example.TEST " });
  const { token } = await stranger.ok("POST", "/auth/sign-in", {
    email: "GROWER@example.test",
    code: server.codeFor(user.email),
  });
  expect(
    (await stranger.get("/me", { authorization: `Bearer ${token}` })).body,
  ).toEqual(profile);
});

test("asking for a code answers alike for a known and an unknown address", async () => {
  const { email } = await server.signUp();
  const known = await stranger.post("/auth/code", { email });
  const unknown = await stranger.post("/auth/code", { email: newEmail() });
  expect([known.status, known.body]).toEqual([unknown.status, unknown.body]);
});

test("a code works once, even when it is sent twice at the same moment", async () => {
  const values = await askForCode();
  expect((await Promise.all([signIn(values), signIn(values)])).sort()).toEqual([
    200, 401,
  ]);
});

test("a code is good for ten minutes", async () => {
  const [early, late] = [await askForCode(), await askForCode()];
  server.clock.advance(9 * 60_000);
  expect(await signIn(early)).toBe(200);
  server.clock.advance(60_000);
  expect(await signIn(late)).toBe(401);
});

test.each([
  [4, 200],
  [5, 401],
])("after %i wrong tries the right code gets a %i", async (tries, status) => {
  const values = await askForCode();
  for (let i = 0; i < tries; i++) expect(await signIn(wrong(values))).toBe(401);
  expect(await signIn(values)).toBe(status);
});

test("a token lasts 90 days from its last use", async () => {
  const user = await server.signUp();
  const statusAfter = async (days) => {
    server.clock.advance(days * DAY_MS);
    await server.runScheduled("forgetExpiredSignIns");
    return (await user.get("/me")).status;
  };
  expect([
    await statusAfter(89),
    await statusAfter(89),
    await statusAfter(91),
  ]).toEqual([200, 200, 401]);
});

test("signing out ends that phone's token and no other", async () => {
  const phone = await server.signUp();
  const tablet = await server.signUp(phone.email);
  await phone.ok("POST", "/auth/sign-out");
  expect([
    (await phone.get("/me")).status,
    (await tablet.get("/me")).status,
  ]).toEqual([401, 200]);
});

test("a mail server that is down is said so, and uses up no resends", async () => {
  const email = newEmail();
  const send = vi
    .spyOn(server.context.mail, "send")
    .mockRejectedValue(new Error("Connection refused"));
  for (let i = 0; i < 6; i++) {
    expect((await stranger.post("/auth/code", { email })).body.code).toBe(
      "mail_failed",
    );
  }
  send.mockRestore();
  expect(await signIn(await askForCode(email))).toBe(200);
});

test.each([
  "",
  "grower",
  "a@example.test\r\nBcc: b@example.test",
  "a@example.test, b@example.test",
])("%j is not taken for an address", async (email) => {
  expect(
    (await stranger.post("/auth/code", { email })).body.fields,
  ).toHaveProperty("email");
});

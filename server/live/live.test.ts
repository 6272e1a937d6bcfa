import { ACCESS_ENDED_CODE } from "@fencerow/core/api/live";
import { afterAll, expect, test } from "vitest";
import { openLive, sendLive } from "../test/live";
import {
  jobValues,
  newMachine,
  sampleValues,
  startJob,
} from "../test/machines";
import { startTestServer } from "../test/server";
import { binValues, fieldValues } from "../test/values";

const server = await startTestServer();
afterAll(server.close);

const soon = (read) => expect.poll(read, { timeout: 30_000 });
const speedsOf = (live) =>
  live.ofType("sample").map(({ sample }) => sample.speedKph);
const ago = (seconds) => new Date(Date.now() - seconds * 1000).toISOString();

const newFarm = async () => {
  const team = await server.newTeam();
  const field = await team.manager.create("fields", fieldValues());
  const own = await newMachine(server.url, team.manager);
  const other = await newMachine(server.url, team.manager);
  const job = await team.manager.create(
    "jobs",
    jobValues(field.id, {
      machineId: own.id,
      operatorId: team.operator.member.id,
    }),
  );
  return { ...team, field, own, other, job };
};

test("a sample reaches those who may see its machine and asked for it", async () => {
  const { manager, operator, scout, own, other } = await newFarm();
  const neighbour = await server.newManager();
  const links = await Promise.all([
    ...[manager, operator, scout, neighbour].map(({ token }) =>
      openLive(server.url, token),
    ),
    openLive(server.url, manager.token, { machineId: own.id }),
  ]);
  await other.send([sampleValues({ speedKph: 1 })]);
  await own.send([sampleValues({ speedKph: 2 })]);
  await soon(() => links.map(speedsOf)).toEqual([[1, 2], [2], [], [], [2]]);
});

test("old, repeated and overtaken samples are not live, and subscribing gives the newest", async () => {
  const { manager, own } = await newFarm();
  const live = await openLive(server.url, manager.token);
  const fresh = sampleValues({ speedKph: 2, ts: ago(5) });
  for (const sample of [
    sampleValues({ speedKph: 1, ts: ago(90) }),
    fresh,
    fresh,
    sampleValues({ speedKph: 3, ts: ago(10) }),
    sampleValues({ speedKph: 4 }),
  ]) {
    await own.send([sample]);
  }
  await soon(() => speedsOf(live)).toEqual([2, 4]);
  expect((await openLive(server.url, manager.token)).events[0]).toEqual({
    type: "subscribed",
    samples: [live.ofType("sample")[1].sample],
  });
});

test("samples flow again for a farm whose last subscriber had left", async () => {
  const { manager, own } = await newFarm();
  for (const speedKph of [1, 2, 3]) {
    const live = await openLive(server.url, manager.token);
    await own.send([sampleValues({ speedKph, ts: ago(5 - speedKph) })]);
    await soon(() => speedsOf(live)).toEqual([speedKph]);
    live.socket.close();
    await live.closed;
  }
});

test("of a batch, only the newest sample is live", async () => {
  const { manager, own } = await newFarm();
  const live = await openLive(server.url, manager.token);
  await own.send(
    [2, 3, 1].map((speedKph) =>
      sampleValues({ speedKph, ts: ago(5 - speedKph) }),
    ),
  );
  await own.send([sampleValues({ speedKph: 4 })]);
  await soon(() => speedsOf(live)).toEqual([3, 4]);
});

test("a subscription outside the member's sight, or one that can't be read, is refused", async () => {
  const { manager, operator, scout, other } = await newFarm();
  const answer = async ({ token }, machineId) =>
    (await openLive(server.url, token, { machineId })).events[0];
  expect([
    await answer(operator, other.id),
    await answer(scout, other.id),
    await answer(await server.newManager(), other.id),
    await answer(manager, 7),
  ]).toMatchObject(
    ["not_found", "forbidden", "not_found", "invalid"].map((code) => ({
      type: "refused",
      code,
    })),
  );
});

test("an operator's gauge follows their jobs, without the yield of someone else's", async () => {
  const { manager, operator, field, own, other, job } = await newFarm();
  const live = await openLive(server.url, operator.token);
  const cut = (machine, speedKph) =>
    machine.send([
      sampleValues({
        speedKph,
        activity: "harvesting",
        appliedRate: 11,
        rateUnit: "t/ha",
      }),
    ]);
  const heard = () =>
    live
      .ofType("sample")
      .map(({ sample }) => [sample.speedKph, sample.appliedRate]);

  await cut(own, 1);
  await soon(heard).toEqual([[1, 11]]);
  await startJob(manager, jobValues(field.id, { machineId: own.id }));
  await cut(own, 2);
  await soon(heard).toHaveLength(2);
  expect(
    (await operator.ok("GET", `/machines/${own.id}`)).lastSample.appliedRate,
  ).toBeNull();
  await manager.ok("PATCH", `/jobs/${job.id}`, { machineId: other.id });
  await cut(own, 3);
  await cut(other, 4);
  await soon(heard).toEqual([
    [1, 11],
    [2, null],
    [4, 11],
  ]);
});

test("members hear only of lists that their role may pull", async () => {
  const { manager, scout } = await server.newTeam();
  const links = [
    await openLive(server.url, manager.token),
    await openLive(server.url, scout.token),
  ];
  await manager.create("bins", binValues());
  await manager.create("fields", fieldValues());
  await soon(() =>
    links.map((live) =>
      live
        .ofType("changed")
        .flatMap(({ kinds }) => kinds)
        .sort(),
    ),
  ).toEqual([
    ["bins", "fields", "seasons"],
    ["fields", "seasons"],
  ]);
});

test("removal, a new role and signing out each end the socket", async () => {
  const { manager, operator, scout } = await server.newTeam();
  const links = await Promise.all(
    [operator, scout, manager].map(({ token }) => openLive(server.url, token)),
  );
  await manager.ok("DELETE", `/members/${operator.member.id}`);
  await manager.ok("PATCH", `/members/${scout.member.id}`, {
    role: "operator",
  });
  await manager.ok("POST", "/auth/sign-out");
  for (const { closed } of links) expect(await closed).toBe(ACCESS_ENDED_CODE);
});

test("a subscriber that stops reading is cut off, and others go on", async () => {
  const { manager, own } = await newFarm();
  const { clients } = server.api.websocketServer;
  const healthy = await openLive(server.url, manager.token);
  const stalled = await openLive(server.url, manager.token);
  const stalledOnServer = [...clients].at(-1);
  stalled.socket.pause();

  let sent = 0;
  while (clients.has(stalledOnServer) && sent < 100_000) {
    await sendLive(server, manager.farm.id, own.id, 450);
    sent += 450;
    await soon(() => healthy.ofType("sample").length).toBe(sent);
  }
  expect(clients.has(stalledOnServer)).toBe(false);
  stalled.socket.terminate();
});

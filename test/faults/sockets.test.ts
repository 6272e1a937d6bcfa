import { LIMITS } from "@fencerow/core/api/limits";
import { ACCESS_ENDED_CODE } from "@fencerow/core/api/live";
import { publish } from "@fencerow/server/events/events";
import { openLive, sendLive } from "@fencerow/server/test/live";
import { newMachine, sampleValues } from "@fencerow/server/test/machines";
import { loadValues } from "@fencerow/server/test/values";
import { expect, test } from "vitest";
import { eventually } from "./support/eventually";
import { startStockedServer } from "./support/stockedServer";

const { server, home } = await startStockedServer();
const { manager, operator, scout, machine } = home;
const users = {
  manager,
  operator,
  scout,
  "another operator": await server.join(manager, "operator"),
  "another farm's manager": await server.newManager(),
};

const open = ({ token }, subscription?) =>
  openLive(server.url, token, subscription);

test("a stranger, a device key, a user with no farm and a removed member can't open the socket", async () => {
  await expect(open({ token: "" })).rejects.toThrow("401");
  await expect(open({ token: machine.deviceKey })).rejects.toThrow("401");
  await expect(open(await server.signUp())).rejects.toThrow("403");
  const removed = await server.join(manager, "scout");
  await manager.ok("DELETE", `/members/${removed.member.id}`);
  await expect(open(removed)).rejects.toThrow("403");
});

test.each([
  ["manager", "subscribed"],
  ["operator", "subscribed"],
  ["scout", "refused"],
  ["another operator", "refused"],
  ["another farm's manager", "refused"],
])("asking for one machine, the %s is %s", async (who, type) => {
  const { events } = await open(users[who], { machineId: machine.id });
  expect(events[0].type).toBe(type);
});

test.each([
  ["manager", { samples: true, alerts: true, loads: true }],
  ["operator", { samples: true, alerts: false, loads: false }],
  ["scout", { samples: false, alerts: true, loads: false }],
  ["another operator", { samples: false, alerts: false, loads: false }],
  ["another farm's manager", { samples: false, alerts: false, loads: false }],
])("asking for the whole farm, the %s hears %j", async (who, expected) => {
  const user = users[who];
  const [live, witness] = [
    await open(user, { farmId: manager.farm.id }),
    await open(manager),
  ];
  await machine.device.ok("POST", "/telemetry", sampleValues());
  await eventually(() => expect(witness.ofType("sample")).toHaveLength(1));
  await manager.create("loads", loadValues(home.field.id, 100));
  await publish(server.db, {
    type: "alert",
    farmId: manager.farm.id,
    alertId: home.alert.id,
  });
  await eventually(() => expect(witness.ofType("alert")).toHaveLength(1));

  // Its answer comes after everything that was sent before.
  live.socket.send(JSON.stringify({ type: "subscribe" }));
  await eventually(() => expect(live.ofType("subscribed")).toHaveLength(2));
  const heard = JSON.stringify(live.events);
  expect({
    samples: heard.includes(machine.id),
    alerts: heard.includes(home.alert.id),
    loads: heard.includes("loads"),
  }).toEqual(expected);
});

test.each([
  ["removal", ({ member }) => manager.ok("DELETE", `/members/${member.id}`)],
  [
    "a new role",
    ({ member }) =>
      manager.ok("PATCH", `/members/${member.id}`, { role: "operator" }),
  ],
  ["signing out", (user) => user.ok("POST", "/auth/sign-out")],
])("%s closes an open socket", async (_name, end) => {
  const user = await server.join(manager, "scout");
  const live = await open(user);
  await end(user);
  expect(await live.closed).toBe(ACCESS_ENDED_CODE);
});

test("a message past the limit closes the socket", async () => {
  const live = await open(scout);
  live.socket.send("x".repeat(LIMITS.socketMessageBytes + 1));
  expect(await live.closed).toBe(1009);
});

test("a subscriber that stops reading is dropped before a megabyte waits for it", async () => {
  const owner = await server.newManager();
  const { id: machineId } = await newMachine(server.url, owner);
  const live = await open(owner);
  const serverSide = [...server.api.websocketServer.clients].at(-1);
  live.socket.pause();

  let mostWaiting = 0;
  for (
    let round = 0;
    round < 1000 && serverSide.readyState === serverSide.OPEN;
    round++
  ) {
    await sendLive(server, owner.farm.id, machineId, 500);
    mostWaiting = Math.max(mostWaiting, serverSide.bufferedAmount);
  }
  expect(serverSide.readyState).not.toBe(serverSide.OPEN);
  expect(mostWaiting).toBeLessThan(2 ** 20);
  live.socket.terminate();
});

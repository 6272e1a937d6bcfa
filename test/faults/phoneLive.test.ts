import { randomUUID } from "node:crypto";
import { newMachine, sampleValues } from "@fencerow/server/test/machines";
import { startTestServer } from "@fencerow/server/test/server";
import { binValues, loadValues } from "@fencerow/server/test/values";
import { afterAll, expect, onTestFinished, test, vi } from "vitest";
import { WebSocket } from "ws";
import { farmWithPhone, phoneOf, type Phone } from "./support/phone";

const server = await startTestServer();
afterAll(server.close);

/** Unlike a phone's socket, Node's throws an error that nobody listens for. */
class PhoneSocket extends WebSocket {
  constructor(...args: ConstructorParameters<typeof WebSocket>) {
    super(...args);
    this.on("error", () => {});
  }
}
vi.stubGlobal("WebSocket", PhoneSocket);

const eventually = <Value>(read: () => Value) =>
  expect.poll(read, { timeout: 120_000 });

const showScreen = (phone: Phone) => onTestFinished(phone.farm().stayCurrent());

const goLive = async (phone: Phone) => {
  showScreen(phone);
  await eventually(() => phone.state().live.connected).toBe(true);
  await phone.sync();
};

test("samples and teammates' changes arrive unasked, and a sample touches no list", async () => {
  const { manager, field, phone } = await farmWithPhone(server, {
    direct: true,
  });
  const machine = await newMachine(server.url, manager);
  await goLive(phone);
  const { copy } = phone.state();

  await machine.send([sampleValues({ speedKph: 9 })]);
  await eventually(
    () => phone.state().live.samplesByMachine[machine.id]?.speedKph,
  ).toBe(9);
  expect(phone.state().copy).toBe(copy);

  await manager.create("loads", loadValues(field.id, 9000));
  await eventually(() => phone.records("loads")).toHaveLength(1);
});

test("a cut link comes back by itself and catches up", async () => {
  const { manager, field, phone } = await farmWithPhone(server, {
    direct: true,
  });
  const machine = await newMachine(server.url, manager);
  await goLive(phone);
  const linkStates = new Set<boolean>();
  phone
    .client()
    .store.subscribe(() => linkStates.add(phone.state().live.connected));

  for (const socket of server.api.websocketServer.clients) socket.terminate();
  await machine.send([sampleValues({ speedKph: 11 })]);
  await manager.create("loads", loadValues(field.id, 9000));

  await eventually(
    () => phone.state().live.samplesByMachine[machine.id]?.speedKph,
  ).toBe(11);
  await eventually(() => phone.records("loads")).toHaveLength(1);
  expect(linkStates).toContain(false);
});

test("a removed member's phone leaves the farm unasked", async () => {
  const { manager, scout } = await server.newTeam();
  const phone = await phoneOf(server, scout, { direct: true });
  await goLive(phone);
  await manager.ok("DELETE", `/members/${scout.member.id}`);
  await eventually(phone.stage).toBe("removed");
});

test("where sockets are blocked, failed work is tried again and lists stay fresh", async () => {
  const { manager, field, phone } = await farmWithPhone(server);
  let failures = 3;
  phone.link.plan = (method, path) => {
    if (path === "/live") return "proxy 502";
    return method === "POST" && failures-- > 0 ? 500 : null;
  };
  showScreen(phone);
  await phone.writes().save("loads", randomUUID(), loadValues(field.id, 9000));
  await eventually(() => manager.list("loads")).toHaveLength(1);

  await manager.create("bins", binValues());
  await eventually(() => phone.records("bins")).toHaveLength(1);
});

test("a follower runs after a full sync and when its lists change, and not otherwise", async () => {
  const run = vi.fn(async () => {});
  const { manager, field, phone } = await farmWithPhone(server, {
    followers: [{ kinds: ["bins"], run }],
  });
  const pull = async () => {
    await phone.farm().sync.pull(["bins", "loads"]);
    await phone.farm().sync.finish();
  };
  await manager.create("loads", loadValues(field.id, 9000));
  await pull();
  expect(run).toHaveBeenCalledTimes(1);

  await manager.create("bins", binValues());
  await pull();
  expect(run).toHaveBeenCalledTimes(2);
});

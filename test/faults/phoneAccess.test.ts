import { randomUUID } from "node:crypto";
import { timelineSchema } from "@fencerow/core/api/timeline";
import { newEmail } from "@fencerow/server/test/accounts";
import { startTestServer } from "@fencerow/server/test/server";
import {
  fieldValues,
  loadValues,
  observationValues,
} from "@fencerow/server/test/values";
import { afterAll, expect, test, vi } from "vitest";
import {
  farmWithPhone,
  phoneOf,
  startPhone,
  type Phone,
} from "./support/phone";

const server = await startTestServer();
afterAll(server.close);

const reaches = (phone: Phone, stage: string) =>
  vi.waitFor(() => expect(phone.stage()).toBe(stage), 30_000);

const storedText = (phone: Phone) => [...phone.disk.values.values()].join();

const withTwoLoadsAndA401 = async () => {
  const farm = await farmWithPhone(server);
  const { field, phone } = farm;
  phone.setSignal(false);
  await phone.writes().save("loads", randomUUID(), loadValues(field.id, 1000));
  await phone.writes().save("loads", randomUUID(), loadValues(field.id, 2000));
  phone.link.plan = () => 401;
  phone.setSignal(true);
  await phone.sync();
  await reaches(phone, "access_ended");
  phone.link.plan = () => null;
  return farm;
};

/** A second manager's phone, holding a load and a cached reply. */
const withPartnersPhone = async () => {
  const manager = await server.newManager();
  const partner = await server.join(manager, "scout");
  const memberPath = `/members/${partner.member.id}`;
  await manager.ok("PATCH", memberPath, { role: "manager" });
  const field = await manager.create("fields", fieldValues());
  await manager.create(
    "loads",
    loadValues(field.id, 9000, { ticket: "T-4471" }),
  );

  const phone = await phoneOf(server, partner);
  await phone
    .farm()
    .services.replies.get(`/fields/${field.id}/timeline`, timelineSchema);
  expect(storedText(phone)).toContain("T-4471");
  expect(phone.disk.filePaths()).toHaveLength(1);
  return { manager, memberPath, field, phone };
};

test("with no server the app opens signed in, from what it kept", async () => {
  const { field, phone } = await farmWithPhone(server);
  phone.link.plan = () => "lost request";
  await phone.restart();
  await phone.sync();

  expect(phone.records("fields")).toMatchObject([{ name: field.name }]);
  expect(phone.farm().services.isOffline()).toBe(true);
});

test("after a 401, signing in again sends both waiting items", async () => {
  const { manager, phone } = await withTwoLoadsAndA401();
  await phone.signIn(manager.email);
  await phone.sync();
  expect(await manager.list("loads")).toHaveLength(2);
});

test("after a 401, someone else on the same farm neither sees nor sends them", async () => {
  const { manager, phone } = await withTwoLoadsAndA401();
  const partner = await server.join(manager, "scout");
  await manager.ok("PATCH", `/members/${partner.member.id}`, {
    role: "manager",
  });
  await phone.signIn(partner.email);
  expect(phone.unsent()).toEqual([]);
  await phone.sync();
  expect(phone.records("loads")).toEqual([]);
  expect(await manager.list("loads")).toEqual([]);

  await phone.client().signOut();
  await phone.signIn(manager.email);
  expect(phone.unsent()).toHaveLength(2);
});

test("signing out clears the caches and ends the token", async () => {
  const { field, phone } = await withPartnersPhone();
  const photoKeys = [await phone.takePhoto()];
  await phone
    .writes()
    .save(
      "observations",
      randomUUID(),
      observationValues(field.id, { photoKeys }),
    );
  await phone.sync();
  const authorization = `Bearer ${await phone.disk.secrets.get("fencerow.token")}`;
  await phone.client().signOut();

  expect(storedText(phone)).not.toContain(field.name);
  expect(phone.disk.filePaths()).toEqual([]);
  await vi.waitFor(async () => {
    expect((await server.stranger.get("/me", { authorization })).status).toBe(
      401,
    );
  }, 30_000);
});

test("a new role clears what the old one could see", async () => {
  const { manager, memberPath, phone } = await withPartnersPhone();
  await manager.ok("PATCH", memberPath, { role: "scout" });
  await phone.client().refreshProfile();
  await phone.sync();

  expect(phone.records("fields")).toHaveLength(1);
  expect(phone.records("loads")).toEqual([]);
  expect(storedText(phone)).not.toContain("T-4471");
  expect(storedText(phone)).not.toContain(manager.farm.joinCode);
  expect(phone.disk.filePaths()).toEqual([]);
});

test("removal clears the caches, and unsent work goes out on joining again", async () => {
  const { manager, memberPath, field, phone } = await withPartnersPhone();
  phone.setSignal(false);
  await phone
    .writes()
    .save("observations", randomUUID(), observationValues(field.id));
  await manager.ok("DELETE", memberPath);
  phone.setSignal(true);
  await phone.sync();
  await reaches(phone, "removed");
  expect(storedText(phone)).not.toContain(field.name);
  expect(phone.disk.filePaths()).toEqual([]);

  const { joinCode } = await manager.ok("GET", "/farm");
  await phone
    .client()
    .joinFarm({ joinCode, role: "scout", displayName: "Scout" });
  await phone.farm().outbox.retry(phone.unsent()[0]!);
  expect(await manager.list("observations")).toHaveLength(1);
});

test("creating a farm works though the reply is lost", async () => {
  const phone = await startPhone(server);
  await phone.signIn(newEmail());
  phone.link.plan = (_, path) => (path === "/farms" ? "lost reply" : null);
  const values = {
    name: "Birch Creek",
    units: "metric",
    timeZone: "UTC",
    displayName: "Farm manager",
  } as const;
  await expect(phone.client().createFarm(values)).rejects.toThrow();
  expect(phone.farm().services.membership().farm.name).toBe("Birch Creek");
});

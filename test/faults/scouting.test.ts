import { randomUUID } from "node:crypto";
import { notifyOfAlerts } from "@fencerow/app/services/followers/notifyOfAlerts";
import { keepRecentPhotos } from "@fencerow/app/services/followers/keepRecentPhotos";
import { phonePictures } from "@fencerow/app/screens/scouting/share/phonePictures";
import { alertOf } from "@fencerow/core/test/scouting";
import { startTestServer } from "@fencerow/server/test/server";
import { observationValues, photoBytes } from "@fencerow/server/test/values";
import { afterAll, expect, onTestFinished, test, vi } from "vitest";
import { farmWithPhone } from "./support/phone";

const server = await startTestServer();
afterAll(server.close);

test("a sync keeps the team's recent photos, even behind one that is not uploaded yet and one that fails", async () => {
  const { manager, field, phone } = await farmWithPhone(server, {
    followers: [keepRecentPhotos],
  });
  const keys = Array.from({ length: 4 }, () => randomUUID());
  const [waiting, failing, recent, old] = keys;
  phone.link.plan = (_, path) => (path.endsWith(failing) ? 500 : null);
  for (const key of [recent, old]) {
    await manager.upload("/media", await photoBytes(), "photo.jpg", { key });
  }
  for (const values of [
    { photoKeys: [waiting, failing, recent] },
    { photoKeys: [old], createdAt: "2020-06-01T12:00:00Z" },
  ]) {
    await manager.create("observations", observationValues(field.id, values));
  }
  await phone.sync();
  const { photos } = phone.farm().services;
  expect(await Promise.all(keys.map(photos.has))).toEqual([
    false,
    false,
    true,
    false,
  ]);
});

test("a report waits for one hanging download, then goes on with what the phone holds", async () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const uri = vi.fn(async (key) =>
    key === "kept" ? "file:///kept" : new Promise(() => {}),
  );
  const source = phonePictures({
    isOffline: () => false,
    photos: { uri, has: async (key) => key === "kept" },
  });

  const first = source.photoUri("first");
  await vi.advanceTimersByTimeAsync(20_000);
  expect(await first).toBeNull();
  expect(await source.photoUri("second")).toBeNull();
  expect(await source.photoUri("kept")).toBe("file:///kept");
  expect(uri.mock.calls).toEqual([["first"], ["kept"]]);
});

test("in the background an alert never prompts, waits for permission, and is told once across restarts", async () => {
  const { field, phone } = await farmWithPhone(server);
  const notifications = {
    isAllowed: async () => false,
    askPermission: vi.fn(),
    show: vi.fn(),
  };
  const run = () =>
    notifyOfAlerts.run(
      {
        ...phone.farm().services,
        records: () => [alertOf({ fieldId: field.id, status: "open" })],
      },
      {
        notifications,
        foreground: { isActive: () => false },
        region: { locale: "en" },
      },
    );

  await run();
  expect(notifications.show).not.toHaveBeenCalled();
  notifications.isAllowed = async () => true;
  await run();
  await phone.restart();
  await run();
  expect(notifications.show).toHaveBeenCalledOnce();
  expect(notifications.askPermission).not.toHaveBeenCalled();
});

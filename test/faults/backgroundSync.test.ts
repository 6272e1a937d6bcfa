import { randomUUID } from "node:crypto";
import { syncInBackground } from "@fencerow/app/backgroundSync";
import type { Device } from "@fencerow/app/device/device";
import { startTestServer } from "@fencerow/server/test/server";
import { observationValues } from "@fencerow/server/test/values";
import { afterAll, expect, test, vi } from "vitest";
import { openAlert } from "./support/openAlert";
import { farmWithPhone } from "./support/phone";

const server = await startTestServer();
afterAll(server.close);

test("started with no screen, the app sends waiting work and tells of a new alert once", async () => {
  const { manager, field, phone } = await farmWithPhone(server);
  const photoKeys = [await phone.takePhoto()];
  phone.setSignal(false);
  await phone
    .writes()
    .save(
      "observations",
      randomUUID(),
      observationValues(field.id, { photoKeys }),
    );
  await phone.restart();
  phone.setSignal(true);
  await openAlert(server, field);

  const show = vi.fn();
  const coldStart = () =>
    ({
      ...phone.device(),
      foreground: { isActive: () => false },
      region: { locale: "en-US" },
      notifications: { isAllowed: async () => true, show },
    }) as unknown as Device;
  await syncInBackground(coldStart(), server.url);
  expect(await manager.list("observations")).toMatchObject([{ photoKeys }]);
  expect((await manager.get(`/media/${photoKeys[0]}`)).status).toBe(200);

  await syncInBackground(coldStart(), server.url);
  expect(show).toHaveBeenCalledOnce();
});

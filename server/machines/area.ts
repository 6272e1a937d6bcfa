import { deviceKeySchema } from "@fencerow/core/api/telemetry";
import { newSecret, sha256 } from "../accounts/secrets";
import type { Area } from "../area";
import { notFound } from "../http/refusals";
import { idParams } from "../http/schemas";
import { serveRecords } from "../records/writeRoutes";
import { machines } from "./machines";

export const machinesArea: Area = {
  routes: (api) => {
    serveRecords(api, machines);

    // Not through `runWrite`, which would keep the reply, and so the key, for a repeated request.
    api.post(
      "/machines/:id/device-key",
      {
        config: { permission: "machines.edit" },
        schema: {
          summary:
            "Make a key for the machine's device, ending any earlier one",
          params: idParams,
          response: { 200: deviceKeySchema },
        },
      },
      async ({ member, params }) => {
        const deviceKey = newSecret();
        await api.context.db
          .updateTable("machines")
          .set({ deviceKeyHash: sha256(deviceKey) })
          .where("id", "=", params.id)
          .where("farmId", "=", member.farmId)
          .where("deletedAt", "is", null)
          .returning("id")
          .executeTakeFirstOrThrow(() => notFound("machine"));
        return { deviceKey };
      },
    );
  },
};

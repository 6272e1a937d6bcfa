import { farmSchema, farmSettingsSchema } from "@fencerow/core/records/farm";
import { publish } from "../events/events";
import type { Api } from "../http/api";
import { parseOrRefuse } from "../http/refusals";
import { patchBody } from "../http/schemas";
import { settleEdit } from "../records/laterEdit";
import { runWrite } from "../records/write";
import { readFarm } from "./farm";
import { renewJoinCode } from "./joinCodes";

export const farmRoutes = (api: Api): void => {
  const response = { 200: farmSchema };

  api.get(
    "/farm",
    {
      config: { permission: "farm.read" },
      schema: { summary: "The farm's settings", response },
    },
    ({ member }) => readFarm({ db: api.context.db, member }),
  );

  api.patch(
    "/farm",
    {
      config: { permission: "farm.edit" },
      schema: {
        summary: "Edit the farm's settings; the later edit wins",
        body: patchBody,
        response,
      },
    },
    (request, reply) =>
      runWrite(request, reply, async (write) => {
        const farm = await readFarm(write);
        const { won, editedAt } = await settleEdit(
          write,
          "farm",
          farm,
          Object.keys(farmSettingsSchema.shape),
          request.body,
        );
        const settings = parseOrRefuse(farmSettingsSchema, { ...farm, ...won });
        await write.db
          .updateTable("farms")
          .set({
            ...settings,
            standardMoisture: JSON.stringify(settings.standardMoisture),
            editedAt,
          })
          .where("id", "=", farm.id)
          .execute();
        await publish(write.db, {
          type: "changed",
          farmId: farm.id,
          kind: "farm",
        });
        return readFarm(write);
      }),
  );

  api.post(
    "/farm/join-code",
    {
      config: { permission: "team.edit" },
      schema: { summary: "Replace the join code", response },
    },
    (request, reply) =>
      runWrite(request, reply, async (write) => {
        await renewJoinCode(write.db, write.member.farmId);
        return readFarm(write);
      }),
  );
};

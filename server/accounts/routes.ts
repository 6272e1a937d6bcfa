import {
  codeRequestSchema,
  profileSchema,
  signInSchema,
} from "@fencerow/core/api/account";
import { fieldRefusal } from "@fencerow/core/api/invalid";
import { z } from "zod";
import { publish } from "../events/events";
import { readFarm } from "../farms/farm";
import type { Api } from "../http/api";
import { networkOf } from "../http/network";
import { Refused } from "../http/refusals";
import { noContent } from "../http/schemas";
import { mailCode, redeemCode } from "./signInCodes";
import { signInLimits } from "./signInLimits";

const WRONG_CODE =
  "That code is wrong or has expired. Check it, or ask for a new one.";

export const accountRoutes = (api: Api): void => {
  const { db } = api.context;
  const limits = signInLimits(api.context);

  api.post(
    "/auth/code",
    {
      config: { permission: "public" },
      schema: {
        summary: "Mail a six-digit sign-in code",
        body: codeRequestSchema,
        response: { 200: z.object({}) },
      },
    },
    async ({ body: { email }, ip }) => {
      await limits.asking(email, networkOf(ip));
      if (await mailCode(api.context, email)) return {};
      await limits.notMailed(email, networkOf(ip));
      throw new Refused(503, {
        code: "mail_failed",
        message:
          "The code could not be mailed. Check the address, or try again in a few minutes.",
      });
    },
  );

  api.post(
    "/auth/sign-in",
    {
      config: { permission: "public" },
      schema: {
        summary: "Trade a mailed code for a bearer token",
        body: signInSchema,
        response: { 200: z.object({ token: z.string() }) },
      },
    },
    async ({ body: { email, code }, ip }) => {
      await limits.guessing(email, networkOf(ip));
      const token = await redeemCode(api.context, email, code);
      if (!token) {
        throw new Refused(401, fieldRefusal("wrong_code", "code", WRONG_CODE));
      }
      await limits.signedIn(email, networkOf(ip));
      return { token };
    },
  );

  api.post(
    "/auth/sign-out",
    {
      config: { permission: "signedIn" },
      schema: { summary: "End this token", response: { 204: noContent } },
    },
    async ({ session }, reply) => {
      await db.transaction().execute(async (db) => {
        await db.deleteFrom("sessions").where("id", "=", session.id).execute();
        await publish(db, {
          type: "accessEnded",
          userId: session.user.id,
          sessionId: session.id,
        });
      });
      return reply.code(204).send(null);
    },
  );

  api.get(
    "/me",
    {
      config: { permission: "signedIn" },
      schema: {
        summary: "The user, with their membership and farm",
        response: { 200: profileSchema },
      },
    },
    async ({ session: { user, member } }) => ({
      user,
      member,
      farm: member && (await readFarm({ db, member })),
    }),
  );
};

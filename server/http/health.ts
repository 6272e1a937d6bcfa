import { sql } from "kysely";
import { z } from "zod";
import type { Api } from "./api";
import { Refused } from "./refusals";

export const serveHealth = (api: Api): void => {
  api.get(
    "/health",
    {
      config: { permission: "public" },
      logLevel: "warn",
      schema: {
        summary: "Whether this process can reach the database",
        response: { 200: z.object({ status: z.literal("ok") }) },
      },
    },
    async () => {
      await sql`select 1`.execute(api.context.db).catch(() => {
        throw new Refused(503, {
          code: "database_down",
          message: "The database can't be reached.",
        });
      });
      return { status: "ok" as const };
    },
  );
};

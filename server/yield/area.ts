import { yieldReplySchema } from "@fencerow/core/api/yield";
import { fieldInputSchema } from "@fencerow/core/records/field";
import { YIELD_KINDS } from "@fencerow/core/yield/ledger";
import { sql } from "kysely";
import { LRUCache } from "lru-cache";
import { z } from "zod";
import type { Area } from "../area";
import { readYield } from "./readYield";

const KEPT_CHARACTERS = 16_000_000;

/** Positions are in commit order, so this moves with any change to a yield, whichever process made it. */
const lastChange = sql<number | null>`(
  select max((select max(position) from changes where farm_id = farms.id and kind = asked))
  from unnest(${YIELD_KINDS}::text[]) asked
)`;

export const yieldArea: Area = {
  routes: (api) => {
    const replies = new LRUCache<string, { version: string; json: string }>({
      maxSize: KEPT_CHARACTERS,
      sizeCalculation: ({ json }) => json.length,
    });

    api.get(
      "/yield",
      {
        config: { permission: "harvest.read" },
        schema: {
          summary:
            "Weighed against machine yield for each field in a season, by default the latest harvested",
          querystring: z.object({
            season: z.coerce
              .number()
              .pipe(fieldInputSchema.shape.seasonYear)
              .optional(),
          }),
          response: { 200: yieldReplySchema },
        },
      },
      async ({ member, query }, reply) => {
        const { db } = api.context;
        const farm = await db
          .selectFrom("farms")
          .selectAll()
          .select(lastChange.as("lastChange"))
          .where("id", "=", member.farmId)
          .executeTakeFirstOrThrow();

        const key = `${farm.id} ${query.season}`;
        const version = JSON.stringify(farm);
        let kept = replies.get(key);
        if (kept?.version !== version) {
          kept = {
            version,
            json: JSON.stringify(await readYield(db, farm, query.season)),
          };
          replies.set(key, kept);
        }
        // Fastify sends text as it is, which its types for a route with a schema don't allow for.
        return reply.type("application/json").send(kept.json as never);
      },
    );
  },
};

import { sql } from "kysely";
import type { Db } from "../database/tables";
import { Refused } from "../http/refusals";

export interface Cursors {
  at(position: number): string;
  positionOf(cursor: string): number;
}

declare module "fastify" {
  interface FastifyInstance {
    cursors: Cursors;
  }
}

/**
 * A cursor is a position in one copy of the change log. A restored backup is a new copy, with a
 * new table oid, so phones are told to list again instead of keeping what the backup lacks.
 */
export const cursorsFor = async (db: Db): Promise<Cursors> => {
  const { copy } = await db
    .selectNoFrom(sql<number>`'changes'::regclass::oid`.as("copy"))
    .executeTakeFirstOrThrow();
  const pattern = new RegExp(`^${copy}-(\\d{1,16})$`);
  return {
    at: (position) => `${copy}-${position}`,
    positionOf: (cursor) => {
      const position = pattern.exec(cursor)?.[1];
      if (position) return Number(position);
      throw new Refused(400, {
        code: "bad_cursor",
        message:
          "This cursor is not from this database. List again without it.",
      });
    },
  };
};

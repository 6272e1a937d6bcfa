import { PERMISSION_TO_LIST } from "@fencerow/core/access/roles";
import { listPageSchema, type ListPage } from "@fencerow/core/api/envelopes";
import { LIMITS } from "@fencerow/core/api/limits";
import type { RecordKind, RecordOf } from "@fencerow/core/records/kinds";
import { sql } from "kysely";
import { z } from "zod";
import type { Api } from "../http/api";
import { Refused } from "../http/refusals";
import { idParams } from "../http/schemas";
import {
  readRecords,
  requireRecord,
  type Reader,
  type RecordSource,
} from "./source";

const START = "0";

const positionOf = (cursor: string): number => {
  if (/^\d{1,16}$/.test(cursor)) return Number(cursor);
  throw new Refused(400, {
    code: "bad_cursor",
    message: "Use the cursor of an earlier page, or none to start again.",
  });
};

const listPage = async <Kind extends RecordKind>(
  reader: Reader,
  source: RecordSource<Kind>,
  { since = START, ...filters }: Record<string, string | undefined>,
): Promise<ListPage<RecordOf[Kind]>> => {
  let query = reader.db
    .selectFrom("changes")
    .select(["recordId", "position"])
    .where("farmId", "=", reader.member.farmId)
    .where("kind", "=", source.kind as RecordKind)
    .where("position", ">", positionOf(since))
    .orderBy("position")
    .limit(LIMITS.listPageSize + 1);
  for (const [column, value] of Object.entries(filters)) {
    query = query.where(
      sql<boolean>`record_id in (select id from ${sql.table(source.kind)} where ${sql.ref(column)} = ${value})`,
    );
  }
  const changes = await query.execute();
  const page = changes.slice(0, LIMITS.listPageSize);
  const ids = page.map(({ recordId }) => recordId);

  // A record that changes between the two reads has moved past this cursor, and comes again.
  const records = await readRecords(reader, source, ids);
  const visible = new Map(records.map((record) => [record.id, record]));
  return {
    items: ids
      .map((id) => visible.get(id))
      .filter((item) => item !== undefined),
    removed: since === START ? [] : ids.filter((id) => !visible.has(id)),
    cursor: String(page.at(-1)?.position ?? since),
    more: changes.length > page.length,
  };
};

/** `GET /<kind>` and `GET /<kind>/:id`. */
export const serveReads = <Kind extends RecordKind>(
  api: Api,
  source: RecordSource<Kind>,
): void => {
  const { db } = api.context;
  const { kind, noun } = source;
  const schema: z.ZodType = source.schema;
  const config = { permission: PERMISSION_TO_LIST[kind] };

  api.get(
    `/${kind}`,
    {
      config,
      schema: {
        summary: `List ${kind}, or what changed since a cursor`,
        querystring: z
          .object({ ...source.filters, since: z.string() })
          .partial(),
        response: { 200: listPageSchema(schema) },
      },
    },
    ({ member, query }) => listPage({ db, member }, source, query),
  );

  api.get(
    `/${kind}/:id`,
    {
      config,
      schema: {
        summary: `Read one ${noun}`,
        params: idParams,
        response: { 200: schema },
      },
    },
    ({ member, params }) => requireRecord({ db, member }, source, params.id),
  );
};

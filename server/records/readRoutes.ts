import { PERMISSION_TO_LIST } from "@fencerow/core/access/roles";
import { listPageSchema, type ListPage } from "@fencerow/core/api/envelopes";
import { LIMITS } from "@fencerow/core/api/limits";
import type { RecordKind, RecordOf } from "@fencerow/core/records/kinds";
import { sql } from "kysely";
import { z } from "zod";
import type { Api } from "../http/api";
import { deleted } from "../http/refusals";
import { idParams } from "../http/schemas";
import type { Cursors } from "./cursors";
import {
  isDeleted,
  readRecords,
  requireRecord,
  type Reader,
  type RecordSource,
} from "./source";

const pageQuery = z.object({
  since: z.string().optional(),
  limit: z.coerce.number().int().min(1).max(LIMITS.listPageSize).optional(),
  deleted: z
    .stringbool()
    .optional()
    .describe("Also list deleted records that history still names."),
});

const listPage = async <Kind extends RecordKind>(
  reader: Reader,
  source: RecordSource<Kind>,
  cursors: Cursors,
  {
    since,
    limit = LIMITS.listPageSize,
    deleted: withDeleted,
    ...filters
  }: z.infer<typeof pageQuery>,
): Promise<ListPage<RecordOf[Kind]>> => {
  const start = since ? cursors.positionOf(since) : 0;
  let query = reader.db
    .selectFrom("changes")
    .select(["recordId", "position"])
    .where("farmId", "=", reader.member.farmId)
    .where("kind", "=", source.kind as RecordKind)
    .where("position", ">", start)
    .orderBy("position")
    .limit(limit + 1);
  for (const [column, value] of Object.entries(filters)) {
    query = query.where(
      sql<boolean>`record_id in (select id from ${sql.table(source.kind)} where ${sql.ref(column)} = ${value})`,
    );
  }
  const changes = await query.execute();
  const page = changes.slice(0, limit);
  const ids = page.map(({ recordId }) => recordId);

  // A record that changes between the two reads has moved past this cursor, and comes again.
  const records = await readRecords(reader, source, ids);
  const visible = new Map(
    records
      .filter((record) => withDeleted || !isDeleted(record))
      .map((record) => [record.id, record]),
  );
  return {
    items: ids
      .map((id) => visible.get(id))
      .filter((item) => item !== undefined),
    removed: start === 0 ? [] : ids.filter((id) => !visible.has(id)),
    cursor: cursors.at(page.at(-1)?.position ?? start),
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
          .object({ ...source.filters, ...pageQuery.shape })
          .partial(),
        response: { 200: listPageSchema(schema) },
      },
    },
    ({ member, query }) => listPage({ db, member }, source, api.cursors, query),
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
    async ({ member, params }) => {
      const record = await requireRecord({ db, member }, source, params.id);
      if (isDeleted(record)) throw deleted(noun);
      return record;
    },
  );
};

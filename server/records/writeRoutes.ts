import { randomUUID } from "node:crypto";
import { writeStampShape } from "@fencerow/core/records/common";
import type { InputOf, WritableKind } from "@fencerow/core/records/kinds";
import type { z } from "zod";
import type { Api } from "../http/api";
import { idParams, noContent, patchBody } from "../http/schemas";
import { createRecord, deleteRecord, editRecord } from "./editing";
import { serveReads } from "./readRoutes";
import type { DeletableSource, EditableSource } from "./source";
import { runWrite } from "./write";

const serveCreate = <Kind extends WritableKind>(
  api: Api,
  source: EditableSource<Kind>,
): void => {
  const schema: z.ZodType = source.schema;
  const body = source.input.safeExtend(writeStampShape) as z.ZodType<{
    id?: string;
    editedAt?: string;
  }>;
  api.post(
    `/${source.kind}`,
    {
      config: { permission: source.permission },
      schema: {
        summary: `Create one ${source.noun}`,
        body,
        response: { 200: schema, 201: schema },
      },
    },
    (request, reply) =>
      runWrite(request, reply, async (write) => {
        const { id = randomUUID(), editedAt, ...input } = request.body;
        const sent = { id, editedAt, input: input as InputOf[Kind] };
        const { record, isNew } = await createRecord(
          write,
          source,
          api.recordHooks,
          sent,
        );
        reply.code(isNew ? 201 : 200);
        return record;
      }),
  );
};

/** `PATCH /<kind>/:id`. */
export const serveEdit = <Kind extends WritableKind>(
  api: Api,
  source: EditableSource<Kind>,
): void => {
  const schema: z.ZodType = source.schema;
  api.patch(
    `/${source.kind}/:id`,
    {
      config: { permission: source.permission },
      schema: {
        summary: `Edit one ${source.noun}; the later edit wins`,
        params: idParams,
        body: patchBody,
        response: { 200: schema },
      },
    },
    (request, reply) =>
      runWrite(request, reply, (write) =>
        editRecord(write, source, api.recordHooks, {
          ...request.body,
          id: request.params.id,
        }),
      ),
  );
};

const serveDelete = <Kind extends WritableKind>(
  api: Api,
  source: DeletableSource<Kind>,
): void => {
  api.delete(
    `/${source.kind}/:id`,
    {
      config: { permission: source.permission },
      schema: {
        summary: `Delete one ${source.noun}`,
        params: idParams,
        response: { 204: noContent },
      },
    },
    (request, reply) =>
      runWrite(request, reply, async (write) => {
        await deleteRecord(write, source, api.recordHooks, request.params.id);
        reply.code(204);
        return null;
      }),
  );
};

/** All five routes of a kind of record. */
export const serveRecords = <Kind extends WritableKind>(
  api: Api,
  source: DeletableSource<Kind>,
): void => {
  serveReads(api, source);
  serveCreate(api, source);
  serveEdit(api, source);
  serveDelete(api, source);
};

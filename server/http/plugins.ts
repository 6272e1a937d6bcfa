import compress from "@fastify/compress";
import cors from "@fastify/cors";
import websocket from "@fastify/websocket";
import { SERVER_TIME_HEADER } from "@fencerow/core/api/envelopes";
import { LIMITS } from "@fencerow/core/api/limits";
import { LIVE_PROTOCOL } from "@fencerow/core/api/live";
import { GRID_MEDIA_TYPE } from "@fencerow/core/grid/gridFile";
import { validatorCompiler } from "fastify-type-provider-zod";
import { z } from "zod";
import type { Api } from "./api";

declare module "fastify" {
  interface FastifyContextConfig {
    /** For a route that no web page calls. */
    cors?: false;
  }
}

const SOCKET_OPTIONS = {
  maxPayload: LIMITS.socketMessageBytes,
  // A phone that has lost signal never answers a close, and a shutdown waits for it.
  closeTimeout: 2000,
  handleProtocols: (offered: Set<string>) =>
    offered.has(LIVE_PROTOCOL) && LIVE_PROTOCOL,
};

export const registerPlugins = async (api: Api): Promise<void> => {
  api.setValidatorCompiler(validatorCompiler);
  // The provider's serializer runs a schema backwards, which zod can't compile.
  api.setSerializerCompiler<z.ZodType>(({ schema }) => {
    let compiled: z.ZodType | undefined;
    return (reply) =>
      JSON.stringify((compiled ??= z.compile(schema)).parse(reply));
  });

  // Many clients name JSON on every request, even one with no body.
  const parseJson = api.getDefaultJsonParser("error", "error");
  api.addContentTypeParser<string>(
    "application/json",
    { parseAs: "string" },
    (request, body, done) =>
      body ? parseJson(request, body, done) : done(null, undefined),
  );

  let closing = false;
  api.addHook("preClose", async () => {
    closing = true;
  });

  api.addHook("onSend", (_request, reply, payload, done) => {
    // A connection kept alive would hold up the shutdown.
    if (closing) reply.header("connection", "close");
    reply.header(SERVER_TIME_HEADER, api.context.clock.now().toISOString());
    reply.header("x-content-type-options", "nosniff");
    if (!reply.hasHeader("cache-control")) {
      reply.header("cache-control", "no-store");
    }
    done(null, payload);
  });

  // Any origin may call: access rests on a bearer token, which a browser never adds by itself.
  await api.register(cors, {
    methods: ["GET", "HEAD", "POST", "PUT", "PATCH", "DELETE"],
    exposedHeaders: [SERVER_TIME_HEADER, "retry-after"],
    maxAge: 7200,
  });
  await api.register(compress, {
    encodings: ["gzip"],
    globalDecompression: false,
    customTypes: (type) => type === GRID_MEDIA_TYPE,
  });
  await api.register(websocket, {
    options: SOCKET_OPTIONS,
    errorHandler: (error, socket, { log }) => {
      log.warn(`A socket was closed: ${error.message}`);
      socket.terminate();
    },
  });
};

import swagger from "@fastify/swagger";
import { refusalSchema } from "@fencerow/core/api/envelopes";
import { jsonSchemaTransform } from "fastify-type-provider-zod";
import manifest from "../package.json" with { type: "json" };
import type { Api } from "./api";

/** Describes the routes added after it, from their own schemas and permissions. */
export const serveOpenApi = async (api: Api): Promise<void> => {
  await api.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title: "Fencerow", version: manifest.version },
      components: {
        securitySchemes: {
          token: { type: "http", scheme: "bearer" },
          deviceKey: { type: "http", scheme: "bearer" },
        },
      },
    },
    transform: (document) => {
      const permission = document.route.config?.permission;
      const scheme = permission === "device" ? "deviceKey" : "token";
      const schema = {
        ...document.schema,
        // The WebSocket plugin would hide /live.
        hide: false,
        tags: document.url.split("/").slice(1, 2),
        "x-permission": permission,
        security: permission === "public" ? [] : [{ [scheme]: [] }],
        response: {
          ...(document.schema?.response ?? {}),
          "4xx": refusalSchema.describe("A refusal."),
        },
      };
      return jsonSchemaTransform({ ...document, schema });
    },
  });

  api.get(
    "/openapi.json",
    { config: { permission: "public" }, schema: { summary: "This document" } },
    async () => api.swagger(),
  );
};

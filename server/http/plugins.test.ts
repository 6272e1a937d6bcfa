import { GRID_MEDIA_TYPE } from "@fencerow/core/grid/gridFile";
import Fastify from "fastify";
import { expect, test } from "vitest";
import { systemClock } from "../clock";
import { registerPlugins } from "./plugins";

test.each([
  [GRID_MEDIA_TYPE, "gzip"],
  ["application/json", "gzip"],
  ["image/jpeg", undefined],
])("a reply of %s is sent with the encoding %s", async (type, encoding) => {
  const api = Fastify().decorate("context", { clock: systemClock });
  await registerPlugins(api);
  api.get("/", (_request, reply) =>
    reply.type(type).send(Buffer.alloc(10_000)),
  );
  const { headers } = await api.inject({
    url: "/",
    headers: { "accept-encoding": "gzip" },
  });
  expect(headers["content-encoding"]).toBe(encoding);
});

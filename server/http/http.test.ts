import { connect } from "node:net";
import { text } from "node:stream/consumers";
import { SERVER_TIME_HEADER } from "@fencerow/core/api/envelopes";
import Fastify from "fastify";
import { afterAll, expect, onTestFinished, test } from "vitest";
import { startTestServer } from "../test/server";
import { guardRoutes } from "./access";

const server = await startTestServer({}, { requestsPerUserPerMinute: 20 });
afterAll(server.close);
const { stranger } = server;

test("a route that declares no permission stops the server from starting", () => {
  const api = Fastify();
  guardRoutes(api, 1);
  expect(() => api.get("/open", async () => "")).toThrow(
    "GET /open declares no permission",
  );
  expect(() =>
    api.post("/open", { config: { permission: "device" } }, async () => ""),
  ).toThrow("checks no device key");
});

test.each([
  ["/health", 200],
  ["/fields", 401],
  ["/nowhere", 404],
])(
  "the reply to %s carries the server's time where a browser can read it",
  async (path, status) => {
    server.clock.set("2031-05-01T00:00:00Z");
    const reply = await stranger.get(path);
    expect(reply.status).toBe(status);
    expect(reply.headers.get(SERVER_TIME_HEADER)).toMatch(/^2031-05-01T/);
    expect(reply.headers.get("access-control-expose-headers")).toContain(
      SERVER_TIME_HEADER,
    );
  },
);

test("a browser may send an edit with a token and an Idempotency-Key", async () => {
  const { status, headers } = await stranger.send(
    "OPTIONS",
    "/farm",
    undefined,
    {
      origin: "http://localhost:8081",
      "access-control-request-method": "PATCH",
      "access-control-request-headers": "authorization,idempotency-key",
    },
  );
  expect(status).toBe(204);
  expect(headers.get("access-control-allow-methods")).toContain("PATCH");
  expect(headers.get("access-control-allow-headers")).toContain(
    "idempotency-key",
  );
});

test("a request may name JSON and have no body", async () => {
  const user = await server.signUp();
  const json = { "content-type": "application/json" };
  expect((await user.post("/farms", undefined, json)).body.code).toBe(
    "invalid",
  );
  expect((await user.post("/auth/sign-out", undefined, json)).status).toBe(204);
});

test("a user past the request limit is told when to come back, and others go on", async () => {
  const [busy, other] = [await server.signUp(), await server.signUp()];
  for (let i = 0; i < 20; i++) await busy.ok("GET", "/me");
  const { status, headers } = await busy.get("/me");
  expect(status).toBe(429);
  expect(Number(headers.get("retry-after"))).toBeGreaterThan(0);
  expect((await other.get("/me")).status).toBe(200);
});

test("a request whose body stops arriving is ended with a 408", async () => {
  const impatient = await startTestServer({}, { requestSeconds: 2 });
  onTestFinished(impatient.close);
  const socket = connect(Number(new URL(impatient.url).port), "127.0.0.1");
  socket.write(
    "POST /auth/code HTTP/1.1\r\nHost: localhost\r\nContent-Type: application/json\r\nContent-Length: 100\r\n\r\n{",
  );
  expect(await text(socket)).toMatch(/^HTTP\/1.1 408/);
});

import { refusalSchema } from "@fencerow/core/api/envelopes";
import { LIMITS } from "@fencerow/core/api/limits";
import fc from "fast-check";
import { expect, test } from "vitest";
import { operationsOf, ROUTES, validCall } from "./support/routeCalls";
import { SEED } from "./support/seed";
import { startStockedServer } from "./support/stockedServer";

const { server, home } = await startStockedServer();
const operations = await operationsOf(server);

const AWKWARD = [
  ...[null, true, [], {}, { "\0": 1 }, 0, -1, 5e-324, 2 ** 31, 1e308],
  ...["", "\0", "\ud800", "x".repeat(20_000), "'; --", crypto.randomUUID()],
  ...[
    "0000-01-01",
    "2026-02-30",
    "0000-01-01T00:00:00Z",
    "1970-01-01T00:00:00+14:00",
    "2199-12-31T23:59:59-12:00",
  ],
];
const VALUES = [
  ...AWKWARD,
  ...fc.sample(fc.jsonValue({ stringUnit: "binary" }), {
    seed: SEED,
    numRuns: 4,
  }),
];

const bodySchemaOf = (route) => {
  const schema =
    operations[route].requestBody?.content["application/json"]?.schema;
  return schema?.anyOf?.[0] ?? schema;
};
/** An edit takes what its create does. */
const namesOf = (route, body) => {
  const create = route.replace(/PATCH (.*)\/{id}/, "POST $1");
  return Object.keys({
    ...body,
    ...bodySchemaOf(create in operations ? create : route).properties,
  });
};

const expectAnswer = ({ status, body }, sent) => {
  const label = `${JSON.stringify(sent).slice(0, 200)} gave ${status}`;
  expect.soft(status < 500 || body.code === "not_set_up", label).toBe(true);
  if (status >= 400)
    expect.soft(refusalSchema.safeParse(body).success, label).toBe(true);
};

const routes = Object.keys(operations).filter((route) => route in ROUTES);

test.each(routes.filter(bodySchemaOf))(
  "%s takes or clearly refuses any value",
  async (route) => {
    const caller =
      ROUTES[route][0] === "device" ? home.machine.device : home.manager;
    let [method, path, body] = await validCall(route, home);
    for (const value of VALUES)
      expectAnswer(await caller.send(method, path, value), value);

    for (const name of namesOf(route, body)) {
      for (const value of VALUES) {
        const reply = await caller.send(method, path, {
          ...body,
          [name]: value,
        });
        expectAnswer(reply, { [name]: value });
        // A create that was taken has used up its name.
        if (reply.status < 300 && method === "POST")
          [method, path, body] = await validCall(route, home);
      }
    }
  },
);

test.each(routes.filter((route) => operations[route].parameters))(
  "%s answers any address",
  async (route) => {
    const [method, path, body] = await validCall(route, home);
    const pattern = route.split(" ")[1].split("/");
    for (const parameter of operations[route].parameters) {
      for (const text of [
        "%00",
        "%zz",
        "-1",
        "1e999",
        "9".repeat(300),
        "'",
        "0000-01-01",
      ]) {
        const url = new URL(path, server.url);
        if (parameter.in === "query") {
          url.searchParams.delete(parameter.name);
          url.search += `&${parameter.name}=${text}`;
        } else {
          url.pathname = url.pathname
            .split("/")
            .with(pattern.indexOf(`{${parameter.name}}`), text)
            .join("/");
        }
        expectAnswer(
          await home.manager.send(method, url.pathname + url.search, body),
          url.href,
        );
      }
    }
  },
);

test("whatever was taken above can be read back", async () => {
  for (const route of routes.filter((route) => route.startsWith("GET"))) {
    expectAnswer(
      await home.manager.send(...(await validCall(route, home))),
      route,
    );
  }
});

test("a write refused by its last check leaves nothing behind", async () => {
  const [, path, body] = await validCall("POST /observations", home);
  const id = crypto.randomUUID();
  expect(
    (
      await home.manager.post(path, {
        ...body,
        id,
        alertId: crypto.randomUUID(),
      })
    ).status,
  ).toBe(404);
  expect((await home.manager.post(path, { ...body, id })).status).toBe(201);
});

test.each([
  ["cut-off JSON", '{"name":', 400],
  ["a prototype key", '{"__proto__":{"role":"manager"}}', 400],
  [
    "more than the limit",
    JSON.stringify({ name: "x".repeat(LIMITS.jsonBodyBytes) }),
    413,
  ],
  [
    "100,000 nested lists",
    `{"name":${"[".repeat(1e5)}${"]".repeat(1e5)}}`,
    400,
  ],
])("a body of %s is refused", async (_name, payload, status) => {
  const reply = await server.api.inject({
    method: "PATCH",
    url: `/bins/${home.bin.id}`,
    headers: {
      authorization: `Bearer ${home.manager.token}`,
      "content-type": "application/json",
      "idempotency-key": crypto.randomUUID(),
    },
    payload,
  });
  expect(reply.statusCode).toBe(status);
  expect(refusalSchema.safeParse(reply.json()).success).toBe(true);
});

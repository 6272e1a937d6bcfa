import { newSecret } from "@fencerow/server/accounts/secrets";
import { apiClient } from "@fencerow/server/test/client";
import { photoBytes } from "@fencerow/server/test/values";
import { describe, expect, test } from "vitest";
import { operationsOf, ROLES, ROUTES, validCall } from "./support/routeCalls";
import { beginUpload } from "./support/slowUpload";
import { readEverything, stockFarm } from "./support/stockedFarm";
import { startStockedServer } from "./support/stockedServer";

const { server, home } = await startStockedServer();
const away = await stockFarm(server);
const operations = await operationsOf(server);

const removed = await server.join(home.manager, "scout");
await home.manager.ok("PATCH", `/members/${removed.member.id}`, {
  role: "manager",
});
await home.manager.ok("DELETE", `/members/${removed.member.id}`);
const signedOut = await server.signUp(home.manager.email);
await signedOut.ok("POST", "/auth/sign-out");
const unknown = {
  stranger: server.stranger,
  guesser: apiClient(server.url, newSecret()),
  signedOut,
};
const { device } = home.machine;

const idsIn = (value) =>
  JSON.stringify(value ?? null).match(/[\da-f]{8}-[\da-f-]{27}/g) ?? [];
const homeIds = new Set(idsIn(await readEverything(home.manager)));

const routesFor = (matches) =>
  Object.keys(ROUTES).filter((route) => matches(ROUTES[route][0]));
const expectRefused = async (callers, call, status) => {
  for (const [name, caller] of Object.entries(callers)) {
    expect((await caller.send(...call)).status, name).toBe(status);
  }
};
const expectLetIn = async (caller, call) => {
  const { status, body } = await caller.send(...call);
  expect(
    status < 300 || body.code === "not_set_up",
    `${status} ${body.message}`,
  ).toBe(true);
  return body;
};

test("every route declares a permission and is listed in routeCalls.ts", () => {
  expect(Object.keys(operations).sort()).toEqual(
    [...Object.keys(ROUTES), "GET /live"].sort(),
  );
  for (const operation of Object.values(operations))
    expect(operation).toHaveProperty("x-permission");
});

test.each(routesFor((who) => who === "anyone"))("%s is open", async (route) => {
  await expectLetIn(server.stranger, await validCall(route, home));
});

test.each(routesFor((who) => who === "signedIn"))(
  "%s needs a token",
  async (route) => {
    const call = await validCall(route, home);
    await expectRefused({ ...unknown, device }, call, 401);
    await expectLetIn(await server.signUp(), call);
  },
);

test.each(routesFor((who) => who === "device"))(
  "%s needs a device key",
  async (route) => {
    const call = await validCall(route, home);
    const { manager, operator, scout } = home;
    await expectRefused(
      { ...unknown, removed, manager, operator, scout },
      call,
      401,
    );
    await expectLetIn(device, call);
  },
);

describe.each(routesFor(Array.isArray))("%s", (route) => {
  const [roles] = ROUTES[route];

  test(`is only for: ${roles.join(", ")}`, async () => {
    const call = await validCall(route, home);
    await expectRefused({ ...unknown, device }, call, 401);
    await expectRefused({ removed }, call, 403);
    for (const role of ROLES) {
      if (roles.includes(role))
        await expectLetIn(home[role], await validCall(route, home, home[role]));
      else await expectRefused({ [role]: home[role] }, call, 403);
    }
  });

  test("gives another farm's manager nothing", async () => {
    const [method, homePath, homeBody = {}] = await validCall(route, home);
    const [, path, body] = await validCall(route, away);
    const { manager } = away;

    if (idsIn(homePath).length > 0)
      await expectRefused({ manager }, [method, homePath, body], 404);
    if (method === "PATCH" && ROUTES[`POST /${path.split("/")[1]}`]) {
      const [, kind, id] = homePath.split("/");
      await expectRefused(
        { "a create with its id": manager },
        ["POST", `/${kind}`, { ...body, id }],
        404,
      );
    }
    for (const [name, value] of Object.entries(homeBody)) {
      if (idsIn(value).length === 0) continue;
      await expectRefused(
        { [name]: manager },
        [method, path, { ...body, [name]: value }],
        404,
      );
    }

    const filters = (operations[route].parameters ?? [])
      .filter(
        (parameter) =>
          parameter.in === "query" && parameter.name.endsWith("Id"),
      )
      .map(({ name }) => `?${name}=${{ ...home.job, ...home.load }[name]}`);
    for (const query of ["", ...filters]) {
      const reply = await expectLetIn(manager, [method, path + query, body]);
      expect(idsIn(reply).filter((id) => homeIds.has(id))).toEqual([]);
    }
  });
});

test.each(["operator", "scout"])(
  "no route shows the %s a yield, the join code or an email address",
  async (role) => {
    const { joinCode } = await home.manager.ok("GET", "/farm");
    const secret = new RegExp(
      `"${joinCode}"|${home.manager.email}|"(netKg|grossKg|currentT|machineT|meanRate)":\\d`,
    );
    expect(
      JSON.stringify(await home.manager.ok("GET", `/jobs/${home.job.id}`)),
    ).toMatch(secret);

    for (const route of Object.keys(ROUTES).filter((route) =>
      route.startsWith("GET"),
    )) {
      const { body } = await home[role].send(...(await validCall(route, home)));
      expect(JSON.stringify(body), route).not.toMatch(secret);
    }
    const { coveragePath } = await home.manager.ok(
      "GET",
      `/jobs/${home.job.id}/layers`,
    );
    expect(
      (await home[role].get(coveragePath.replace(/coverage$/, "rate"))).status,
    ).toBe(403);
  },
);

test("an operator can't reach another operator's job or machine", async () => {
  const operator = await server.join(home.manager, "operator");
  for (const route of routesFor((who) => who.includes("operator"))) {
    if (!/(jobs|machines)\/{id}/.test(route)) continue;
    await expectRefused(
      { [route]: operator },
      await validCall(route, home),
      404,
    );
  }
  expect([
    await operator.list("jobs"),
    await operator.list("machines"),
  ]).toEqual([[], []]);
});

test("a write that was still arriving when its sender was removed is refused", async () => {
  const leaver = await server.join(home.manager, "scout");
  const upload = await beginUpload(
    server.url,
    leaver.token,
    crypto.randomUUID(),
    await photoBytes(),
  );
  await home.manager.ok("DELETE", `/members/${leaver.member.id}`);
  upload.finish();
  expect(await upload.status).toBe(403);
});

import type { FieldImagery } from "@fencerow/core/api/layers";
import type { Field } from "@fencerow/core/records/field";
import type { Job } from "@fencerow/core/records/job";
import type { WritableKind } from "@fencerow/core/records/kinds";
import { squareField } from "@fencerow/core/test/shapes";
import { newEmail, type TestMember } from "@fencerow/server/test/accounts";
import { jobValues, sampleValues } from "@fencerow/server/test/machines";
import type { TestServer } from "@fencerow/server/test/server";
import {
  binValues,
  fieldValues,
  loadValues,
  observationValues,
  photoBytes,
  uniqueName,
} from "@fencerow/server/test/values";

export const ROLES = ["manager", "operator", "scout"];
const MANAGER = ["manager"];
const CAB = ["manager", "operator"];

interface Call {
  /** Fills the route's one parameter. */
  id?: string;
  /** For a route with several parameters, or a query. */
  path?: string;
  body?: object;
}

type Noun = "alert" | "machine" | "stray" | "bin" | "load" | "observation";

export interface Stock extends Record<Noun, { id: string }> {
  server: Pick<TestServer, "stranger" | "codeFor" | "join">;
  manager: TestMember;
  scout: TestMember;
  field: Field;
  job: Job;
  images: FieldImagery["images"];
  photoKey: string;
}

/** Who may use a route, and a call to it that is valid for `user` on a farm from `stockFarm`. */
type Route = [
  who: string[] | "anyone" | "signedIn" | "device",
  call?: (farm: Stock, user: TestMember) => Call | Promise<Call>,
];

const form = (bytes: BlobPart, filename: string) => {
  const body = new FormData();
  body.set("file", new Blob([bytes]), filename);
  return { body };
};

const reads = (
  kind: string,
  who: string[],
  idOf: (farm: Stock) => string,
): Record<string, Route> => ({
  [`GET /${kind}`]: [who],
  [`GET /${kind}/{id}`]: [who, (farm) => ({ id: idOf(farm) })],
});

const writes = (
  kind: WritableKind,
  who: string[],
  values: (farm: Stock) => object,
): Record<string, Route> => {
  const spare = async (farm: Stock, user: TestMember) =>
    (await user.create(kind, values(farm))).id;
  return {
    [`POST /${kind}`]: [who, (farm) => ({ body: values(farm) })],
    [`PATCH /${kind}/{id}`]: [
      who,
      async (farm, user) => ({
        id: await spare(farm, user),
        body: values(farm),
      }),
    ],
    [`DELETE /${kind}/{id}`]: [
      who,
      async (farm, user) => ({ id: await spare(farm, user) }),
    ],
  };
};

const ofField = ({ field }: Stock) => ({ id: field.id });
const spareMember = async ({ server, manager }: Stock) =>
  (await server.join(manager, "scout")).member.id;

/** Written from the access table in the docs and not from the server's, so that each checks the other. */
export const ROUTES: Record<string, Route> = {
  "GET /health": ["anyone"],
  "GET /openapi.json": ["anyone"],
  "POST /auth/code": ["anyone", () => ({ body: { email: newEmail() } })],
  "POST /auth/sign-in": [
    "anyone",
    async ({ server }) => {
      const email = newEmail();
      await server.stranger.ok("POST", "/auth/code", { email });
      return { body: { email, code: server.codeFor(email) } };
    },
  ],
  "POST /auth/sign-out": ["signedIn"],
  "GET /me": ["signedIn"],
  "POST /farms": [
    "signedIn",
    () => ({
      body: {
        name: "New farm",
        units: "metric",
        timeZone: "UTC",
        displayName: "Farm manager",
      },
    }),
  ],
  "POST /farms/join": [
    "signedIn",
    async ({ manager }) => {
      const { joinCode } = await manager.ok("GET", "/farm");
      return { body: { joinCode, role: "scout", displayName: "Scout" } };
    },
  ],

  "GET /farm": [ROLES],
  "PATCH /farm": [
    MANAGER,
    () => ({
      body: {
        name: "Renamed",
        units: "metric",
        timeZone: "UTC",
        standardMoisture: { corn: 15 },
      },
    }),
  ],
  "POST /farm/join-code": [MANAGER],
  ...reads("members", ROLES, ({ scout }) => scout.member.id),
  "PATCH /members/{id}": [
    MANAGER,
    async (farm) => ({
      id: await spareMember(farm),
      body: { role: "operator", displayName: "Operator" },
    }),
  ],
  "DELETE /members/{id}": [
    MANAGER,
    async (farm) => ({ id: await spareMember(farm) }),
  ],

  ...reads("fields", ROLES, ({ field }) => field.id),
  ...writes("fields", MANAGER, () => fieldValues()),
  ...reads("seasons", ROLES, ({ field }) => field.seasonId),
  "POST /boundaries": [
    MANAGER,
    () => form(JSON.stringify(squareField), "field.geojson"),
  ],
  "GET /fields/{id}/timeline": [ROLES, ofField],
  "GET /fields/{id}/weather": [ROLES, ofField],
  "GET /radar/{z}/{x}/{y}": [ROLES, () => ({ path: "/radar/0/0/0" })],
  "GET /fields/{id}/imagery": [ROLES, ofField],
  "POST /fields/{id}/imagery/refresh": [MANAGER, ofField],
  "GET /fields/{id}/imagery/{version}/{layer}": [
    ROLES,
    ({ images }) => ({ path: images[0]!.indexPath }),
  ],
  "GET /backdrop/credit": [ROLES],
  "GET /backdrop": [
    ROLES,
    ({ images }) => ({
      path: `/backdrop?bounds=-98,50,-97.99,50.01&date=${images[0]!.date}`,
    }),
  ],
  ...reads("alerts", ROLES, ({ alert }) => alert.id),
  "PATCH /alerts/{id}": [
    ["manager", "scout"],
    ({ alert }) => ({ id: alert.id, body: { status: "dismissed" } }),
  ],

  ...reads("observations", ROLES, ({ observation }) => observation.id),
  ...writes("observations", ROLES, ({ field, alert, photoKey }) =>
    observationValues(field.id, {
      seasonId: field.seasonId,
      alertId: alert.id,
      photoKeys: [photoKey],
    }),
  ),
  "POST /media": [ROLES, async () => form(await photoBytes(), "photo.jpg")],
  "GET /media/{key}": [ROLES, ({ photoKey }) => ({ id: photoKey })],

  ...reads("machines", CAB, ({ machine }) => machine.id),
  ...writes("machines", MANAGER, () => ({ name: uniqueName("Machine") })),
  "POST /machines/{id}/device-key": [
    MANAGER,
    ({ manager }) =>
      manager.create("machines", { name: uniqueName("Machine") }),
  ],
  "POST /telemetry": ["device", () => ({ body: sampleValues() })],
  ...reads("jobs", ROLES, ({ job }) => job.id),
  ...writes("jobs", MANAGER, ({ field, job: { machineId, operatorId } }) =>
    jobValues(field.id, { seasonId: field.seasonId, machineId, operatorId }),
  ),
  "POST /jobs/{id}/status": [
    CAB,
    async ({ manager, field, job: { operatorId } }) => ({
      id: (await manager.create("jobs", jobValues(field.id, { operatorId })))
        .id,
      body: { status: "in_progress", manual: true },
    }),
  ],
  "GET /jobs/{id}/layers": [ROLES, ({ job }) => ({ id: job.id })],
  "GET /jobs/{id}/layers/{version}/{name}": [
    ROLES,
    async ({ manager, job }) => ({
      path: (await manager.ok("GET", `/jobs/${job.id}/layers`)).coveragePath,
    }),
  ],

  ...reads("bins", MANAGER, ({ bin }) => bin.id),
  ...writes("bins", MANAGER, () => binValues()),
  ...reads("loads", MANAGER, ({ load }) => load.id),
  ...writes("loads", MANAGER, ({ field, bin }) =>
    loadValues(field.id, 100, { seasonId: field.seasonId, binId: bin.id }),
  ),
  ...reads("strays", MANAGER, ({ stray }) => stray.id),
  "GET /yield": [
    MANAGER,
    ({ field }) => ({ path: `/yield?season=${field.seasonYear}` }),
  ],
  "GET /seasons/{id}/yield-map": [
    MANAGER,
    ({ field }) => ({ id: field.seasonId }),
  ],
  "GET /seasons/{id}/yield-map/{version}/{name}": [
    MANAGER,
    async ({ manager, field }) => ({
      path: (await manager.ok("GET", `/seasons/${field.seasonId}/yield-map`))
        .rawPath,
    }),
  ],
  "GET /markets": [MANAGER],
};

export const validCall = async (
  route: string,
  farm: Stock,
  user = farm.manager,
) => {
  const [method = "", pattern = ""] = route.split(" ");
  const {
    id = "",
    path = pattern.replace(/{\w+}/, id),
    body,
  } = (await ROUTES[route]![1]?.(farm, user)) ?? {};
  return [method, path, body] as const;
};

/** Each operation of a server's OpenAPI document, by names like "GET /fields/{id}". */
export const operationsOf = async ({ stranger }: Stock["server"]) => {
  const { paths } = await stranger.ok("GET", "/openapi.json");
  return Object.fromEntries(
    Object.entries<object>(paths).flatMap(([path, methods]) =>
      Object.entries(methods).map(([method, operation]) => [
        `${method.toUpperCase()} ${path}`,
        operation,
      ]),
    ),
  );
};

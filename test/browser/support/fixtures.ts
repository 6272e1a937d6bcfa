import type { Role } from "@fencerow/core/records/member";
import type { TestUser } from "@fencerow/server/test/accounts";
import { test as base, expect } from "@playwright/test";
import { TEST_ACCOUNTS } from "../../../dev/demo/accounts";
import { startDemoServer } from "../../../dev/server/demoServer";
import {
  type DevServer,
  type DevServerOptions,
  startDevServer,
} from "../../../dev/server/devServer";
import { openPhone, type PhoneOptions } from "./openPhone";
import type { Phone } from "./phone";
import { type BrowserTestServer, withServer } from "./servers";

interface TestFixtures {
  /** Replaces stand-in feeds, as in `test.use({ feeds: { weather: null } })`. */
  feeds: DevServerOptions["feeds"];
  /** This test's own server, empty, with its worker on. */
  server: BrowserTestServer;
  /** Console errors and outside requests. The test fails unless it ends empty. */
  problems: string[];
  openOn: (
    server: DevServer,
    token?: string,
    options?: PhoneOptions,
  ) => Promise<Phone>;
  /** A new phone for each call: signed in as `user`, or at Sign in with null. */
  openApp: (
    user: { token: string } | null,
    options?: PhoneOptions,
  ) => Promise<Phone>;
  openDemo: (role: Role, options?: PhoneOptions) => Promise<Phone>;
}

interface WorkerFixtures {
  /** Keeps the demo farm between runs, instead of seeding a throw-away database. */
  keptDemo: Pick<DevServerOptions, "databaseUrl" | "mediaDir"> | null;
  /** The demo farm, shared by a worker's tests. */
  demo: BrowserTestServer & { as: (role: Role) => Promise<TestUser> };
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  feeds: [{}, { option: true }],
  keptDemo: [null, { option: true, scope: "worker" }],

  server: ({ feeds }, provide) =>
    withServer((options) => startDevServer({ ...options, feeds }), provide),

  demo: [
    ({ keptDemo }, provide) =>
      withServer(
        (options) => startDemoServer({ ...options, ...keptDemo }),
        (server) => {
          const users: Partial<Record<Role, Promise<TestUser>>> = {};
          return provide({
            ...server,
            as: (role) =>
              (users[role] ??= server.signUp(TEST_ACCOUNTS[role].email)),
          });
        },
      ),
    { scope: "worker", timeout: 600_000 },
  ],

  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  problems: async ({}, provide) => {
    const problems: string[] = [];
    await provide(problems);
    expect(problems).toEqual([]);
  },

  openOn: async ({ browser, problems }, provide) => {
    const closers: (() => Promise<void>)[] = [];
    await provide(async (server, token, options) => {
      const { phone, close } = await openPhone(
        { browser, server, problems },
        token,
        options,
      );
      closers.push(close);
      return phone;
    });
    await Promise.all(closers.map((close) => close()));
  },

  openApp: ({ server, openOn }, provide) =>
    provide((user, options) => openOn(server, user?.token, options)),

  openDemo: ({ demo, openOn }, provide) =>
    provide(async (role, options) =>
      openOn(demo, (await demo.as(role)).token, options),
    ),
});

export { expect };

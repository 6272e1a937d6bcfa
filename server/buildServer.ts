import { LIMITS } from "@fencerow/core/api/limits";
import Fastify, { LogController, type FastifyServerOptions } from "fastify";
import { AREAS } from "./areas";
import type { Services } from "./context";
import { connect } from "./database/connect";
import { migrate } from "./database/migrate";
import { openBus } from "./events/bus";
import { guardRoutes } from "./http/access";
import type { Api } from "./http/api";
import { answerErrors } from "./http/errors";
import { serveHealth } from "./http/health";
import { serveOpenApi } from "./http/openapi";
import { registerPlugins } from "./http/plugins";
import { cursorsFor } from "./records/cursors";
import { startWorker, workerOptions } from "./tasks/worker";

export interface ServerOptions {
  logLevel?: string;
  /** The proxies whose `X-Forwarded-For` is believed. */
  trustProxy?: FastifyServerOptions["trustProxy"];
  /** False leaves background tasks in the queue for another process. */
  worker?: boolean;
  requestsPerUserPerMinute?: number;
  requestSeconds?: number;
}

// A database error's other properties can quote stored values.
const describeError = (error: Error) => ({
  type: error.name,
  message: error.message,
  stack: error.stack ?? "",
});

/** Migrates the database and gives a server that is ready to `listen`. `close` releases everything. */
export const buildServer = async (
  services: Services,
  {
    logLevel = "warn",
    trustProxy = false,
    worker = true,
    requestsPerUserPerMinute = LIMITS.requestsPerUserPerMinute,
    requestSeconds = LIMITS.requestSeconds,
  }: ServerOptions = {},
): Promise<Api> => {
  const api: Api = Fastify({
    logger: { level: logLevel, serializers: { err: describeError } },
    // Every machine posts every 5 s, so only refusals and failures are logged.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy,
    bodyLimit: LIMITS.jsonBodyBytes,
    requestTimeout: requestSeconds * 1000,
    // Node's own defaults for these two, as shares of the whole.
    http: {
      headersTimeout: requestSeconds * 100,
      connectionsCheckingInterval: requestSeconds * 50,
    },
  }).withTypeProvider();
  const { log } = api;
  const tasks = AREAS.flatMap((area) => area.tasks ?? []);

  const bus = await openBus(services.databaseUrl, log).catch((cause) => {
    throw new Error(
      `PostgreSQL can't be used at DATABASE_URL (${cause.message || cause.code}). Check that it runs and has that database.`,
      { cause },
    );
  });
  const context = {
    ...services,
    ...connect(services.databaseUrl, log),
    bus,
    log,
  };
  api.decorate("context", context);
  api.decorate(
    "recordHooks",
    AREAS.flatMap((area) => area.hooks ?? []),
  );
  api.addHook("onClose", async () => {
    await Promise.all([bus.close(), context.pool.end()]);
  });

  try {
    await migrate(context.db, workerOptions(context, tasks));
    api.decorate("cursors", await cursorsFor(context.db));

    answerErrors(api);
    await registerPlugins(api);
    guardRoutes(api, requestsPerUserPerMinute);
    await serveOpenApi(api);
    serveHealth(api);
    for (const { routes } of AREAS) {
      await api.register(async (scope: Api) => routes?.(scope));
    }

    if (worker) api.addHook("onClose", await startWorker(context, tasks));
    return api;
  } catch (error) {
    await api.close();
    throw error;
  }
};

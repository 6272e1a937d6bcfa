import cors from "@fastify/cors";
import serveFiles from "@fastify/static";
import type { Paper } from "@fencerow/app/device/sharing";
import type { Browser } from "@playwright/test";
import Fastify, { type FastifyInstance } from "fastify";
import type { DevServer } from "./devServer";
import { printToPdf } from "./print";
import { type Relay, startRelay } from "./relay";
import type { ServerSwitches, WorkbenchState } from "../workbenchState";

export interface WorkbenchOptions {
  /** With only an address there is no side panel. */
  server: DevServer | { url: string };
  browser: () => Promise<Browser>;
  /** The app is either an exported folder for the workbench to serve, or served by Expo on another port. */
  app: { folder: string } | { port: string };
}

export interface Workbench {
  url: string;
  relay: Relay;
  close(): Promise<void>;
}

const LARGEST_REPORT_BYTES = 64 * 1024 * 1024;
const LETTERS_SHOWN = 2;

const servePanel = (http: FastifyInstance, server: DevServer): void => {
  http.get("/workbench/places", () => server.places());
  http.get("/workbench/state", async (): Promise<WorkbenchState> => ({
    letters: server.mailbox.slice(-LETTERS_SHOWN).reverse(),
    switches: server.switches,
  }));
  http.post<{ Body: Partial<ServerSwitches> }>(
    "/workbench/switches",
    async ({ body }, reply) => {
      server.setSwitches(body);
      return reply.code(204).send();
    },
  );
};

/** Serves what a browser can't do by itself: the side panel's data, the phone's signal and its printer. */
export const startWorkbench = async ({
  server,
  browser,
  app,
}: WorkbenchOptions): Promise<Workbench> => {
  const relay = await startRelay(server.url);
  const http = Fastify({
    bodyLimit: LARGEST_REPORT_BYTES,
    forceCloseConnections: true,
  });
  if ("folder" in app) await http.register(serveFiles, { root: app.folder });
  else
    await http.register(cors, {
      origin: [`http://localhost:${app.port}`, `http://127.0.0.1:${app.port}`],
    });

  http.get("/workbench/api-url", async () => relay.url);
  if ("switches" in server) servePanel(http, server);
  http.post<{ Body: { on: boolean } }>(
    "/workbench/signal",
    async ({ body }, reply) => {
      relay.setSignal(body.on);
      return reply.code(204).send();
    },
  );
  http.post<{ Body: { html: string; paper: Paper } }>(
    "/workbench/print",
    async ({ body }) => printToPdf(await browser(), body.html, body.paper),
  );

  return {
    url: await http.listen({ host: "127.0.0.1", port: 0 }),
    relay,
    close: async () => {
      relay.close();
      await http.close();
    },
  };
};

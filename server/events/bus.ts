import type { FastifyBaseLogger } from "fastify";
import pLimit from "p-limit";
import { type Client, escapeIdentifier } from "pg";
import { newClient } from "../database/connect";
import { EVENTS_CHANNEL, type SampleEvent, type ServerEvent } from "./events";

/** "reconnected" says that events may have been missed. */
export type BusEvent = ServerEvent | SampleEvent | { type: "reconnected" };
type Listener = (event: BusEvent) => void | Promise<void>;

export interface EventBus {
  /** Returns the way to unsubscribe. */
  subscribe(listener: Listener): () => void;
  /** Resolves once this channel's events reach the subscribers too. */
  addChannel(name: string): Promise<void>;
  dropChannel(name: string): Promise<void>;
  close(): Promise<void>;
}

const RETRY_MS = 500;

const listenTo = (channel: string): string =>
  `listen ${escapeIdentifier(channel)}`;

export const openBus = async (
  databaseUrl: string,
  log: FastifyBaseLogger,
): Promise<EventBus> => {
  const listeners = new Set<Listener>();
  const channels = new Set([EVENTS_CHANNEL]);
  const inTurn = pLimit(1);
  let client: Client;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let closed = false;

  const deliver = (event: BusEvent) =>
    listeners.forEach(async (listener) => {
      try {
        await listener(event);
      } catch (error) {
        log.error({ err: error }, `Handling a ${event.type} event failed`);
      }
    });

  const listen = async () => {
    const next = newClient(databaseUrl);
    client = next;
    next.on("error", (error) =>
      log.warn(`Lost the connection for live events: ${error.message}`),
    );
    next.on("notification", ({ payload = "" }) => deliver(JSON.parse(payload)));
    try {
      await next.connect();
      await next.query([...channels].map(listenTo).join(";"));
    } catch (error) {
      await next.end();
      throw error;
    }
    next.once("end", listenAgain);
  };

  const listenAgain = () => {
    if (closed) return;
    retry = setTimeout(
      () =>
        inTurn(listen).then(
          () => deliver({ type: "reconnected" }),
          listenAgain,
        ),
      RETRY_MS,
    );
  };

  // A failure means a lost connection, and the next one listens afresh.
  const tell = async (statement: string) => {
    await inTurn(() => client.query(statement)).catch(() => {});
  };

  await listen();
  return {
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    addChannel: (name) => {
      channels.add(name);
      return tell(listenTo(name));
    },
    dropChannel: (name) => {
      channels.delete(name);
      return tell(`unlisten ${escapeIdentifier(name)}`);
    },
    close: async () => {
      closed = true;
      clearTimeout(retry);
      await client.end();
    },
  };
};

import type { FastifyBaseLogger } from "fastify";
import type { Client } from "pg";
import { newClient } from "../database/connect";
import { EVENTS_CHANNEL, type ServerEvent } from "./events";

/** "reconnected" says that events may have been missed. */
export type BusEvent = ServerEvent | { type: "reconnected" };
type Listener = (event: BusEvent) => void | Promise<void>;

export interface EventBus {
  /** Returns the way to unsubscribe. */
  subscribe(listener: Listener): () => void;
  close(): Promise<void>;
}

const RETRY_MS = 500;

export const openBus = async (
  databaseUrl: string,
  log: FastifyBaseLogger,
): Promise<EventBus> => {
  const listeners = new Set<Listener>();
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
      await next.query(`listen ${EVENTS_CHANNEL}`);
    } catch (error) {
      await next.end();
      throw error;
    }
    next.once("end", listenAgain);
  };

  const listenAgain = () => {
    if (closed) return;
    retry = setTimeout(
      () => listen().then(() => deliver({ type: "reconnected" }), listenAgain),
      RETRY_MS,
    );
  };

  await listen();
  return {
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: async () => {
      closed = true;
      clearTimeout(retry);
      await client.end();
    },
  };
};

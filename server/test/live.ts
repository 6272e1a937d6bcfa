import { once } from "node:events";
import type { LiveEvent } from "@fencerow/core/api/live";
import { WebSocket } from "ws";
import type { Context } from "../context";
import { SAMPLES_CHANNEL } from "../events/events";
import { sampleValues } from "./machines";

/** Opens `/live`, subscribes, and waits for the answer. */
export const openLive = async (
  url: string,
  token: string,
  subscription: object = {},
) => {
  const socket = new WebSocket(`${url.replace("http", "ws")}/live`, {
    headers: { authorization: `Bearer ${token}` },
  });
  const events: LiveEvent[] = [];
  socket.on("message", (data) => events.push(JSON.parse(String(data))));
  const closed = new Promise<number>((resolve) =>
    socket.once("close", resolve),
  );
  await once(socket, "open");
  socket.send(JSON.stringify({ type: "subscribe", ...subscription }));
  await once(socket, "message");
  return {
    socket,
    events,
    /** Resolves to the close code. */
    closed,
    ofType: (type: string) => events.filter((event) => event.type === type),
  };
};

/** A burst of live samples, far faster than a device could post them. */
export const sendLive = async (
  { context }: { context: Context },
  farmId: string,
  machineId: string,
  count: number,
) => {
  const events = Array.from({ length: count }, (_, engineRpm) =>
    JSON.stringify({
      type: "sample",
      farmId,
      machineId,
      input: sampleValues({ engineRpm }),
    }),
  );
  await context.pool.query("select pg_notify($1, unnest($2::text[]))", [
    SAMPLES_CHANNEL + farmId,
    events,
  ]);
};

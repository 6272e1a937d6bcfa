import { once } from "node:events";
import type { LiveEvent } from "@fencerow/core/api/live";
import { WebSocket } from "ws";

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

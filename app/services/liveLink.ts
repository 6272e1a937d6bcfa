import {
  LIVE_PROTOCOL,
  type LiveEvent,
  type Subscription,
} from "@fencerow/core/api/live";
import { backOffMs } from "./pacing";

/** Two missed heartbeats. A link that dies in a valley gives no close event. */
const SILENCE_MS = 55_000;

/** A phone's socket takes headers as a third argument. A browser's ignores it and relies on the subprotocol. */
type SocketWithHeaders = new (
  url: string,
  protocols: string[],
  options: { headers: Record<string, string> },
) => WebSocket;

export interface LiveLink {
  /** Connects now, unless already connected, and from then on reconnects with back-off. */
  open(): void;
  close(): void;
}

interface LiveOptions {
  apiUrl: string;
  token: string;
  onEvent(event: LiveEvent): void;
  /** The link dropped, or couldn't be made. */
  onLost(): void;
}

export const createLiveLink = ({
  apiUrl,
  token,
  onEvent,
  onLost,
}: LiveOptions): LiveLink => {
  const url = `${apiUrl.replace(/^http/, "ws").replace(/\/$/, "")}/live`;
  let socket: WebSocket | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;

  const after = (delayMs: number, action: () => void): void => {
    clearTimeout(timer);
    timer = setTimeout(action, delayMs);
  };

  const close = (): void => {
    clearTimeout(timer);
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    socket = null;
  };

  const lose = (): void => {
    close();
    failures += 1;
    after(backOffMs(failures), open);
    onLost();
  };

  const open = (): void => {
    if (socket) return;
    socket = new (WebSocket as unknown as SocketWithHeaders)(
      url,
      [LIVE_PROTOCOL, token],
      { headers: { Authorization: `Bearer ${token}` } },
    );
    after(SILENCE_MS, lose);
    socket.onclose = lose;
    socket.onopen = () =>
      socket?.send(
        JSON.stringify({ type: "subscribe" } satisfies Subscription),
      );
    socket.onmessage = ({ data }) => {
      const event = JSON.parse(data) as LiveEvent;
      if (event.type === "refused") return lose();
      // A link that drops straight after subscribing must still back off.
      if (event.type === "heartbeat") failures = 0;
      after(SILENCE_MS, lose);
      onEvent(event);
    };
  };

  return { open, close };
};

import { once } from "node:events";
import { createServer, type ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";

type Answer = (response: ServerResponse) => unknown;

export const json =
  (body: unknown): Answer =>
  (response) =>
    response.end(JSON.stringify(body));

export const BROKEN_ANSWERS: [string, Answer][] = [
  ["a 500", (response) => response.writeHead(500).end("secret detail")],
  [
    "a web page",
    (response) => response.end("<html>Sign in to the Wi-Fi</html>"),
  ],
  ["nothing", (response) => response.end()],
  ["a dropped connection", (response) => response.destroy()],
  ["other JSON", json({ error: true, reason: "No data" })],
];

/** A feed on loopback that gives whatever `answer` is set to. */
export const startFeedServer = async () => {
  const server = createServer((request, response) => {
    feed.requests.push(new URL(request.url!, feed.url));
    feed.answer(response);
  });
  // An idle socket that closes just as it is reused would look like a feed that is down.
  server.keepAliveTimeout = 0;
  await once(server.listen(0, "127.0.0.1"), "listening");

  const feed = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requests: [] as URL[],
    answer: json(null),
    close: () => {
      server.close();
      server.closeAllConnections();
    },
  };
  return feed;
};

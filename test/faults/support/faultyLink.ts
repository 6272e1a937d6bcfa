import { once } from "node:events";
import { createServer, request, type IncomingMessage } from "node:http";
import type { AddressInfo } from "node:net";
import { buffer } from "node:stream/consumers";
import { SERVER_TIME_HEADER } from "@fencerow/core/api/envelopes";
import type { TestServer } from "@fencerow/server/test/server";

export type Fault =
  | "lost request"
  | "lost reply"
  | "repeat"
  | "captive portal"
  | "proxy 413"
  | "proxy 502"
  | 401
  | 408
  | 429
  | 500;

/** It may take its time, to hold a request back. */
type FaultPlan = (
  method: string,
  path: string,
) => Fault | null | Promise<Fault | null>;

const headerBytes = ({ rawHeaders }: IncomingMessage) =>
  rawHeaders.join(": ").length;

/** A loopback proxy between one phone and the test's server. Each run of the app has its own address on it. */
export const startFaultyLink = async (server: TestServer) => {
  const link = {
    plan: (() => null) as FaultPlan,
    run: 0,
    bytes: 0,
    requests: [] as string[],
  };

  const proxy = createServer(async (incoming, outgoing) => {
    const [, run, path = ""] = /^\/(\d+)(.*)$/.exec(incoming.url ?? "") ?? [];
    const { method = "GET", headers } = incoming;

    const forward = async (body: Buffer) => {
      const sent = request(server.url + path, { method, headers }).end(body);
      const [reply] = (await once(sent, "response")) as [IncomingMessage];
      const replyBody = await buffer(reply);
      link.bytes +=
        headerBytes(incoming) +
        body.length +
        headerBytes(reply) +
        replyBody.length;
      return { reply, replyBody };
    };
    const page = (status: number) =>
      outgoing
        .writeHead(status, { "content-type": "text/html" })
        .end("<h1>Guest network</h1>");

    try {
      const body = await buffer(incoming);
      if (Number(run) !== link.run) return outgoing.destroy();
      link.requests.push(`${method} ${path}`);
      const fault = await link.plan(method, path);
      if (fault === "lost request") return outgoing.destroy();
      if (fault === "captive portal") return page(200);
      if (fault === "proxy 413") return page(413);
      if (fault === "proxy 502") return page(502);
      if (typeof fault === "number") {
        return outgoing
          .writeHead(fault, {
            "content-type": "application/json",
            [SERVER_TIME_HEADER]: server.clock.now().toISOString(),
          })
          .end(JSON.stringify({ code: "fault", message: `Fault ${fault}.` }));
      }

      if (fault === "repeat") await forward(body);
      const { reply, replyBody } = await forward(body);
      if (fault === "lost reply") return outgoing.destroy();
      outgoing.writeHead(reply.statusCode ?? 500, reply.headers).end(replyBody);
    } catch {
      outgoing.destroy();
    }
  });
  // An idle socket that closes just as it is reused would be a fault that nobody planned.
  proxy.keepAliveTimeout = 0;
  await once(proxy.listen(0, "127.0.0.1"), "listening");

  return Object.assign(link, {
    url: () =>
      `http://127.0.0.1:${(proxy.address() as AddressInfo).port}/${link.run}`,
    close: () => proxy.close().closeAllConnections(),
  });
};

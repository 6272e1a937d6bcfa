import { once } from "node:events";
import { readFileSync } from "node:fs";
import {
  createServer,
  type IncomingMessage,
  type ServerResponse,
} from "node:http";
import type { AddressInfo } from "node:net";
import { basename, join } from "node:path";
import { type Bounds, boundsMeet } from "@fencerow/core/geometry/shapes";

interface StacItem {
  bbox: Bounds;
  properties: { datetime: string };
  assets: Record<string, { href: string }>;
}

export interface ServedScene {
  item: StacItem;
  files: Record<string, Buffer>;
}

type Intercept = (
  request: IncomingMessage,
  response: ServerResponse,
) => unknown;

/** The scenes of a folder that holds `items.json` and the files that it names. */
export const scenesInFolder = (folder: string) =>
  JSON.parse(readFileSync(join(folder, "items.json"), "utf8")).features.map(
    (item: StacItem) => {
      const files: ServedScene["files"] = {};
      for (const asset of Object.values(item.assets)) {
        const path = `/${basename(folder)}/${asset.href.replace("./", "")}`;
        files[path] = readFileSync(join(folder, asset.href));
        asset.href = path;
      }
      return { item, files };
    },
  );

/**
 * A STAC catalogue on loopback that pages its search and serves byte ranges.
 * `scenes` is a list of `{ item, files }` and may be changed while it runs.
 * `intercept(request, response)` answers a request instead by returning something truthy.
 */
export const startStacServer = async (
  scenes: ServedScene[] = [],
  { pageSize = 10 } = {},
) => {
  const search = (url: URL): object => {
    const bounds = url.searchParams
      .get("bbox")!
      .split(",")
      .map(Number) as Bounds;
    const [from, to] = url.searchParams
      .get("datetime")!
      .split("/")
      .map(Date.parse) as [number, number];
    const start = Number(url.searchParams.get("start"));
    const found = catalogue.scenes
      .map((scene) => scene.item)
      .filter(({ bbox, properties }) => {
        const time = Date.parse(properties.datetime);
        const [west, south, east, north] = bbox;
        const halves: Bounds[] =
          west > east
            ? [
                [west, south, 180, north],
                [-180, south, east, north],
              ]
            : [bbox];
        return (
          halves.some((half) => boundsMeet(half, bounds)) &&
          time >= from &&
          time <= to
        );
      });
    const end = start + pageSize;
    url.searchParams.set("start", String(end));
    return {
      type: "FeatureCollection",
      features: found.slice(start, end),
      links: end < found.length ? [{ rel: "next", href: url.href }] : [],
    };
  };

  const server = createServer((request, response): unknown => {
    catalogue.requests.push(request.url!);
    if (catalogue.intercept?.(request, response)) return;
    const url = new URL(request.url!, catalogue.url);
    if (url.pathname === "/search")
      return response.end(JSON.stringify(search(url)));

    const scene = catalogue.scenes.find(({ files }) => files[url.pathname]);
    if (!scene) return response.writeHead(404).end();
    const file = scene.files[url.pathname]!;
    const [first, last] = request.headers.range?.match(/\d+/g) ?? [];
    if (!first)
      return response.setHeader("content-length", file.length).end(file);
    const part = file.subarray(Number(first), Number(last ?? Infinity) + 1);
    response.writeHead(206, {
      "content-length": part.length,
      "content-range": `bytes ${first}-${Number(first) + part.length - 1}/${file.length}`,
    });
    response.end(part);
  });
  // An idle socket that closes just as it is reused would look like a feed that is down.
  server.keepAliveTimeout = 0;
  await once(server.listen(0, "127.0.0.1"), "listening");

  const catalogue = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    scenes,
    requests: [] as string[],
    intercept: null as Intercept | null,
    close: async () => {
      server.close();
      server.closeAllConnections();
    },
  };
  return catalogue;
};

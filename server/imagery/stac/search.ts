import { type Bounds, boundsMeet } from "@fencerow/core/geometry/shapes";
import { z } from "zod";
import type { SceneQuery } from "../feed";
import type { Download } from "../../feeds/download";
import { type Item, parseItem, withoutSuperseded } from "./items";

const PAGE_SIZE = 100;
const MAX_PAGES = 500;

const linkSchema = z.object({
  rel: z.string(),
  href: z.string(),
  method: z.string().optional(),
  body: z.record(z.string(), z.unknown()).optional(),
  merge: z.boolean().optional(),
});

const pageSchema = z.object({
  features: z.array(z.unknown()),
  links: z.array(linkSchema).default([]),
});

interface PageRequest {
  url: URL;
  body?: string;
}

const nextRequest = (
  link: z.infer<typeof linkSchema>,
  searchUrl: URL,
  terms: object,
): PageRequest => {
  const linked = new URL(link.href, searchUrl);
  return {
    // A catalogue behind a proxy links to its inner address. Only the paging token is taken from that.
    url:
      linked.origin === searchUrl.origin
        ? linked
        : new URL(linked.search, searchUrl),
    body:
      link.method === "POST"
        ? JSON.stringify({ ...(link.merge && terms), ...link.body })
        : undefined,
  };
};

const readPage = async (download: Download, { url, body }: PageRequest) => {
  const reply = await download(
    url,
    body
      ? {
          method: "POST",
          body,
          headers: { "content-type": "application/json" },
        }
      : {},
  );
  const page = pageSchema.parse(JSON.parse(reply.bytes.toString()));
  return { ...page, url: reply.url };
};

/** A scene across the 180th meridian ends west of where it starts. This counts on past 180° from the side of `lon`. */
const unwrapped = ([west, south, east, north]: Bounds, lon: number): Bounds => {
  const turn = west > east ? 360 : 0;
  return lon > 0
    ? [west, south, east + turn, north]
    : [west - turn, south, east, north];
};

/** Every page of a STAC item search. One malformed item doesn't lose the others. */
export const searchItems = async (
  download: Download,
  searchUrl: URL,
  collection: string,
  { bounds, from, to }: SceneQuery,
): Promise<Item[]> => {
  const [west, south, east, north] = bounds;
  const terms = {
    collections: [collection],
    bbox: [Math.max(west, -180), south, Math.min(east, 180), north],
    datetime: `${from.toISOString()}/${to.toISOString()}`,
    limit: PAGE_SIZE,
  };
  let request: PageRequest = { url: new URL(searchUrl) };
  for (const [name, value] of Object.entries(terms))
    request.url.searchParams.set(name, String(value));

  const items = new Map<string, Item>();
  const asked = new Set<string>();
  let itemFault: unknown;
  while (!asked.has(JSON.stringify(request))) {
    if (asked.add(JSON.stringify(request)).size > MAX_PAGES)
      throw new Error(`The catalogue's answer runs past ${MAX_PAGES} pages.`);
    const { features, links, url } = await readPage(download, request);
    for (const feature of features) {
      try {
        const item = parseItem(feature, url);
        items.set(item.id, { ...item, bounds: unwrapped(item.bounds, west) });
      } catch (fault) {
        itemFault = fault;
      }
    }
    const next = links.find((link) => link.rel === "next");
    if (!next || features.length === 0) break;
    request = nextRequest(next, searchUrl, terms);
  }
  if (itemFault && items.size === 0) {
    throw new Error("None of the catalogue's items can be read.", {
      cause: itemFault,
    });
  }
  return withoutSuperseded(
    [...items.values()].filter(
      (item) =>
        item.takenAt >= from &&
        item.takenAt <= to &&
        boundsMeet(item.bounds, bounds),
    ),
  );
};

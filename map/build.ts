import {
  existsSync,
  mkdirSync,
  readFileSync,
  statSync,
  writeFileSync,
} from "node:fs";
import { resolve } from "node:path";
import { pageHtml } from "./pageHtml";
import { cutTiles } from "./tiles/cutTiles";

const here = (path: string): string => resolve(import.meta.dirname, path);

const OUTPUT = here("dist/html.js");
const SOURCE_LIST = here("dist/sources.json");
const BUILD_SOURCES = [
  "build.ts",
  "pageHtml.ts",
  "tiles/cutTiles.ts",
  "../package-lock.json",
];

const changedAt = (path: string): number | undefined =>
  statSync(here(path), { throwIfNoEntry: false })?.mtimeMs;

const isFresh = (): boolean => {
  if (!existsSync(SOURCE_LIST)) return false;
  const builtAt = changedAt(OUTPUT) ?? 0;
  const sources: string[] = JSON.parse(readFileSync(SOURCE_LIST, "utf8"));
  return sources.every((path) => (changedAt(path) ?? Infinity) < builtAt);
};

if (!isFresh()) {
  const { html, sources } = await pageHtml();
  const tiles = Object.fromEntries(
    Object.entries(cutTiles()).map(([key, tile]) => [
      key,
      JSON.stringify(tile),
    ]),
  );
  mkdirSync(here("dist"), { recursive: true });
  writeFileSync(
    OUTPUT,
    `export const MAP_HTML = ${JSON.stringify(html)};\nexport const BASE_TILES = ${JSON.stringify(tiles)};\n`,
  );
  writeFileSync(SOURCE_LIST, JSON.stringify([...BUILD_SOURCES, ...sources]));
  console.log(`Built the map page: ${(html.length / 1e6).toFixed(1)} MB.`);
}

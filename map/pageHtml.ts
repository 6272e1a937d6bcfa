import { build } from "esbuild";

// Whatever text reaches the page, it can load nothing.
const POLICY =
  "default-src 'none'; img-src data:; style-src 'unsafe-inline'; script-src 'unsafe-inline'";

/** The map page as one string, and the source files that went into it, relative to this folder. */
export const pageHtml = async (): Promise<{
  html: string;
  sources: string[];
}> => {
  const { outputFiles, metafile } = await build({
    absWorkingDir: import.meta.dirname,
    entryPoints: ["page/main.ts", "page/page.css"],
    outdir: "dist",
    bundle: true,
    minify: true,
    write: false,
    metafile: true,
    target: "es2020",
    // Leaflet's own marker and control pictures, which the page never shows.
    loader: { ".png": "empty" },
  });
  const output = (ending: string): string =>
    outputFiles.find(({ path }) => path.endsWith(ending))!.text;
  const html = [
    '<!doctype html><html lang="en"><head><meta charset="utf-8"><title>Map</title>',
    `<meta http-equiv="Content-Security-Policy" content="${POLICY}">`,
    '<meta name="viewport" content="width=device-width, initial-scale=1">',
    `<style>${output(".css")}</style></head><body><div id="map"></div>`,
    `<script>${output(".js")}</script></body></html>`,
  ].join("");
  return {
    html,
    sources: Object.keys(metafile.inputs),
  };
};

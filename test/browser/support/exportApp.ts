import { execSync } from "node:child_process";
import { createHash } from "node:crypto";
import { existsSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { globSync } from "tinyglobby";
import { runExpo } from "../../../dev/expo";

const ROOT = fileURLToPath(new URL("../../..", import.meta.url));

// A development build is slower, but React's warnings then fail the tests too.
const BUILD =
  process.env.BROWSER_BUILD === "development" ? "development" : "production";

export const EXPORTED_APP = join(ROOT, "dev/dist", BUILD);

const hashSources = () =>
  globSync(
    [
      "{app,core,map,dev/browser}/**",
      "dev/*",
      "dev/demo/accounts.ts",
      "package-lock.json",
    ],
    {
      cwd: ROOT,
      ignore: [
        "**/node_modules/**",
        "app/{dist,ios,android}/**",
        "**/test/**",
        "**/*.test.*",
      ],
    },
  )
    .sort()
    .reduce(
      (hash, path) => hash.update(path).update(readFileSync(join(ROOT, path))),
      createHash("sha256"),
    )
    .digest("hex");

/** Exports the browser entry, unless the last export was made from the same sources. */
export default async function exportApp() {
  execSync("npm run --silent build:map", { cwd: ROOT, stdio: "inherit" });
  const stamp = join(EXPORTED_APP, "sources.sha256");
  const hash = hashSources();
  if (existsSync(stamp) && readFileSync(stamp, "utf8") === hash) return;

  await runExpo("dev", [
    "export",
    "--platform",
    "web",
    "--no-minify",
    "--output-dir",
    EXPORTED_APP,
    ...(BUILD === "development" ? ["--dev"] : []),
  ]);
  writeFileSync(stamp, hash);
}

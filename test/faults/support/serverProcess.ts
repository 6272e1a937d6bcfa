import { spawn } from "node:child_process";
import { once } from "node:events";
import { fileURLToPath } from "node:url";
import { eventually } from "./eventually";

const ROOT = fileURLToPath(new URL("../../..", import.meta.url));

/** The production entry, as `npm start` runs it, with no settings but these. */
export const spawnServer = (settings: Record<string, string>) => {
  const postgres = Object.entries(process.env).filter(([name]) =>
    name.startsWith("PG"),
  );
  const child = spawn(process.execPath, ["--import", "tsx", "server/main.ts"], {
    cwd: ROOT,
    env: { ...Object.fromEntries(postgres), ...settings },
  });
  let output = "";
  for (const stream of [child.stdout, child.stderr]) {
    stream.on("data", (chunk) => (output += chunk));
  }
  const exitCode: Promise<number | null> = once(child, "close").then(
    ([code]) => code,
  );

  return {
    output: () => output,
    exitCode,
    listening: async () => {
      const url = await eventually(() => {
        const url = /listening at (http:[^"]+)/.exec(output)?.[1];
        if (!url && child.exitCode === null)
          throw new Error(`Not listening yet:\n${output}`);
        return url;
      });
      if (!url) throw new Error(`The server ended:\n${output}`);
      return url;
    },
    signal: (name: NodeJS.Signals) => {
      child.kill(name);
      return exitCode;
    },
  };
};

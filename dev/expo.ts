import { type ChildProcessByStdio, spawn } from "node:child_process";
import { once } from "node:events";
import { createRequire } from "node:module";
import type { Readable } from "node:stream";
import { text } from "node:stream/consumers";
import { fileURLToPath } from "node:url";

const CLI = createRequire(import.meta.url).resolve("expo/bin/cli");

/** Keeps Expo's tools from calling Expo's servers or opening windows. */
const ON_THIS_MACHINE = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
  EXPO_NO_TYPESCRIPT_SETUP: "1",
  BROWSER: "none",
};

export const spawnExpo = (
  project: "app" | "dev",
  args: string[],
  env: Record<string, string> = {},
): ChildProcessByStdio<null, Readable, null> =>
  spawn(process.execPath, [CLI, ...args], {
    cwd: fileURLToPath(new URL(`../${project}`, import.meta.url)),
    env: { ...process.env, ...ON_THIS_MACHINE, ...env },
    stdio: ["ignore", "pipe", "inherit"],
  });

export const runExpo = async (
  ...command: Parameters<typeof spawnExpo>
): Promise<void> => {
  const expo = spawnExpo(...command);
  const [output, [code]] = await Promise.all([
    text(expo.stdout),
    once(expo, "exit"),
  ]);
  if (code !== 0)
    throw new Error(`expo ${command[1].join(" ")} failed.\n${output}`);
};

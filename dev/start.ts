import { once } from "node:events";
import { createServer } from "node:net";
import { setTimeout as sleep } from "node:timers/promises";
import { createDatabaseIfMissing } from "@fencerow/server/database/admin";
import { type Browser, chromium } from "@playwright/test";
import { chromiumOptions } from "./chromium";
import { spawnExpo } from "./expo";
import { startDemoServer } from "./server/demoServer";
import { startWorkbench } from "./server/workbench";
import { loadSettings } from "./settings";

const { DATABASE_URL, HOST, PORT, APP_PORT, MEDIA_DIR } = loadSettings();
const appUrl = `http://localhost:${APP_PORT}`;

const giveUp = (advice: string): never => {
  console.error(advice);
  process.exit(1);
};

const requireFreePort = async (
  setting: string,
  host: string,
  port: string,
): Promise<void> => {
  try {
    const probe = createServer().listen(Number(port), host);
    await once(probe, "listening");
    await once(probe.close(), "close");
  } catch {
    giveUp(
      `${host}:${port} is not free: stop what is using it, or set ${setting} in .env.`,
    );
  }
};

// All state is in PostgreSQL and the media folder, so there is nothing to wait for.
for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"])
  process.on(signal, () => process.exit());

await createDatabaseIfMissing(DATABASE_URL).catch(
  (error: NodeJS.ErrnoException) =>
    giveUp(
      `PostgreSQL can't be used (${error.message || error.code}): start it, or put DATABASE_URL=postgres://user:password@host:5432/fencerow_dev in .env.`,
    ),
);
await requireFreePort("PORT", HOST, PORT);
await requireFreePort("APP_PORT", "localhost", APP_PORT);

const server = await startDemoServer(
  {
    databaseUrl: DATABASE_URL,
    mediaDir: MEDIA_DIR,
    host: HOST,
    port: Number(PORT),
    onLetter: ({ to, code }) =>
      console.log(`Mail for ${to}: sign-in code ${code}`),
  },
  () => console.log("Making the demo farm. This happens once."),
);
await server.startMachines();

let printer: Promise<Browser> | undefined;
const workbench = await startWorkbench({
  server,
  app: { port: APP_PORT },
  browser: () =>
    (printer ??= chromium.launch(chromiumOptions()).catch((error: unknown) => {
      console.error(
        "PDFs need Chromium: install it, or set CHROMIUM_PATH in .env, and start again.",
      );
      throw error;
    })),
});

const expo = spawnExpo(
  "dev",
  ["start", "--web", "--localhost", "--port", APP_PORT],
  // Lazy bundling would make the first PDF wait for its library.
  { EXPO_PUBLIC_WORKBENCH_URL: workbench.url, EXPO_NO_METRO_LAZY: "1" },
);
expo.stdout.pipe(process.stdout);
expo.on("exit", (code) => process.exit(code));
process.on("exit", () => expo.kill());

console.log("Bundling the app.");
let page: Response | null;
while (!(page = await fetch(appUrl).catch(() => null))) await sleep(500);
// Expo bundles on the first request, which would otherwise be a long wait on a blank page.
for (const [, script] of (await page.text()).matchAll(/<script src="(.+?)"/g)) {
  await (await fetch(new URL(script!, appUrl))).arrayBuffer();
}

console.log(`
Fencerow is running. Open ${appUrl}
The server is at ${server.url}. Ctrl-C stops everything.
`);

import type { LaunchOptions } from "@playwright/test";
import { loadSettings } from "./settings";

/** The system's Chromium, able to reach nothing but this machine. */
export const chromiumOptions = (): LaunchOptions => ({
  executablePath: loadSettings().CHROMIUM_PATH,
  args: [
    "--disable-background-networking",
    "--disable-component-update",
    "--disable-sync",
    "--disable-quic",
    "--no-proxy-server",
    "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost",
  ],
});

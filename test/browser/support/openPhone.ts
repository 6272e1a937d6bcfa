import type { Browser, BrowserContextOptions } from "@playwright/test";
import { TOKEN_KEY } from "../../../app/services/storage/keys";
import {
  DEFAULT_SWITCHES,
  type Permission,
  secretKey,
  SWITCHES_KEY,
} from "../../../dev/browser/switchValues";
import {
  startWorkbench,
  type WorkbenchOptions,
} from "../../../dev/server/workbench";
import { EXPORTED_APP } from "./exportApp";
import { phoneControls, type Position, withAccuracy } from "./phone";
import { watchForProblems } from "./watchdog";

export interface PhoneOptions extends BrowserContextOptions {
  width?: number;
  deny?: Permission[];
  /** With none, the GPS has no fix. */
  position?: Position;
}

const PHONE_NAME = "test";

/** A new phone with the app open on it, signed in when there is a token. */
export const openPhone = async (
  {
    browser,
    server,
    problems,
  }: {
    browser: Browser;
    server: WorkbenchOptions["server"];
    problems: string[];
  },
  token: string | undefined,
  { width = 390, deny = [], position, ...contextOptions }: PhoneOptions = {},
) => {
  const workbench = await startWorkbench({
    server,
    browser: async () => browser,
    app: { folder: EXPORTED_APP },
  });
  const switches = {
    ...DEFAULT_SWITCHES,
    banners: false,
    denied: deny,
    position: withAccuracy(position ?? null),
  };
  const localStorage = [
    { name: SWITCHES_KEY, value: JSON.stringify(switches) },
    ...(token
      ? [{ name: secretKey(PHONE_NAME, TOKEN_KEY), value: token }]
      : []),
  ];

  const context = await browser.newContext({
    viewport: { width, height: 844 },
    storageState: {
      cookies: [],
      origins: [{ origin: workbench.url, localStorage }],
    },
    ...contextOptions,
  });
  watchForProblems(context, [workbench.url, workbench.relay.url], problems);
  const page = await context.newPage();
  await page.goto(`${workbench.url}/?phone=${PHONE_NAME}`);

  return {
    phone: phoneControls(page, workbench.relay),
    close: async () => {
      await context.close();
      await workbench.close();
    },
  };
};

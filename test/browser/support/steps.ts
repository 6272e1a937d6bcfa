import type { Locator, Page } from "@playwright/test";
import type { BrowserTestServer } from "./servers";

export const tap = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole("button", { name, exact: true }).click();

export const openFromMore = async (page: Page, name: string) => {
  await page.getByRole("tab", { name: "More" }).click();
  await tap(page, new RegExp(`^${name}`));
};

export const signIn = async (
  page: Page,
  server: BrowserTestServer,
  email: string,
) => {
  await page.getByLabel("Email").fill(email);
  await tap(page, "Send code");
  const code = page.getByRole("textbox", { name: "Code" });
  await code.waitFor();
  await code.fill(server.codeFor(email)!);
  await tap(page, "Sign in");
};

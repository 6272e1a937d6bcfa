import type { Locator, Page } from "@playwright/test";
import type { BrowserTestServer } from "./servers";

export const button = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole("button", { name, exact: true });

export const tap = (within: Page | Locator, name: string | RegExp) =>
  button(within, name).click();

export const choose = (page: Page, name: string) =>
  page.getByRole("radio", { name, exact: true }).click();

export const words = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true });

export const openTab = (page: Page, name: string) =>
  page.getByRole("tab", { name }).click();

export const openFromMore = async (page: Page, name: string) => {
  await openTab(page, "More");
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

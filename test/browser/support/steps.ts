import { expect, type Locator, type Page } from "@playwright/test";
import type { BrowserTestServer } from "./servers";

export const button = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole("button", { name, exact: true });

export const tap = (within: Page | Locator, name: string | RegExp) =>
  button(within, name).click();

export const choose = (page: Page, name: string) =>
  page.getByRole("radio", { name, exact: true }).click();

export const words = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true });

export const sees = async (page: Page, ...texts: (string | RegExp)[]) => {
  for (const text of texts)
    await expect(words(page, text).first()).toBeVisible();
};

export const tapEach = async (page: Page, ...names: (string | RegExp)[]) => {
  for (const name of names) await tap(page, name);
};

export const type = async (page: Page, texts: Record<string, string>) => {
  for (const [name, text] of Object.entries(texts))
    await page.getByRole("textbox", { name }).fill(text);
};

export const pick = async (page: Page, labels: Record<string, string>) => {
  for (const [name, label] of Object.entries(labels))
    await page.getByRole("combobox", { name }).selectOption({ label });
};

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

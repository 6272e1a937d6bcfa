import type { Role } from "@fencerow/core/records/member";
import { expect } from "@playwright/test";
import type { Phone } from "../phone";
import type { BrowserTestServer } from "../servers";

export type Step = (
  phone: Phone,
  server: BrowserTestServer,
) => Promise<unknown>;

export interface Stop {
  /** The route, then after a colon which of its views or dialogs. */
  name: string;
  /** Text that is there only once the steps have arrived. */
  shows: string | RegExp;
  /** The way from the stop before. */
  steps: Step[];
}

export interface Leg {
  /** With none, it starts at Sign in. */
  role: Role | null;
  stops: Stop[];
}

export const stop = (
  name: string,
  steps: Step[],
  shows: Stop["shows"],
): Stop => ({ name, steps, shows });

/** The open dialog, or else the whole page. */
const front = ({ page }: Phone) => page.locator("body, [role=dialog]").last();

const press =
  (role: "button" | "radio" | "tab") =>
  (name: string | RegExp): Step =>
  (phone) =>
    front(phone).getByRole(role, { name, exact: true }).first().click();

export const button = press("button");
export const radio = press("radio");
export const tab = press("tab");
export const back = button("Back");
export const cancel = button("Cancel");

export const type =
  (name: string | RegExp, text: string): Step =>
  (phone) =>
    front(phone).getByRole("textbox", { name }).fill(text);

/** Taps the full-screen map, so many pixels from its middle. */
export const tapMap =
  (right: number, down: number): Step =>
  async ({ page }) => {
    const map = page.getByTitle("Full-screen map");
    await map.contentFrame().locator(".scale").waitFor();
    const { x, y, width, height } = (await map.boundingBox())!;
    await page.mouse.click(x + width / 2 + right, y + height / 2 + down);
  };

export const goTo = async (
  { steps, shows }: Stop,
  phone: Phone,
  server: BrowserTestServer,
) => {
  for (const step of steps) await step(phone, server);
  await expect(
    front(phone).getByText(shows).filter({ visible: true }).first(),
  ).toBeVisible();
  await expect(
    phone.page.getByRole("progressbar", { name: "Loading" }),
  ).toHaveCount(0);
};

import type { Page } from "@playwright/test";
import axe from "axe-core";
import { TOUCH_TARGET } from "../../../../app/constants/theme";

const WCAG_A_AND_AA = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"];

const RAW_VALUES = {
  "an id": /\b[\da-f]{8}-[\da-f]{4}-/,
  "an enum value": /\b[a-z]+_[a-z]+\b/,
  // A file's name may end in one.
  "an ISO date": /\b\d{4}-\d\d-\d\d(?!\.[a-z])/,
  "a missing value": /\b(NaN|undefined|null|Infinity|Invalid Date)\b|\[object/,
};

const accessFaults = async (page: Page) => {
  if (!(await page.evaluate(() => "axe" in window)))
    await page.evaluate(axe.source);
  return page.evaluate(async (tags) => {
    const { violations } = await window.axe.run({
      runOnly: tags,
      iframes: false,
      resultTypes: ["violations"],
    });
    return violations.flatMap(({ id, nodes }) =>
      nodes.map(
        ({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`,
      ),
    );
  }, WCAG_A_AND_AA);
};

/** Runs in the page. */
const measure = (touchTarget: number) => {
  const CONTROLS =
    "button, input, select, textarea, [role=button], [role=radio], [role=checkbox], [role=tab], [role=slider]";
  const scrollsSideways = (element: Element | null): boolean =>
    element !== null &&
    (getComputedStyle(element).overflowX === "auto" ||
      scrollsSideways(element.parentElement));

  const faults: string[] = [];
  const words: string[] = [];
  for (const element of document.querySelectorAll<HTMLElement>("#root *")) {
    if (
      !element.checkVisibility({ visibilityProperty: true }) ||
      element.closest("[aria-hidden=true], svg")
    )
      continue;
    const label = element.ariaLabel ?? "";
    const name = label || element.textContent.replace(/\p{Private_Use}/gu, "");
    const text = [...element.childNodes]
      .map((node) => (node instanceof Text ? node.data : ""))
      .join("");
    words.push(label, text, (element as HTMLInputElement).value ?? "");

    const isControl = element.matches(CONTROLS);
    if (!isControl && !text.trim()) continue;
    const ink = document.createRange();
    ink.selectNodeContents(element);
    const { left, right, width, height } = (
      isControl ? element : ink
    ).getBoundingClientRect();
    if (isControl && !name.trim())
      faults.push(`A control has no name: ${element.outerHTML}`);
    if (isControl && Math.round(Math.min(width, height)) < touchTarget)
      faults.push(
        `"${name}" is only ${Math.round(width)} by ${Math.round(height)} px`,
      );
    if ((left < -1 || right > innerWidth + 1) && !scrollsSideways(element))
      faults.push(`"${name}" runs off the side`);
    if (!isControl && element.scrollWidth > element.clientWidth + 1)
      faults.push(`"${name}" is clipped`);
  }
  return { faults, words };
};

/** All that is wrong with what the phone is showing, in words. */
export const screenFaults = async (page: Page): Promise<string[]> => {
  // Text has no settled contrast while its dialog or toast fades in.
  await page.waitForFunction(() =>
    [
      ...document.querySelectorAll<HTMLElement>(
        "[style*=opacity]:has([role=dialog], [role=status])",
      ),
    ].every(({ style }) => style.opacity === "1"),
  );
  const { faults, words } = await page.evaluate(measure, TOUCH_TARGET);
  const raw = Object.entries(RAW_VALUES).flatMap(([what, pattern]) =>
    words
      .filter((text) => pattern.test(text))
      .map((text) => `"${text}" shows ${what}`),
  );
  return [...faults, ...raw, ...(await accessFaults(page))];
};

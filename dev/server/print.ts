import type { Paper } from "@fencerow/app/device/sharing";
import type { Browser } from "@playwright/test";

const POINTS_PER_INCH = 72;

/** Prints as Android's WebView does for expo-print: scripts off, nothing fetched, margins from the page's own CSS. */
export const printToPdf = async (
  browser: Browser,
  html: string,
  paper: Paper,
): Promise<Buffer> => {
  const page = await browser.newPage({
    javaScriptEnabled: false,
    offline: true,
  });
  try {
    await page.setContent(html, { timeout: 0 });
    return await page.pdf({
      width: `${paper.width / POINTS_PER_INCH}in`,
      height: `${paper.height / POINTS_PER_INCH}in`,
      printBackground: true,
    });
  } finally {
    await page.close();
  }
};

import { createDateFormat } from "@fencerow/core/units/dateFormat";
import type { Instant } from "@fencerow/core/units/dates";
import type { FormatSettings } from "@fencerow/core/units/format";
import { MARK_SVG } from "../constants/mark";
import type { Tone } from "../constants/theme";
import type { Paper } from "../device/sharing";
import { type Content, html, type Markup, trusted } from "./markup";
import { PAPER, PIXELS_PER_POINT } from "./paper";
import { reportStyles } from "./reportStyles";

const FOOTER_LOCALES = { metric: "en-GB", imperial: "en-US" };

/** "Sao Paulo time", from America/Sao_Paulo. */
export const zoneName = (timeZone: string): string =>
  timeZone.includes("/") && !timeZone.startsWith("Etc/")
    ? `${timeZone.replace(/.*\//, "").replace(/_/g, " ")} time`
    : timeZone;

/** A document ready to preview or print. */
export interface Report {
  title: string;
  footer: string;
  paper: Paper;
  html: string;
}

interface ReportParts {
  title: string;
  subtitle: string;
  format: FormatSettings;
  madeAt: Instant;
  /** CSS beyond the shared rules. */
  styles?: string;
  body: Content;
}

/** The body flows over as many pages as it needs, so no text is ever cut off. */
export const reportPage = ({
  title,
  subtitle,
  format: { units, timeZone },
  madeAt,
  styles = "",
  body,
}: ReportParts): Report => {
  const paper = PAPER[units];
  // The footer is set in a font that holds only Latin letters, so it can't follow the phone's language.
  const madeOn = createDateFormat(timeZone, FOOTER_LOCALES[units]).dateTime(
    madeAt,
  );
  const footer = `Made with Fencerow on ${madeOn} · times are ${zoneName(timeZone)}`;
  const screenWidth = Math.ceil(paper.width * PIXELS_PER_POINT);
  const page = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=${screenWidth}" />
        <meta name="format-detection" content="telephone=no" />
        <title>${title}</title>
        ${trusted(`<style>${reportStyles(units)}${styles}</style>`)}
      </head>
      <body>
        <header class="masthead">
          <div>
            <h1>${title}</h1>
            <p>${subtitle}</p>
          </div>
          ${trusted(MARK_SVG)}
        </header>
        <main>${body}</main>
        <footer>${footer}</footer>
      </body>
    </html>`;
  return { title, footer, paper, html: page.toString() };
};

/** A row of headline figures, each over its caption. */
export const figures = (
  items: { value: string | number; caption: string; tone?: Tone }[],
): Markup =>
  html`<div class="figures">
    ${items.map(
      ({ value, caption, tone }) =>
        html`<div>
          <b class="${tone}">${value}</b><span class="faint">${caption}</span>
        </div>`,
    )}
  </div>`;

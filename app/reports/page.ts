import type { UnitSystem } from "@fencerow/core/records/farm";
import { MARK_SVG } from "../constants/mark";
import type { Tone } from "../constants/theme";
import type { Paper } from "../device/sharing";
import { type Content, html, type Markup, trusted } from "./markup";
import { PAPER, PIXELS_PER_POINT } from "./paper";
import { reportStyles } from "./reportStyles";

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
  units: UnitSystem;
  /** The farm's date and time, with its zone, for the footer. */
  madeOn: string;
  /** CSS beyond the shared rules. */
  styles?: string;
  body: Content;
}

/** The body flows over as many pages as it needs, so no text is ever cut off. */
export const reportPage = ({
  title,
  subtitle,
  units,
  madeOn,
  styles = "",
  body,
}: ReportParts): Report => {
  const paper = PAPER[units];
  const footer = `Made with Fencerow on ${madeOn}`;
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

import type { Polygon } from "@fencerow/core/geometry/shapes";
import type { Grid } from "@fencerow/core/grid/grid";
import { seasonLabel } from "@fencerow/core/labels/labels";
import { joinWords, orBlank } from "@fencerow/core/labels/text";
import { KG_PER_T } from "@fencerow/core/units/conversions";
import type { Format } from "@fencerow/core/units/format";
import { causeInWords } from "@fencerow/core/yield/causeWords";
import type { FieldAccount } from "@fencerow/core/yield/fieldAccount";
import { hasYieldReadings, type ShownMap } from "@fencerow/core/yield/mapViews";
import {
  basisLabel,
  stateLabel,
  withheldSentence,
} from "@fencerow/core/yield/wording";
import { type Sum, workingsOf } from "@fencerow/core/yield/workings";
import { html, type Markup } from "../markup";
import { figures, type Report, reportPage } from "../page";
import { rampLegend } from "../picture/legend";
import { mapPicture } from "../picture/mapPicture";
import { CHART_NOTE } from "./chartLayout";
import { chartPicture } from "./chartPicture";
import {
  benchmarkBars,
  fieldHeadlines,
  gradeLabel,
  gradeTone,
  rankLabel,
} from "./headlines";
import { bar, methodNote, YIELD_STYLES } from "./pageParts";
import type { YieldSources } from "./sources";

/** With no yield map the picture is the boundary, over imagery where there is some. */
export interface FieldGround {
  boundary: Polygon;
  backdrop: Grid | null;
  credit: string | null;
  shown: ShownMap | null;
}

/** Half a page wide. */
const MAP_SIZE = { width: 340, height: 300 };

const mapFigure = (
  { row }: FieldAccount,
  { boundary, backdrop, credit, shown }: FieldGround,
  format: Format,
): Markup =>
  html`<figure>
    <h2>${shown ? "Yield map" : "The field"}<small>${shown?.unit}</small></h2>
    ${mapPicture({ ...MAP_SIZE, format, boundary, backdrop, layer: shown })}
    ${shown && rampLegend({ scale: shown.scale, format, factor: shown.factor })}
    <p class="faint">
      ${shown?.caption ?? (hasYieldReadings(row) && "The yield map was not on the phone when this was made.")}
      ${backdrop && credit}
    </p>
  </figure>`;

const sumTable = ({ heading, lines }: Sum): Markup =>
  html`<table class="close sum">
    <tr>
      <th colspan="2">${heading}</th>
    </tr>
    ${lines.map(
      ({ label, note, value, result }) =>
        html`<tr>
          <td>
            ${result ? html`<b>${label}</b>` : label}
            <span class="faint">${note}</span>
          </td>
          <td class="number">${result ? html`<b>${value}</b>` : value}</td>
        </tr>`,
    )}
  </table>`;

const comparison = (account: FieldAccount, format: Format): Markup => {
  const bars = benchmarkBars(account, format).map(
    ({ label, value, share, own }) =>
      html`<tr>
        <td>${label}</td>
        <td width="130">${bar(share, own)}</td>
        <td class="number">${value}</td>
      </tr>`,
  );
  const chart = chartPicture(account.table, format, account.row);
  return html`<div>
    ${
      chart &&
      html`<h2>Weighed against machine</h2>
        ${chart}
        <p class="faint">${CHART_NOTE}</p>`
    }
    ${
      bars.length > 0 &&
      html`<h2>Benchmarks<small>${rankLabel(account)}</small></h2>
        <table class="close">
          ${bars}
        </table>`
    }
  </div>`;
};

const loadsTable = (
  { row, loads }: FieldAccount,
  { format, binName }: YieldSources,
): Markup => {
  const { weight } = format.measures;
  const moisture = (pct: number | null): string =>
    orBlank(pct, (value) => format.percent(value, 1));
  return html`<h2>Loads</h2>
    <table class="close">
      <thead>
        <tr>
          <th>Weighed</th>
          <th>Ticket</th>
          <th>To</th>
          ${["Gross", "Tare", "Net"].map((name) => html`<th class="number">${name}, ${weight.unit}</th>`)}
          <th class="number">Moisture</th>
        </tr>
      </thead>
      ${loads.map(
        (load) =>
          html`<tr>
            <td class="tight">${format.dateTime(load.ts)}</td>
            <td>${load.ticket}</td>
            <td>${binName(load.binId)}</td>
            ${[load.grossKg, load.tareKg, load.netKg].map((kg) => html`<td class="number">${format.figure(kg, weight)}</td>`)}
            <td class="number">${moisture(load.moisturePct)}</td>
          </tr>`,
      )}
      <tr class="total">
        <td colspan="5">${format.count(loads.length, "load")}</td>
        <td class="number">
          ${format.figure(row.weighing.netT * KG_PER_T, weight)}
        </td>
        <td class="number">${moisture(row.weighing.moisturePct)}</td>
      </tr>
    </table>`;
};

export const fieldReport = (
  account: FieldAccount,
  ground: FieldGround,
  sources: YieldSources,
): Report => {
  const { row, basis, causes, loads } = account;
  const { format, farmName, now } = sources;
  const sums = workingsOf(row, basis, sources);
  const half = Math.ceil(sums.length / 2);
  const withheld = withheldSentence(row, sources);
  const dates =
    loads.length > 0 && format.dateRange(loads[0]!.ts, loads.at(-1)!.ts);
  const state = {
    value: gradeLabel(row.grade),
    caption: stateLabel(row, format).toLowerCase(),
    tone: gradeTone(row.grade),
  };

  return reportPage({
    title: `${row.fieldName} yield ${seasonLabel(row.season)}`,
    subtitle: joinWords(
      farmName,
      account.table.crop,
      format.area(row.season.areaHa),
      dates,
      basisLabel(row.terms, basis, format),
    ),
    format,
    madeAt: now(),
    styles: YIELD_STYLES,
    body: [
      figures([...fieldHeadlines(account, format), state]),
      withheld && html`<p class="panel">${withheld}</p>`,
      causes.map((cause) => {
        const { heading, text } = causeInWords(cause, row, basis, sources);
        return html`<p class="panel"><b>${heading}.</b> ${text}</p>`;
      }),
      html`<div class="columns">
        ${mapFigure(account, ground, format)}${comparison(account, format)}
      </div>`,
      sums.length > 0 &&
        html`<div class="keep">
          <h2>How it adds up</h2>
          <div class="columns">
            ${[sums.slice(0, half), sums.slice(half)].map((column) => html`<div>${column.map(sumTable)}</div>`)}
          </div>
        </div>`,
      methodNote(loads, sources),
      loads.length > 0 &&
        html`<section class="keep">${loadsTable(account, sources)}</section>`,
    ],
  });
};

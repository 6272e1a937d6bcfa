import { BLANK } from "@fencerow/core/labels/text";
import type { Load } from "@fencerow/core/records/load";
import type { Format } from "@fencerow/core/units/format";
import type { CropTable, TableLine } from "@fencerow/core/yield/table";
import {
  basisLabel,
  GRADE_LABELS,
  rowName,
} from "@fencerow/core/yield/wording";
import { html, type Markup } from "../markup";
import { type Report, reportPage } from "../page";
import { CHART_NOTE } from "./chartLayout";
import { chartPicture } from "./chartPicture";
import {
  cropHeadlines,
  cropNote,
  deviationLabel,
  gradeTone,
} from "./headlines";
import { bar, methodNote, YIELD_STYLES } from "./pageParts";
import { rowNotes } from "./rowNotes";
import type { YieldSources } from "./sources";

/** A table this short moves whole to the next page. */
const UNSPLIT_ROWS = 8;

const summary = (tables: readonly CropTable[], format: Format): Markup =>
  html`<table>
    <tr>
      <th>Crop</th>
      <th>Basis</th>
      <th class="number">Area</th>
      <th class="number">Area averaged</th>
      <th class="number">Average yield</th>
      <th class="number">Total</th>
      <th class="number">Change</th>
    </tr>
    ${tables.map((table) => {
      const [average, total, change] = cropHeadlines(table, format);
      return html`<tr>
        <td><b>${table.crop}</b></td>
        <td>${basisLabel(table.terms, table.basis, format)}</td>
        <td class="number">${format.area(table.areaHa)}</td>
        <td class="number">
          ${table.averagedCount > 0 ? format.area(table.averagedHa) : BLANK}
        </td>
        <td class="number"><b>${average!.value}</b></td>
        <td class="number">${total!.value}</td>
        <td class="number">
          ${change ? `${change.value} ${change.caption}` : BLANK}
        </td>
      </tr>`;
    })}
  </table>`;

const cropSection = (table: CropTable, format: Format): Markup => {
  if (table.lines.every(({ row }) => row.stage === "not_started")) {
    return html`<section class="keep">
      <h2>${table.crop}<small>Not started</small></h2>
      <p>
        ${table.lines.map(({ row }) => `${rowName(row)}, ${format.area(row.season.areaHa)}`).join(" · ")}
      </p>
    </section>`;
  }
  const mass = format.measures.mass(table.crop);
  const perArea = format.measures.yield(table.crop);
  const figure = (value: number | null, measure = perArea): string =>
    value === null ? BLANK : format.figure(value, measure);
  const fieldRow = (line: TableLine): Markup => {
    const { row, figures } = line;
    return html`<tr>
      <td>
        ${rowName(row)}
        <p class="faint">${rowNotes(line, table.basis, format).join(" · ")}</p>
      </td>
      <td class="number">${format.area(row.season.areaHa)}</td>
      <td class="number">${row.weighing.loadCount}</td>
      <td class="number">${figure(figures.weighedT, mass)}</td>
      <td class="number"><b>${figure(figures.weighedTPerHa)}</b></td>
      <td>
        ${figures.weighedTPerHa !== null && bar(figures.weighedTPerHa / table.topTPerHa, row.stage === "finished")}
      </td>
      <td class="number">${figure(figures.machineTPerHa)}</td>
      <td class="number ${gradeTone(row.grade)}">
        <b>${deviationLabel(row, format)}</b>
      </td>
      <td class="tight ${gradeTone(row.grade)}">
        ${row.grade && GRADE_LABELS[row.grade]}
      </td>
    </tr>`;
  };

  return html`<section class="${table.lines.length <= UNSPLIT_ROWS && "keep"}">
    <h2>
      ${table.crop}<small
        >${basisLabel(table.terms, table.basis, format)}</small
      >
    </h2>
    <table class="fixed close">
      <thead>
        <tr>
          <th>Field</th>
          <th class="number" width="76">Area</th>
          <th class="number" width="46">Loads</th>
          <th class="number" width="76">Grain<br />${mass.unit}</th>
          <th class="number" width="64">Weighed<br />${perArea.unit}</th>
          <th width="84"></th>
          <th class="number" width="60">Machine<br />${perArea.unit}</th>
          <th class="number" width="70">Deviation</th>
          <th width="40">Grade</th>
        </tr>
      </thead>
      ${table.lines.map(fieldRow)}
    </table>
    <p class="faint note">${cropNote(table, format)}</p>
  </section>`;
};

const charts = (
  tables: readonly CropTable[],
  format: Format,
): Markup | false => {
  const drawn = tables.flatMap((table) => {
    const picture = chartPicture(table, format);
    return picture
      ? html`<figure class="chart">
          <h3>${table.crop}</h3>
          ${picture}
        </figure>`
      : [];
  });
  return (
    drawn.length > 0 &&
    html`<div class="keep">
      <h2>Weighed against machine</h2>
      ${drawn}
      <p class="faint">${CHART_NOTE}</p>
    </div>`
  );
};

export const tableReport = (
  year: number,
  tables: readonly CropTable[],
  loads: readonly Load[],
  sources: YieldSources,
): Report => {
  const { format, farmName, now } = sources;
  return reportPage({
    title: `Yield report ${year}`,
    subtitle: farmName,
    format,
    madeAt: now(),
    styles: YIELD_STYLES,
    body: [
      summary(tables, format),
      tables.map((table) => cropSection(table, format)),
      html`<div class="keep">
        ${charts(tables, format)}${methodNote(loads, sources)}
      </div>`,
    ],
  });
};

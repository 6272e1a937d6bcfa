import {
  photoAllowance,
  type PhotoSize,
} from "@fencerow/core/scouting/photoBudget";
import type { Summary } from "@fencerow/core/scouting/summary";
import { entryFacts } from "@fencerow/core/scouting/wording";
import type { Instant } from "@fencerow/core/units/dates";
import type { Format } from "@fencerow/core/units/format";
import type { Step } from "../exportFile";
import type { Markup } from "../markup";
import { type Report, reportPage } from "../page";
import { bodySize } from "../paper";
import { type Pictures, reportBody } from "./body";
import { alertEvidence } from "./evidence";
import { fieldMap } from "./fieldMap";
import { FACTS_WIDTH, onePageLayout } from "./onePage";
import { loadPhoto, type Shrunk } from "./photos";
import { loadNearestImage, type PictureSource } from "./pictureSource";
import { LEGEND_WIDTH, SCOUTING_STYLES, SIDE_GAP } from "./styles";

export interface PdfRequest {
  summary: Summary;
  format: Format;
  source: PictureSource;
  photoSize: PhotoSize;
  madeAt: Instant;
}

const USUAL_HEIGHTS = { map: 350, evidence: 130, photos: 268 };

/** All the satellite pictures of a report share this many cells, about 5 MB of HTML at worst. */
const GRID_CELLS = 900_000;
const MOST_CELLS_A_GRID = 60_000;

/** The phone shrinks photos on other threads, and each takes 13 MB while it is open. */
const PHOTOS_AT_ONCE = 3;

const utf8Length = (text: string): number =>
  text.length + 2 * (text.match(/[^\t-~]/g)?.length ?? 0);

export const scoutingPdf = async (
  { summary, format, source, photoSize, madeAt }: PdfRequest,
  step: Step,
): Promise<Report> => {
  const { sections, entries, photoCount } = summary;
  const only = entries.length === 1 ? entries[0] : undefined;
  const page = bodySize(format.units);
  const subtitle = `${summary.farmName} · ${format.dateRange(summary.from, summary.to)}`;
  const onePage =
    only &&
    onePageLayout({
      entry: only,
      facts: entryFacts(only, format),
      subtitle,
      page,
    });
  const heights = onePage?.heights ?? USUAL_HEIGHTS;

  const fromAlerts = entries.filter((entry) => entry.alert).length;
  const maxCells = Math.min(
    MOST_CELLS_A_GRID,
    GRID_CELLS / (2 * sections.length + 6 * fromAlerts),
  );
  let done = 0;
  const advance = (label: string): Promise<void> =>
    step(label, (0.85 * done++) / (sections.length + fromAlerts + photoCount));

  const pictures: Pictures = {
    maps: new Map(),
    evidence: new Map(),
    photos: new Map(),
    photoHeight: (photoCount <= 2 ? heights : USUAL_HEIGHTS).photos,
  };
  const { maps, evidence } = pictures;
  const body = (): Markup =>
    reportBody(summary, format, pictures, onePage?.note);

  for (const section of sections) {
    const { ground, lastSeenAt } = section;
    await advance(`Drawing ${ground.name}`);
    const date = format.calendarDate(lastSeenAt);
    const image = await loadNearestImage(source, ground.fieldId, date);
    const width = page.width - SIDE_GAP - (only ? FACTS_WIDTH : LEGEND_WIDTH);
    maps.set(
      section,
      fieldMap(section, image, format, {
        width,
        height: heights.map,
        maxCells,
      }),
    );
    for (const { alert } of section.entries) {
      if (!alert) continue;
      await advance(`Drawing ${ground.name}`);
      if (evidence.has(alert.id)) continue;
      const size = {
        width: Math.floor((page.width - 50) / 3),
        height: heights.evidence,
        maxCells,
      };
      evidence.set(
        alert.id,
        await alertEvidence(alert, ground, source, format, size),
      );
    }
  }

  const allowance = photoAllowance(
    photoSize,
    photoCount,
    utf8Length(body().toString()),
  );
  const waiting = entries.flatMap(({ photoKeys }) => photoKeys);
  const shrunk = new Map<string, Shrunk | null>();
  const shrinkInTurn = async (): Promise<void> => {
    for (let key; (key = waiting.shift());) {
      await advance(`Photo ${photoCount - waiting.length} of ${photoCount}`);
      shrunk.set(key, await loadPhoto(source, key, allowance));
    }
  };
  await Promise.all(Array.from({ length: PHOTOS_AT_ONCE }, shrinkInTurn));
  for (const entry of entries) {
    const found = entry.photoKeys.flatMap((key, index) => {
      const photo = shrunk.get(key);
      const caption = `Photo ${only ? "" : `${entry.number}.`}${index + 1}`;
      return photo ? { ...photo, caption } : [];
    });
    pictures.photos.set(entry, found);
  }

  return reportPage({
    title: "Scouting report",
    subtitle,
    format,
    madeAt,
    styles: SCOUTING_STYLES,
    body: body(),
  });
};

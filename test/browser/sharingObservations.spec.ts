import { randomUUID } from "node:crypto";
import { cp } from "node:fs/promises";
import { innerPoint } from "@fencerow/core/geometry/innerPoint";
import { scenesInFolder } from "@fencerow/server/test/stacServer";
import { observationValues } from "@fencerow/server/test/values";
import { kml } from "@tmcw/togeojson";
import { DOMParser } from "@xmldom/xmldom";
import { parse } from "csv-parse/sync";
import { range } from "d3-array";
import { cropPhoto } from "../support/photos";
import { readPdf } from "../support/readPdf";
import { HAS_SAMPLE_DATA, dataPath, readJson } from "../support/sampleData";
import { expect } from "./support/fixtures";
import {
  describeFinding,
  IN_THE_ZONE,
  standingAt,
  takePhotos,
  test,
} from "./support/scouting";
import { button, choose, openTab, words } from "./support/steps";

const photosIn = (pdf) => pdf.pictures.filter(({ width }) => width > 300);

const repliesTo = (page, path: RegExp) => {
  const urls = new Set();
  page.on("requestfinished", (request) => {
    if (request.method() === "GET" && path.test(request.url()))
      urls.add(request.url());
  });
  return () => urls.size;
};

test("with no signal, an observation recorded from an alert is shared in every form", async ({
  farm,
  openApp,
}) => {
  const phone = await openApp(farm.scout, { position: IN_THE_ZONE });
  const { page } = phone;
  const gridsFetched = repliesTo(page, /\/imagery\/.*(index|colour)/);
  await farm.raiseAlert();
  await expect.poll(gridsFetched).toBe(4);
  await phone.tapNotification();
  await phone.goOffline();

  const note = '<b>6" weeds</b>, east\nПожовтіння листя';
  await button(page, "Record here").click();
  await describeFinding(page, note);
  await takePhotos(page, 2);
  await button(page, "Done").click();
  const shareAs = async (form: RegExp) => {
    await button(page, "Share").click();
    return phone.catchShare(() => button(page, form).click());
  };

  const file = await shareAs(/^PDF/);
  await cp(file.path, "test-results/reports/scouting-from-the-app.pdf");
  expect(file.name).toMatch(/^scouting-mill-pond-\d{4}-\d\d-\d\d\.pdf$/);
  const pdf = await readPdf(file.bytes);
  expect(pdf.pages).toHaveLength(1);
  expect(pdf.text).toContain(
    `Disease in Mill Pond 4 of 5 · heavy ${note.replace("\n", " ")}`,
  );
  expect(pdf.text).toMatch(
    /Index down 0.18 on 0.50 ha Before: .*After: .*Change.*Page 1 of 1/,
  );
  expect(photosIn(pdf)).toHaveLength(2);
  expect(pdf.pictures).toHaveLength(2 + 8);

  await button(page, "Back").click();
  await button(page, /^Disease in Mill Pond.*waiting\sto\ssend/).click();
  const text = await shareAs(/^Text/);
  expect(text.text).toContain(note);
  const csv = await shareAs(/^CSV/);
  expect(parse(csv.bytes, { bom: true, columns: true })).toMatchObject([
    { Note: note, Alert: "Medium", Photos: "2" },
  ]);
  const geoJson = await shareAs(/^GeoJSON/);
  const [point] = JSON.parse(geoJson.text).features;
  expect(point.geometry.coordinates[0]).toBeCloseTo(IN_THE_ZONE.lon, 5);
  const pins = await shareAs(/^KML/);
  const { features } = kml(
    new DOMParser().parseFromString(pins.text, "text/xml"),
  );
  expect(features.at(-1)).toMatchObject({
    geometry: point.geometry,
    properties: { Note: note },
  });

  const { joinCode } = await farm.manager.ok("GET", "/farm");
  const everything = [pdf, text, csv, geoJson, pins]
    .map((form) => form.text)
    .join();
  for (const secret of [farm.scout.token, joinCode, "@"]) {
    expect(everything).not.toContain(secret);
  }
});

test("offline, 30 observations of which 5 are unsent make one file, with the photos synced before", async ({
  farm,
  openApp,
}) => {
  const { manager, field } = farm;
  const key = randomUUID();
  await manager.upload("/media", await cropPhoto(800, 600), "photo.jpg", {
    key,
  });
  const phone = await openApp(farm.scout, { position: IN_THE_ZONE });
  const { page } = phone;
  const photosFetched = repliesTo(page, new RegExp(`/media/${key}`));
  for (const index of range(25)) {
    await manager.create(
      "observations",
      observationValues(field.id, {
        ...standingAt(42 + index, 45 + ((index * 7) % 30)),
        // The first photo is still on its author's phone.
        photoKeys: index === 0 ? [randomUUID(), key] : [],
      }),
    );
  }
  await expect.poll(photosFetched).toBe(1);
  await openTab(page, "Scouting");
  await button(page, "Share").click();
  await expect(words(page, "25 observations")).toBeVisible();
  await phone.goOffline();
  await phone.restart();

  await openTab(page, "Scouting");
  for (const index of range(5)) {
    await button(page, "New observation").click();
    await describeFinding(page, `Unsent ${index}`);
    await expect(words(page, "GPS, within 4 m")).toBeVisible();
    await button(page, "Save").click();
  }
  await button(page, "Share").click();
  await expect(words(page, "30 observations · 2 photos")).toBeVisible();
  await button(page, "Preview").click();
  await expect(
    page.frameLocator('iframe[title="Report"]').locator(".pin"),
  ).toHaveText(range(1, 31).map(String));

  const file = await phone.catchShare(() => button(page, "Share this").click());
  const pdf = await readPdf(file.bytes);
  expect(pdf.text.match(/\d+ \w+(?= in Mill Pond)/g)).toEqual(
    range(1, 31).map(
      (number) => `${number} ${number <= 5 ? "Disease" : "Weeds"}`,
    ),
  );
  expect(photosIn(pdf)).toHaveLength(1);
  expect(pdf.text).toContain("1 of 2 photos was not available");
});

test("filters and ticks choose what is shared, and nothing is shared when nothing matches", async ({
  farm,
  openApp,
}) => {
  const { manager, scout, field } = farm;
  for (const [author, values] of [
    [scout, { note: "wanted", severity: 5 }],
    [scout, { note: "unticked", severity: 4, category: "water" }],
    [scout, { note: "too mild", severity: 2 }],
    [
      scout,
      { note: "too old", severity: 5, createdAt: "2020-06-01T18:00:00Z" },
    ],
    [manager, { note: "a teammate's", severity: 5 }],
  ]) {
    await author.create("observations", observationValues(field.id, values));
  }
  const phone = await openApp(scout);
  const { page } = phone;
  const filter = async (name: string, choice: string) => {
    await button(page, new RegExp(`^${name}: `)).click();
    await choose(page, choice);
  };
  const sharedNotes = async () => {
    await choose(page, "CSV");
    const file = await phone.catchShare(() => button(page, "Share").click());
    return parse(file.bytes, { bom: true, columns: true }).map(
      (row) => row.Note,
    );
  };
  await openTab(page, "Scouting");
  await button(page, "Share").click();
  await filter("Field", "Mill Pond");
  await filter("Dates", "Last 7 days");
  await filter("Severity", "Severity 4 and up");
  await filter("Author", "Scout");
  await page.getByRole("checkbox", { name: /Water/ }).click();
  expect(await sharedNotes()).toEqual(["wanted"]);

  await filter("Dates", "Choose dates…");
  for (const day of ["2020-05-30", "2020-06-01"]) {
    await page.getByLabel("Pick a date").fill(day);
    await button(page, "Done").click();
  }
  expect(await sharedNotes()).toEqual(["too old"]);

  await filter("Category", "Insects");
  await expect(words(page, "Nothing to share")).toBeVisible();
  await expect(button(page, "Share")).toBeHidden();
});

test("a report shows progress and can be cancelled, and a failure says why and can be tried again", async ({
  farm,
  openApp,
}) => {
  await farm.scout.create("observations", observationValues(farm.field.id));
  const phone = await openApp(farm.scout);
  const { page } = phone;
  const printJobs = [];
  await page.route("**/print", (job) => void printJobs.push(job));
  let filesShared = 0;
  page.on("download", () => filesShared++);
  await openTab(page, "Scouting");
  await button(page, "Share").click();
  await expect(words(page, "1 observation ·")).toBeVisible();

  await button(page, "Share").click();
  await expect(words(page, "Laying out the pages")).toBeVisible();
  await expect.poll(() => printJobs).toHaveLength(1);
  await button(page, "Cancel").click();
  await printJobs[0].fulfill({ response: await printJobs[0].fetch() });

  await button(page, "Share").click();
  await expect.poll(() => printJobs).toHaveLength(2);
  await printJobs[1].abort();
  await expect(page.getByRole("dialog")).toContainText(
    /couldn't be shared.+Your records are unchanged/s,
  );

  await page.unroute("**/print");
  const file = await phone.catchShare(() => button(page, "Try again").click());
  expect((await readPdf(file.bytes)).text).toContain("Weeds in Mill Pond");
  expect(filesShared).toBe(1);
});

test.describe("on real imagery", () => {
  test.skip(!HAS_SAMPLE_DATA, "SAMPLE_DATA_DIR is not set.");

  test("an observation from a Witzwil alert is one page with its satellite evidence", async ({
    server,
    catalogue,
    openApp,
  }) => {
    const folder = dataPath("imagery/witzwil");
    catalogue.scenes.push(...scenesInFolder(folder));
    const { manager, scout } = await server.newTeam({
      units: "metric",
      timeZone: "Europe/Zurich",
    });
    const boundary = readJson("imagery/witzwil/boundary.geojson");
    const field = await manager.create("fields", {
      name: "Witzwil",
      crop: "Wheat",
      seasonYear: 2022,
      boundary,
    });
    await expect
      .poll(() => manager.ok("GET", `/fields/${field.id}/imagery`))
      .toMatchObject({ state: "ready" });
    const alert = (await manager.list("alerts")).find(
      ({ imageDate, areaHa }) => imageDate === "2022-06-18" && areaHa > 0.5,
    );
    const [lon, lat] = innerPoint(alert.zone);
    const key = randomUUID();
    await scout.upload("/media", await cropPhoto(1600, 1200), "photo.jpg", {
      key,
    });
    await scout.create("observations", {
      ...observationValues(field.id, { lon, lat, alertId: alert.id }),
      category: "water",
      note: "Flag leaves are drying early here.",
      photoKeys: [key],
      createdAt: "2022-06-19T08:30:00Z",
    });

    const phone = await openApp(scout, { locale: "en-GB" });
    const { page } = phone;
    await openTab(page, "Scouting");
    await choose(page, "Observations");
    await button(page, /^Water in Witzwil/).click();
    await button(page, "Share").click();
    const file = await phone.catchShare(() => button(page, /^PDF/).click());
    await cp(file.path, "test-results/reports/scouting-witzwil.pdf");
    const pdf = await readPdf(file.bytes);
    expect(pdf.pages).toHaveLength(1);
    expect(pdf.text).toContain("Vegetation index, 18 Jun 2022");
    expect(pdf.text).toContain("19 Jun 2022, 10:30");
    expect(pdf.text).toMatch(
      /Index down 0.11 on 0.\d\d ha Before: 13 Jun 2022/,
    );
    expect(pdf.pictures).toHaveLength(1 + 8);
  });
});

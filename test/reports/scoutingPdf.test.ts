import { categorySchema } from "@fencerow/core/records/observation";
import { range } from "d3-array";
import { describe, expect, test } from "vitest";
import { isUpright } from "../support/photos";
import { printed } from "./support/scoutingReports";

const photos = (shape, count, prefix = "") =>
  range(count).map((index) => `${shape} ${prefix}${index}`);

const walk = (count, more) =>
  range(count).map((index) => ({
    category: categorySchema.options[index % 6],
    severity: 1 + ((index * 3) % 5),
    lon: -97.9995 + ((index * 0.0037) % 0.009),
    lat: 50.0005 + ((index * 0.0023) % 0.009),
    note: `Stop ${index} on the walk.`,
    createdAt: `2026-07-${17 + (index % 7)}T15:00:00.000Z`,
    ...more(index),
  }));

const expectNumberedFullPages = ({ pages }) =>
  pages.forEach((page, index) => {
    expect(page.text).toContain(`Page ${index + 1} of ${pages.length}`);
    expect(page.text.replace(/Made with Fencerow.*/, "").trim()).not.toBe("");
  });

describe("one observation", () => {
  const fromAlert = { alertId: "drop", photoKeys: ["wide", "tall"] };

  test("gives every fact, the map, the satellite evidence and two photos on one A4 page", async () => {
    const pdf = await printed("single", [fromAlert]);
    expect(pdf.pages).toHaveLength(1);
    expect(pdf.pages[0].width).toBeCloseTo(595, -1);
    expect(pdf.pages[0].height).toBeCloseTo(842, -1);
    for (const words of [
      "Birch Creek Farm · 23 Jul 2026",
      "Disease in Mill Pond",
      "4 of 5 · heavy",
      "About one plant in three in the low spot; clean 30 m out.",
      "23 Jul 2026, 9:14 by Scout",
      "50.00230, -97.99800 GPS, within 4 m",
      "Planted 2 May 2026",
      "Herbicide 100 L/ha, 9 Jun 2026 Urea 150 kg/ha, 20 May 2026",
      "Vegetation index, 22 Jul 2026",
      "From a medium alert · Index down 0.18 on 0.50 ha",
      "Before: 17 Jul 2026",
      "After: 22 Jul 2026",
      "Generated imagery",
      "23 Jul 2026, 10:05 · times are Winnipeg time",
      "Page 1 of 1",
    ]) {
      expect(pdf.text).toContain(words);
    }
    expect(pdf.photos.map(isUpright)).toEqual([true, true]);
    // A backdrop and a layer, for the map and for each of before, after and change.
    expect(pdf.pictures).toHaveLength(2 + 8);
  });

  test("stays on one Letter page with a note of 1,200 characters, in the farm's units", async () => {
    const note =
      "Grey leaf spot is climbing past the ear leaf along the draw. ".repeat(
        20,
      );
    const pdf = await printed(
      "single-letter",
      [{ ...fromAlert, note, photoKeys: photos("tall", 2) }],
      { units: "imperial", farm: { ownJobsOnly: true } },
    );
    expect(pdf.pages).toMatchObject([{ width: 612, height: 792 }]);
    expect(pdf.text).toContain(note.trim());
    expect(pdf.text).toMatch(/within 13 ft.*10\.7 gal\/ac.*on 1\.2 ac/);
    expect(pdf.text).toContain("only from the sender's own jobs");
  });

  test.each([
    [
      "prose",
      "Grey leaf spot is climbing past the ear leaf along the draw. "
        .repeat(40)
        .trim(),
    ],
    [
      "counts",
      range(36)
        .map((row) => `Row ${row}: 4 of 20 plants`)
        .join("\n"),
    ],
  ])("fits a long note of %s on one Letter page", async (name, note) => {
    const pdf = await printed(`single-${name}`, [{ ...fromAlert, note }], {
      units: "imperial",
      farm: { ownJobsOnly: true },
      pictures: false,
    });
    expect(pdf.pages).toHaveLength(1);
    expect(pdf.text.replace(/\s/g, "")).toContain(note.replace(/\s/g, ""));
  });

  test.each([
    ["capitals", "WATERHEMP WHOLE WEST HEADLAND, MOW NOW. ".repeat(12)],
    ["short lines", "Row 12: 4 of 20 plants\n".repeat(9).trim()],
    ["Punjabi", "ਕਣਕ ਦੇ ਪੱਤੇ ਪੀਲੇ ".repeat(25)],
  ])(
    "stays on one Letter page with long names and a note in %s",
    async (_, note) => {
      const name =
        "North half of the section behind the old elevator at Willow Creek, east side";
      const farm = {
        farmName: name,
        fields: { mill: { id: "mill", name } },
        members: { scout: { displayName: name } },
      };
      const pdf = await printed("long-names", [{ ...fromAlert, note }], {
        units: "imperial",
        farm,
        pictures: false,
      });
      expect(pdf.pages).toHaveLength(1);
    },
  );

  test("with no imagery and no photos has the boundary alone, and says what is missing", async () => {
    const pdf = await printed("bare", [{ alertId: "drop", accuracyM: null }], {
      source: { imagery: async () => null },
    });
    expect(pdf.pages).toHaveLength(1);
    expect(pdf.pictures).toEqual([]);
    expect(pdf.text).toContain("Field boundary. No clear satellite image");
    expect(pdf.text).toContain("17 Jul 2026 and 22 Jul 2026 were not at hand");
    expect(pdf.text).toContain("Placed by hand");
  });

  test("keeps every word of the longest note, over several pages", async () => {
    const lines = range(110).map(
      (row) =>
        `Row ${row}: ${"rootworm feeding on the brace roots, ".repeat(1 + (row % 3))}end.`,
    );
    const unbroken = "W".repeat(300);
    const pdf = await printed("long-note", [
      { ...fromAlert, note: [...lines, unbroken].join("\n") },
    ]);
    expect(pdf.pages.length).toBeGreaterThan(2);
    expectNumberedFullPages(pdf);
    const body = pdf.text.replace(
      /Made with Fencerow.*?Page \d+ of \d+|\s/g,
      "",
    );
    expect(body).toContain([...lines, unbroken].join("").replace(/\s/g, ""));
  });

  test("declares the one photo of four that is unavailable", async () => {
    const pdf = await printed("missing-photo", [
      { photoKeys: ["wide 1", "lost", "wide 2", "tall"] },
    ]);
    expect(pdf.photos).toHaveLength(3);
    expect(pdf.text).toContain("1 of 4 photos was not available");
    expectNumberedFullPages(pdf);
  });

  test.each([
    ["standard", 3_000_000, 1000],
    ["small", 1_000_000, 550],
  ])(
    "holds ten whole portrait photos at %s size in under %i bytes",
    async (photoSize, limit, leastEdge) => {
      const pdf = await printed(
        `ten-photos-${photoSize}`,
        [{ alertId: "drop", photoKeys: photos("tall", 10) }],
        { photoSize },
      );
      expect(pdf.bytes).toBeLessThan(limit);
      // A photo split over a page break would be found on both pages.
      expect(pdf.photos).toHaveLength(10);
      for (const { width, height } of pdf.photos) {
        expect(height).toBeGreaterThan(leastEdge);
        expect(width / height).toBeCloseTo(0.75, 2);
      }
      expectNumberedFullPages(pdf);
    },
  );
});

describe("many observations", () => {
  test("open with the farm, period and counts, then a map and table for each field", async () => {
    const pdf = await printed("many", [
      { alertId: "drop", photoKeys: photos("wide", 4) },
      ...walk(7, (index) => ({
        fieldId: ["mill", "cote", "west"][index % 3],
        photoKeys: photos(index % 2 ? "tall" : "wide", index % 4, `${index}.`),
      })),
    ]);
    const first = pdf.pages[0].text;
    expect(first).toContain("Birch Creek Farm · 17 Jul – 23 Jul 2026");
    expect(first).toContain(
      "8 observations 3 fields 4 severity 4 or 5 13 photos",
    );
    expect(first).toContain(
      "Weeds 2 Insects 1 Disease 2 Nutrient 1 Water 1 Other 1",
    );
    expect(first).toContain(
      "Severe (5) 1 Heavy (4) 3 Moderate (3) 1 Light (2) 1 Trace (1) 2",
    );
    expect(pdf.text.match(/\S+ \S+(?= · Corn 2026 · 76.5 ha)/g)).toEqual([
      "Côte Nord",
      "Mill Pond",
      "West Flat",
    ]);
    expect(pdf.photos).toHaveLength(13);
    expectNumberedFullPages(pdf);
  });

  test("have pins 1 to 30 that match their entries, worst first, even when crowded", async () => {
    const observations = walk(30, (index) =>
      index % 2 ? { lon: -97.998 + index / 1e5, lat: 50.0023 } : {},
    );
    const pdf = await printed("thirty-no-photos", observations);
    const pins = [
      ...pdf.html.matchAll(/class="pin" x="(.+?)" y="(.+?)".*?>(\d+)</g),
    ];
    expect(pins.map((pin) => Number(pin[3]))).toEqual(range(1, 31));
    for (const [index, [, x, y]] of pins.entries()) {
      for (const [, otherX, otherY] of pins.slice(0, index)) {
        expect(Math.hypot(x - otherX, y - otherY)).toBeGreaterThan(24);
      }
    }
    const entries = [...pdf.text.matchAll(/(\d+) \w+ in Mill Pond (\d) of 5/g)];
    expect(entries.map((entry) => Number(entry[1]))).toEqual(range(1, 31));
    expect(entries.map((entry) => entry[2]).join("")).toBe(
      "555555444444333333222222111111",
    );
    expectNumberedFullPages(pdf);
  });

  test("leave a far-off pin out of the map and say so", async () => {
    const pdf = await printed("far-pin", [{}, { lat: 50.2, severity: 1 }]);
    expect(pdf.html.match(/class="pin"/g)).toHaveLength(1);
    expect(pdf.text).toContain("Too far from the field to show: no. 2.");
  });

  test("print 100 entries with 300 photos from under 20 MB of HTML", async () => {
    const pdf = await printed(
      "hundred",
      walk(100, (index) => ({
        alertId: index % 10 ? null : "drop",
        photoKeys: photos(index % 2 ? "tall" : "wide", 3, `${index}.`),
      })),
      { pictures: false },
    );
    expect(Buffer.byteLength(pdf.html)).toBeLessThan(20_000_000);
    expect(pdf.text.match(/Photo \d+\.\d/g)).toHaveLength(300);
    expectNumberedFullPages(pdf);
  });
});

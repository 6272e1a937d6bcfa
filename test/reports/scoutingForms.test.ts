import { fileStem } from "@fencerow/app/reports/fileName";
import { kml } from "@tmcw/togeojson";
import { DOMParser, onWarningStopParsing } from "@xmldom/xmldom";
import { parse } from "csv-parse/sync";
import { expect, test } from "vitest";
import { exportOf, printed } from "./support/scoutingReports";

const contentOf = async (...request) => (await exportOf(...request)).content;
const csvRows = async (...request) =>
  parse(await contentOf("csv", ...request), { bom: true, columns: true });
const geoJsonFeatures = async (observations) =>
  JSON.parse(await contentOf("geojson", observations)).features;
const kmlFeatures = async (observations) =>
  kml(
    new DOMParser({ onError: onWarningStopParsing }).parseFromString(
      await contentOf("kml", observations),
      "text/xml",
    ),
  ).features;

test.each([
  ["polish", "Żółknięcie liści, źdźbła łamliwe"],
  ["ukrainian", "Пожовтіння листя біля ґрунту, є їжак"],
  ["punjabi", "ਕਣਕ ਦੇ ਪੱਤੇ ਪੀਲੇ"],
  ["emoji", "Armyworm 🐛 in the whorl"],
  ["markup", '<b>6" weeds</b>, east\n& ]]> <script>alert(1)</script>'],
])("a %s note is the same text in every form", async (name, note) => {
  const observations = [{ note }];
  expect(await csvRows(observations)).toMatchObject([{ Note: note }]);
  expect((await geoJsonFeatures(observations))[0].properties.note).toBe(note);
  expect((await kmlFeatures(observations)).at(-1).properties.Note).toBe(note);
  expect(await contentOf("text", observations)).toContain(note);
  const pdf = await printed(`note-${name}`, observations, { pictures: false });
  expect(pdf.text.replace(/\s/g, "")).toContain(note.replace(/\s/g, ""));
});

test("the CSV opens rightly in Excel: a byte-order mark, text as text, numbers as numbers", async () => {
  const observations = ["-wet corner", "=1+1", "@all\nlook"].map(
    (note, index) => ({
      note,
      severity: 5 - index,
      fieldId: "cote",
      lon: -97.995,
    }),
  );
  const file = Buffer.from(await contentOf("csv", observations));
  expect([...file.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(file.toString()).toContain(",-97.995,");
  expect(await csvRows(observations)).toMatchObject([
    { Field: "Côte Nord", Note: "'-wet corner" },
    { Note: "'=1+1" },
    { Note: "'@all\nlook" },
  ]);
});

test("the CSV is in the farm's units and time zone", async () => {
  const late = { alertId: "drop", createdAt: "2026-07-24T03:30:00.000Z" };
  expect(await csvRows([late], { units: "imperial" })).toMatchObject([
    {
      Date: "2026-07-23",
      Time: "22:30",
      "Accuracy (ft)": "13.1",
      Planted: "2026-05-02",
      "Latest products":
        "Herbicide 10.7 gal/ac, 9 Jun 2026; Urea 134 lb/ac, 20 May 2026",
      "Alert index drop": "0.18",
      "Alert area (ac)": "1.24",
    },
  ]);
});

test.each(["text", "csv", "geojson", "kml"])(
  "an operator's %s says that it knows only their own jobs, and nobody else's does",
  async (type) => {
    const caveat = /products come only from the sender.+s own jobs/;
    expect(
      await contentOf(type, [{}], { farm: { ownJobsOnly: true } }),
    ).toMatch(caveat);
    expect(await contentOf(type, [{}])).not.toMatch(caveat);
  },
);

test("GeoJSON has one point for each observation, longitude first", async () => {
  expect(await geoJsonFeatures([{ accuracyM: null }])).toMatchObject([
    {
      geometry: { type: "Point", coordinates: [-97.998, 50.0023] },
      properties: { severity: 4, position: "Placed by hand", accuracy_m: null },
    },
  ]);
});

test("KML has the boundary with its hole, the zone, and pins coloured by severity", async () => {
  const [boundary, zone, ...pins] = await kmlFeatures([
    { severity: 5, alertId: "drop", note: "<img src=x>\u0007" },
    { severity: 3 },
    { severity: 1 },
  ]);
  expect(boundary.geometry.coordinates).toHaveLength(2);
  expect(zone.properties.name).toBe("Index down 0.18 on 0.50 ha");
  expect(pins.map((pin) => pin.properties["icon-color"])).toEqual([
    "#c62828",
    "#b45f06",
    "#2e7d32",
  ]);
  expect(pins[0].geometry.coordinates).toEqual([-97.998, 50.0023]);
  expect(pins[0].properties.description).toMatch(/^&lt;img src=x&gt;<br>Seen/);
});

test("a file is named for its field or farm, and its latest day", async () => {
  const stemOf = async (observations) =>
    (await exportOf("kml", observations)).stem;
  expect(await stemOf([{}])).toBe("scouting-mill-pond-2026-07-23");
  expect(await stemOf([{}, { fieldId: "cote" }])).toBe(
    "scouting-birch-creek-farm-2026-07-23",
  );
  expect(fileStem("Côte Nord", "../Owner's #2", "Ґрунт й", "🌽")).toBe(
    "cote-nord-owners-2-ґрунт-й",
  );
  expect(Buffer.byteLength(fileStem("ਕਣਕ".repeat(27)))).toBeLessThan(200);
});

import { range } from "d3-array";
import { readPdf } from "../../../support/readPdf";
import { readCsv, readWorkbook } from "../../../support/readSheets";
import { expect } from "../fixtures";
import {
  button,
  choose,
  openTab,
  pick,
  sees,
  tap,
  tapEach,
  type,
  words,
} from "../steps";
import { rowOf, share } from "../yield";

const addLoad = async (manager, labels, texts) => {
  await tap(manager, "Add load");
  await pick(manager, labels);
  await type(manager, { Tare: "26,000", ...texts });
  await tap(manager, "Save");
};

export const haul = async ({ phones, manager }) => {
  await openTab(manager, "Harvest");
  await expect(rowOf(manager, "Home Forty")).toContainText("No loads yet");
  await phones.manager.goOffline();
  await choose(manager, "Bins");
  await tap(manager, "Add bin");
  await pick(manager, { Crop: "Corn" });
  await type(manager, { Name: "Wet bin", Capacity: "7,000" });
  await tap(manager, "Save");

  await choose(manager, "Loads");
  // Each is 59,500 lb net, or 1,062.5 bu at 56 lb.
  const corn = (ticket) => ({
    Gross: "85,500",
    Moisture: "19",
    Ticket: `C${ticket}`,
  });
  for (const ticket of range(1, 8))
    await addLoad(
      manager,
      { Field: "Home Forty", Bin: "Wet bin" },
      corn(ticket),
    );
  await sees(manager, "This load would put Wet bin over its capacity");
  await pick(manager, { Bin: "None, off the farm" });
  await tap(manager, "Save");
  await addLoad(manager, { Field: "Home Forty" }, corn(8));
  await addLoad(
    manager,
    { Field: "Creek Twenty" },
    { Gross: "92,000", Moisture: "12" },
  );
  await choose(manager, "Bins");
  await sees(manager, "6,375 of 7,000 bu", "91% full");
  await choose(manager, "Loads");
  await sees(manager, "66,000 lb");
  await phones.manager.goOnline();
  await expect(button(manager, "Sync now")).toBeVisible();
  await expect(words(manager, /^Waiting$/)).toHaveCount(0);
};

export const compareYields = async ({ phones, manager }) => {
  await choose(manager, "Yield");
  await rowOf(manager, "Creek Twenty").click();
  await tap(manager, "Type the monitor's total");
  await pick(manager, { Combine: "Not one of the farm's" });
  await type(manager, { "Monitor total": "62,000" });
  await tap(manager, "Save");
  await sees(manager, "Scale less machine");
  await tap(manager, "Back");
  await expect(rowOf(manager, "Creek Twenty")).toContainText(
    /55\.051\.7\+6\.5%.*Off/,
  );
  await expect(rowOf(manager, "East Eighty")).toContainText("Not started");

  // 8,500 wet bushels shrink by 81 / 84.5 to 8,148, against the monitor's 8,000 dry ones.
  await expect(rowOf(manager, "Home Forty")).toContainText(
    /212\.5208\.6\+1\.8%.*Good/,
  );
  await tap(manager, "Basis: As weighed");
  await choose(manager, "At standard moisture");
  await expect(rowOf(manager, "Home Forty")).toContainText("203.7200.0+1.8%");

  const table = await share(phones.manager, "PDF");
  const { text } = await readPdf(table.bytes);
  expect(text).toContain("203.7 200.0 +1.8% Good");
  expect(text).toContain("100.0 ac 20.0 ac 55.0 bu/ac 1,100 bu");
  const { Yield, Loads } = await readWorkbook(
    (await share(phones.manager, "Excel")).bytes,
  );
  expect(Yield).toContainEqual(
    expect.objectContaining({
      "Area (ac)": 40,
      "Weighed grain (bu)": 8148,
      "Machine grain (bu)": 8000,
    }),
  );
  expect(Loads).toHaveLength(9);

  await rowOf(manager, "Home Forty").click();
  await sees(
    manager,
    "476,000 lb",
    "Yield on the cut area203.7 bu/ac",
    "8,500 bu",
    "−352 bu",
    "16.4 ac/h · 3,273 bu/h",
    /adds up to the scale's 8,148 bu/,
  );
  const tickets = readCsv((await share(phones.manager, "CSV of loads")).bytes);
  expect(tickets.map((load) => load["Net (lb)"])).toEqual(
    Array(8).fill("59500"),
  );
  await tap(manager, "Back");
};

export const startNextSeason = async ({ manager }, year) => {
  await choose(manager, "Bins");
  await tapEach(manager, /Wet bin/, "Empty bin", "Empty");
  await sees(manager, /^0 of 7,000 bu/);
  await tap(manager, "Back");

  await openTab(manager, "Fields");
  await tapEach(manager, /Home Forty/, "Edit field");
  await pick(manager, { Crop: "Soybeans", Season: String(year + 1) });
  await tap(manager, "Save");
  await sees(manager, `Soybeans ${year + 1} · 40.0 ac`);
  await tap(manager, "Timeline");
  await sees(manager, "Load of 59,500 lb");
  await tapEach(manager, "Back", "Back");

  await openTab(manager, "Harvest");
  await choose(manager, "Yield");
  await expect(rowOf(manager, "Home Forty")).toContainText("203.7200.0+1.8%");
  await tap(manager, `Season: ${year}`);
  await choose(manager, String(year + 1));
  await expect(rowOf(manager, "Home Forty")).toContainText("Not started");
};

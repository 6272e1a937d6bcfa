import { localPlane } from "@fencerow/core/geometry/localPlane";
import { polygonOf } from "@fencerow/core/geometry/rings";
import { newEmail } from "@fencerow/server/test/accounts";
import { geoJson } from "@fencerow/server/test/boundaryFiles";
import { apiClient } from "@fencerow/server/test/client";
import {
  evenScene,
  patchScene,
  pixelCorner,
} from "@fencerow/server/test/scenes";
import { daysAgo } from "@fencerow/server/test/values";
import type { Page } from "@playwright/test";
import { range } from "d3-array";
import { readPdf } from "../support/readPdf";
import { readCsv, readWorkbook } from "../support/readSheets";
import { expect } from "./support/fixtures";
import {
  describeFinding,
  IN_THE_ZONE,
  standingAt,
  takePhotos,
  test,
} from "./support/scouting";
import {
  button,
  choose,
  openFromMore,
  openTab,
  signIn,
  tap,
  words,
} from "./support/steps";
import { rowOf, share } from "./support/yield";

const plane = localPlane(pixelCorner(58, 60));
const atFeet = (east, north) => plane.toLonLat([east * 0.3048, north * 0.3048]);
const corners = (west, south, east, north) => [
  atFeet(west, south),
  atFeet(east, south),
  atFeet(east, north),
  atFeet(west, north),
];

/** Up and down the 1,320 ft square of Home Forty, with a sample every 5 s. */
const passes = (startMs, { widthFt, mph, ...values }) => {
  const steps = Math.round(1320 / ((mph * 5280 * 5) / 3600));
  return range(1320 / widthFt).flatMap((pass) =>
    range(steps + 1).map((step) => {
      const along = (1320 * step) / steps - 660;
      const [lon, lat] = atFeet(
        (pass + 0.5) * widthFt - 660,
        pass % 2 ? -along : along,
      );
      return {
        ts: new Date(
          startMs + (pass * (steps + 1) + step) * 5000,
        ).toISOString(),
        lon,
        lat,
        speedKph: mph * 1.609344,
        fuelPct: 64,
        ...values,
        ...(step === 0 && { activity: "idle" }),
      };
    }),
  );
};

const sees = async (page: Page, ...texts: (string | RegExp)[]) => {
  for (const text of texts)
    await expect(words(page, text).first()).toBeVisible();
};

const tapEach = async (page: Page, ...names: (string | RegExp)[]) => {
  for (const name of names) await tap(page, name);
};

const type = async (page: Page, texts: Record<string, string>) => {
  for (const [name, text] of Object.entries(texts))
    await page.getByRole("textbox", { name }).fill(text);
};

const pick = async (page: Page, labels: Record<string, string>) => {
  for (const [name, label] of Object.entries(labels))
    await page.getByRole("combobox", { name }).selectOption({ label });
};

test("a manager, an operator and a scout work a season on a new imperial farm, and every figure is right", async ({
  server,
  catalogue,
  openApp,
}) => {
  test.setTimeout(600_000);
  const phones = {
    manager: await openApp(null),
    operator: await openApp(null),
    scout: await openApp(null, { position: standingAt(54, 78) }),
  };
  const [manager, operator, scout] = Object.values(phones).map(
    ({ page }) => page,
  );

  await test.step("sign up and join", async () => {
    await signIn(manager, server, newEmail());
    await tap(manager, "Create farm");
    await type(manager, {
      "Farm name": "Birch Creek",
      "Your name": "Farm manager",
    });
    await manager.getByRole("radio", { name: "Imperial" }).click();
    await tap(manager, "Create farm");
    await openFromMore(manager, "Team");
    const code = await words(manager, /^[A-Z\d]{6}$/).innerText();
    for (const [role, page] of Object.entries({
      Operator: operator,
      Scout: scout,
    })) {
      await signIn(page, server, newEmail());
      await tap(page, "Join farm");
      await type(page, { "Join code": code, "Your name": role });
      await page.getByRole("radio", { name: role }).click();
      await tap(page, "Join farm");
      await sees(page, "No fields yet");
    }
    await sees(manager, "3 members");
    await tap(manager, "Back");
  });

  const year =
    await test.step("draw a field with no signal, and import two", async () => {
      await openTab(manager, "Fields");
      await sees(manager, "Add your first field");
      await phones.manager.goOffline();
      await tapEach(manager, "Add field", "Coordinates");
      await type(manager, {
        "Latitude, longitude": corners(-660, -660, 660, 660)
          .map(([lon, lat]) => `${lat.toFixed(7)}, ${lon.toFixed(7)}`)
          .join("\n"),
      });
      await tap(manager, "Add");
      await sees(manager, "40.0 ac · 4 points");
      await type(manager, { Name: "Home Forty" });
      await pick(manager, { Crop: "Corn" });
      const season = await manager
        .getByRole("combobox", { name: "Season" })
        .locator(":checked")
        .innerText();
      await tap(manager, "Save");
      await sees(manager, `Corn ${season} · 40.0 ac`);
      await tap(manager, "Back");
      await phones.manager.goOnline();

      await tap(manager, "Import");
      const shapes = geoJson({
        "East Eighty": polygonOf([corners(680, -1320, 2000, 1320)]),
        "Creek Twenty": polygonOf([corners(-660, 680, 660, 1340)]),
      });
      await phones.manager.pickFiles(
        [
          {
            name: "farm.geojson",
            mimeType: "application/json",
            buffer: Buffer.from(shapes),
          },
        ],
        () => tap(manager, "Choose a file"),
      );
      await pick(manager, { Crop: "Soybeans" });
      await tap(manager, "Import 2 fields");
      await sees(
        manager,
        "Soybeans · 80.0 ac",
        "Soybeans · 20.0 ac",
        "140.0 ac",
      );
      return Number(season);
    });

  const planJob = async (kind, labels, texts) => {
    await openTab(manager, "Jobs");
    await tap(manager, "New job");
    await choose(manager, kind);
    await pick(manager, {
      Field: "Home Forty",
      Operator: "Operator",
      ...labels,
    });
    await type(manager, texts);
    await tap(manager, "Save");
    await openTab(operator, "In-Cab");
    await sees(operator, `${kind}, Home Forty`);
  };

  /** Gives a function that drives the new machine over the whole field. */
  const addMachine = async (name, widthFt) => {
    await openTab(manager, "In-Cab");
    await tap(manager, "Add machine");
    await type(manager, {
      Name: name,
      "Working width": String(widthFt),
      "Device serial": `AG-${widthFt}`,
    });
    await tapEach(manager, "Save", "Make a key");
    const device = apiClient(
      server.url,
      await words(manager, /^[\w-]{43}$/).innerText(),
    );
    await tapEach(manager, "Done", "Back");
    return async (work) => {
      const samples = passes(server.clock.now().getTime() + 5000, {
        widthFt,
        ...work,
      });
      server.clock.advance(samples.length * 5000);
      await device.ok("POST", "/telemetry", samples);
    };
  };

  await test.step("plant with no signal", async () => {
    await planJob(
      "Planting",
      {},
      { Product: "Seed corn", "Target rate": "34,000" },
    );
    await phones.operator.goOffline();
    await tapEach(operator, "Start job", "Stop job", "Complete");
    await sees(operator, "No job to drive");
    await phones.operator.goOnline();
    await tap(manager, "Show all jobs");
    await expect(button(manager, /^Planting/)).toContainText(
      /Done.*34,000 seeds\/ac/,
    );
  });

  await test.step("spray", async () => {
    const drive = await addMachine("Sprayer", 120);
    await planJob(
      "Spraying",
      { Machine: "Sprayer" },
      { Product: "Herbicide", "Target rate": "15" },
    );
    await tapEach(operator, "Start job", "Start manually");
    await tap(manager, /^Spraying.*In progress/);
    await drive({
      mph: 12,
      activity: "spraying",
      appliedRate: 15.3,
      rateUnit: "gal/ac",
    });
    for (const name of ["Speed: 12.0 mph", "target 15.0: 15.3 gal/ac"])
      await expect(operator.getByRole("img", { name })).toBeVisible();
    await sees(operator, "Spraying in Home Forty", "40.0 of 40.0 ac");
    await tapEach(operator, "Stop job", "Complete");
    // 11 passes of a quarter mile at 12 mph.
    await sees(
      manager,
      /^Done$/,
      "Covered once 40.0 ac",
      "14 min",
      "15.3 gal/ac",
      "+2.0%",
    );
    await tap(manager, "Back");
  });

  await test.step("scout an alert and share the finding with no signal", async () => {
    catalogue.scenes.push(evenScene(daysAgo(7)), patchScene(daysAgo(2), 0.62));
    await openTab(manager, "Fields");
    await tap(manager, /Home Forty/);
    await sees(manager, /°F · wind .*(mph|calm)/i);
    await tapEach(manager, "Check for new images", "Back");
    // 50 pixels of 10 m.
    await expect.poll(phones.scout.notifications).toMatchObject([
      {
        title: "Medium alert in Home Forty",
        body: "Index down 0.18 on 1.2 ac",
      },
    ]);
    await phones.scout.tapNotification();
    await sees(scout, /^8[5-8]\d ft$/);
    await phones.scout.goOffline();
    await phones.scout.setPosition(IN_THE_ZONE);
    await sees(scout, "You are in the zone");
    await tap(scout, "Record here");
    await describeFinding(scout);
    await takePhotos(scout, 2);
    await tap(scout, "Done");
    const report = await share(phones.scout, "PDF");
    const { pages, text } = await readPdf(report.bytes);
    expect(pages).toMatchObject([{ width: 612, height: 792 }]);
    for (const fact of ["13 ft", "15.3 gal/ac", "1.2 ac"])
      expect(text).toContain(fact);
    await phones.scout.goOnline();
  });

  await test.step("cut the corn", async () => {
    const drive = await addMachine("Combine", 30);
    await planJob("Harvest", { Machine: "Combine" }, {});
    await tapEach(operator, "Start job", "Start manually");
    await tap(manager, /^Harvest.*In progress/);
    await drive({
      mph: 4.5,
      activity: "harvesting",
      appliedRate: 200,
      rateUnit: "bu/ac",
    });
    await sees(manager, "200 bu/ac", "8,000 bu", "2 h 27 min");
    await tap(manager, "Back");
    await sees(operator, "40.0 of 40.0 ac");
    await tapEach(operator, "Stop job", "Complete");
  });

  const addLoad = async (labels, texts) => {
    await tap(manager, "Add load");
    await pick(manager, labels);
    await type(manager, { Tare: "26,000", ...texts });
    await tap(manager, "Save");
  };

  await test.step("haul it with no signal, until the bin is full", async () => {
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
      await addLoad({ Field: "Home Forty", Bin: "Wet bin" }, corn(ticket));
    await sees(manager, "This load would put Wet bin over its capacity");
    await pick(manager, { Bin: "None, off the farm" });
    await tap(manager, "Save");
    await addLoad({ Field: "Home Forty" }, corn(8));
    await addLoad(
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
  });

  await test.step("compare the scale with the combine, and share it", async () => {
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
    const tickets = readCsv(
      (await share(phones.manager, "CSV of loads")).bytes,
    );
    expect(tickets.map((load) => load["Net (lb)"])).toEqual(
      Array(8).fill("59500"),
    );
    await tap(manager, "Back");
  });

  await test.step("empty the bin and start next season", async () => {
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
  });
});

import { apiClient } from "@fencerow/server/test/client";
import { evenScene, patchScene } from "@fencerow/server/test/scenes";
import { daysAgo } from "@fencerow/server/test/values";
import { readPdf } from "../../../support/readPdf";
import { expect } from "../fixtures";
import { describeFinding, IN_THE_ZONE, takePhotos } from "../scouting";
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
import { share } from "../yield";
import { passes } from "./homeForty";

const planJob = async ({ manager, operator }, kind, labels, texts) => {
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
const addMachine = async ({ server, manager }, name, widthFt) => {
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

export const plant = async (farm) => {
  const { phones, manager, operator } = farm;
  await planJob(
    farm,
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
};

export const spray = async (farm) => {
  const { manager, operator } = farm;
  const drive = await addMachine(farm, "Sprayer", 120);
  await planJob(
    farm,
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
};

export const scoutAnAlert = async ({ catalogue, phones, manager, scout }) => {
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
};

export const cutTheCorn = async (farm) => {
  const { manager, operator } = farm;
  const drive = await addMachine(farm, "Combine", 30);
  await planJob(farm, "Harvest", { Machine: "Combine" }, {});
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
};

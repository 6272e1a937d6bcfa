import { polygon, ring } from "@fencerow/core/test/shapes";
import { DAY_MS } from "@fencerow/core/units/dates";
import { expect, onTestFinished, test } from "vitest";
import { startImageryServer } from "../../test/imageryServer";
import {
  crop,
  evenScene,
  paintScene,
  patchScene,
  pixelBlock,
  TILE,
} from "../../test/scenes";
import { fieldValues } from "../../test/values";
import { detect } from "./detect";
import { startRun } from "./run";
import { detectionTask, previewTask } from "./tasks";

const { server, catalogue, feed, watch } = await startImageryServer();
const healthy = evenScene("2024-07-01");
const sick = patchScene("2024-07-11", 0.62);
const { boundary: wider } = pixelBlock(30, 35, 55, 50);

/** A field with these scenes waiting for it and its tasks not yet run. */
const redrawnField = async (scenes) => {
  const field = await watch([]);
  catalogue.scenes = scenes;
  await field.manager.ok("PATCH", `/fields/${field.id}`, { boundary: wider });
  return { ...field, farmId: field.manager.farm.id };
};

test("a date is not read again while its scenes and the boundary stand", async () => {
  const field = await watch([healthy, sick]);
  const before = await field.record();
  const { search } = feed;
  feed.search = async (query) =>
    (await search(query)).map((scene) => ({
      ...scene,
      read: () => Promise.reject(new Error("Read again")),
    }));
  await field.refresh();
  expect((await field.imagery()).state).toBe("ready");
  expect(await field.record()).toEqual(before);
});

test("one fall is one alert after a new boundary, a reprocessed scene and a late one", async () => {
  const field = await watch([healthy, sick]);
  const alerts = await field.alerts();
  await field.edit({ boundary: wider });
  catalogue.scenes = [healthy, patchScene("2024-07-11", 0.61, { id: "again" })];
  await field.refresh();
  catalogue.scenes.push(patchScene("2024-07-06", 0.65));
  await field.refresh();
  expect(await field.images()).toHaveLength(3);
  expect(await field.alerts()).toEqual(alerts);
});

test("an earlier season's images come with its year and outlast a corrected boundary", async () => {
  const field = await watch([
    evenScene("2022-06-01"),
    evenScene("2023-08-01"),
    healthy,
  ]);
  expect(await field.images()).toHaveLength(2);
  await field.edit({ seasonYear: 2022 });
  await field.edit({ seasonYear: 2024, boundary: wider });
  const grids = await Promise.all(
    (await field.images()).map((image) => field.grid(image.indexPath)),
  );
  expect(
    grids.map(({ values }) => values.filter(Number.isFinite).length),
  ).toEqual([2750, 2750, 2750]);
});

test("a field moved to where there is no imagery keeps none", async () => {
  const field = await watch([healthy]);
  await field.edit({ boundary: polygon(ring(10, 10, 10.01, 10.01)) });
  expect(await field.imagery()).toMatchObject({ state: "ready", images: [] });
  expect((await field.record()).lastClearDate).toBeNull();
});

test("two runs at once make one alert, and each field gets one live event", async () => {
  const events = [];
  onTestFinished(server.context.bus.subscribe((event) => events.push(event)));
  const worse = patchScene("2024-07-12", 0.3);
  const field = await redrawnField([healthy, sick, worse]);
  await Promise.all(
    [detectionTask, detectionTask, previewTask].map((task) =>
      task.run(server.context, field),
    ),
  );
  const alerts = await field.alerts();
  expect(alerts.map((alert) => alert.severity).sort()).toEqual([
    "high",
    "medium",
  ]);

  // Events arrive in order, so this one comes after all of the runs'.
  await field.manager.create("bins", { name: "North", capacityT: 1 });
  await expect
    .poll(() => events.some(({ kind }) => kind === "bins"), { timeout: 20_000 })
    .toBe(true);
  expect(events.filter(({ type }) => type === "alert")).toMatchObject([
    { alertId: alerts.find((alert) => alert.severity === "high").id },
  ]);
});

test("a new field shows its latest image first, and still gets that date's alert", async () => {
  const field = await redrawnField([healthy, sick]);
  await previewTask.run(server.context, field);
  expect(await field.imagery()).toMatchObject({
    state: "searching",
    images: [{ date: "2024-07-11" }],
  });
  await server.runTasks();
  expect(await field.alerts()).toMatchObject([{ imageDate: "2024-07-11" }]);
});

test("a run that is cut short is carried on by the next", async () => {
  const field = await redrawnField([healthy, sick]);
  const run = await startRun(server.context, field.farmId);
  expect(await detect(run, 0)).toBe(false);
  expect(await field.images()).toHaveLength(1);
  expect(await detect(run, 0)).toBe(true);
  expect(await field.alerts()).toMatchObject([{ indexDrop: 0.18 }]);
});

test("a date that is read before the one ahead of it is still compared with that one", async () => {
  const { search } = feed;
  feed.search = async (query) => {
    const [first, second] = await search(query);
    let secondIsRead;
    const held = new Promise((resolve) => (secondIsRead = resolve));
    return [
      { ...first, read: (...asked) => held.then(() => first.read(...asked)) },
      {
        ...second,
        read: (...asked) => second.read(...asked).finally(secondIsRead),
      },
    ];
  };
  const field = await watch([healthy, sick]);
  expect(await field.alerts()).toMatchObject([
    { baselineDate: "2024-07-01", imageDate: "2024-07-11" },
  ]);
});

test("a new field that is stored in several batches ends with its last clear date", async () => {
  const tile = { ...TILE, width: 400, height: 400 };
  const large = paintScene("2024-07-01", () => crop(0.8), { tile });
  const field = await watch([]);
  catalogue.scenes = [1, 2, 3, 4, 5, 6, 7].map((day) => ({
    ...large,
    item: {
      ...large.item,
      id: `day-${day}`,
      properties: { datetime: `2024-07-0${day}T17:30:00Z` },
    },
  }));
  const { boundary } = pixelBlock(10, 10, 380, 380);
  await field.manager.ok("PATCH", `/fields/${field.id}`, { boundary });
  await detect(await startRun(server.context, field.manager.farm.id), Infinity);
  expect(await field.images()).toHaveLength(7);
  expect((await field.record()).lastClearDate).toBe("2024-07-07");
});

test("a broken file fails its date alone, and the schedule tries it again", async () => {
  catalogue.intercept = (request, response) =>
    request.url.includes("2024-07-06/nir") && response.writeHead(500).end();
  const field = await watch([healthy, evenScene("2024-07-06"), sick]);
  expect((await field.imagery()).state).toBe("failed");
  expect(await field.alerts()).toHaveLength(1);

  catalogue.intercept = null;
  await server.runScheduled("scheduleDetection");
  await server.runTasks();
  expect((await field.imagery()).state).toBe("ready");
  expect(await field.images()).toHaveLength(3);
});

test("a catalogue that is down leaves the stored images in place", async () => {
  const field = await watch([healthy]);
  catalogue.intercept = (request) => request.destroy();
  await field.refresh();
  expect(await field.imagery()).toMatchObject({
    state: "failed",
    images: [{ date: "2024-07-01" }],
  });
});

test("the next day's scene is found unasked, with one search for the farm", async () => {
  const field = await watch([healthy]);
  await field.manager.create("fields", fieldValues({ boundary: wider }));
  await server.runTasks();
  catalogue.scenes.push(sick);
  catalogue.requests = [];
  server.clock.advance(DAY_MS);
  await server.runScheduled("scheduleDetection");
  await detectionTask.run(server.context, { farmId: field.manager.farm.id });
  expect(await field.alerts()).toHaveLength(2);
  expect(
    catalogue.requests.filter((path) => path.startsWith("/search")),
  ).toHaveLength(1);
});

import { expect, test } from "@jest/globals";
import { sortFailure } from "../failures";
import { keepLayers } from "./keepLayers";

const DAYS = [
  "2026-05-01",
  "2026-06-01",
  "2026-06-20",
  "2026-07-01",
  "2026-07-06",
  "2026-07-11",
];

const replyTo = (path) => {
  const [, list, id] = path.split("/");
  if (list === "jobs")
    return { coveragePath: `${id} coverage`, ratePath: `${id} rate` };
  if (list === "seasons") return { rawPath: "raw", cleanedPath: "cleaned" };
  return {
    images: DAYS.map((date, day) => ({
      date,
      cloudy: day === 5,
      indexPath: `${id} index ${day}`,
      colourPath: `${id} colour ${day}`,
    })),
  };
};

const keptFor = async ({
  role = "manager",
  download = async () => 1000,
  ...lists
}) => {
  const kept = [];
  const records = {
    fields: [{ id: "north", imageryVersion: "1" }],
    alerts: [],
    jobs: [],
    ...lists,
  };
  await keepLayers.run({
    records: (kind) => records[kind],
    membership: () => ({ member: { role }, farm: { timeZone: "UTC" } }),
    now: () => Date.parse("2026-07-12"),
    isOffline: () => false,
    replies: { get: async (path) => ({ data: replyTo(path), error: null }) },
    grids: {
      prefetch: async (path) => {
        const size = await download(path);
        kept.push(path);
        return size;
      },
    },
  });
  return kept.sort();
};

const alert = (status, from, fieldId = "north") => ({
  fieldId,
  status,
  baselineDate: DAYS[from],
  imageDate: DAYS[from + 1],
});
const LATEST = ["north colour 4", "north index 3", "north index 4"];

test("a sync keeps the latest clear image and the index before it", async () => {
  expect(
    await keptFor({ alerts: [alert("dismissed", 1), alert("scouted", 0)] }),
  ).toEqual(LATEST);
});

test.each([
  ["open", 0],
  ["scouted", 1],
])("a sync keeps both images of a current %s alert", async (status, from) => {
  expect(await keptFor({ alerts: [alert(status, from)] })).toEqual(
    [
      ...LATEST,
      ...[from, from + 1].flatMap((day) => [
        `north colour ${day}`,
        `north index ${day}`,
      ]),
    ].sort(),
  );
});

test("a sync keeps the latest coverage and rate, and yield for a manager only", async () => {
  const jobs = ["planting", "spraying", "harvest"].map((type, day) => ({
    id: type,
    type,
    fieldId: "north",
    seasonId: "season",
    startedAt: DAYS[day],
    meanRate: 10,
    layersVersion: "1",
  }));
  const fields = [{ id: "north", imageryVersion: null }];
  expect(await keptFor({ fields, jobs, role: "scout" })).toEqual([
    "harvest coverage",
    "spraying rate",
  ]);
  expect(await keptFor({ fields, jobs })).toEqual([
    "cleaned",
    "harvest coverage",
    "raw",
    "spraying rate",
  ]);
});

test("when not every field fits, those with alerts are kept", async () => {
  const kept = await keptFor({
    fields: ["north", "south"].map((id) => ({ id, imageryVersion: "1" })),
    alerts: [alert("open", 3, "south")],
    download: async () => 50_000_000,
  });
  expect(kept).toEqual([
    "south colour 3",
    "south colour 4",
    "south index 3",
    "south index 4",
  ]);
});

test("a layer that the server no longer has doesn't stop the next field", async () => {
  const kept = await keptFor({
    fields: ["gone", "north"].map((id) => ({ id, imageryVersion: "1" })),
    download: async (path) => {
      if (path.startsWith("gone"))
        throw sortFailure({ status: 404, ours: true, body: null });
      return 1000;
    },
  });
  expect(kept).toEqual(LATEST);
});

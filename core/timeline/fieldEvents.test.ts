import { expect, test } from "vitest";
import { fieldEvents } from "./fieldEvents";

const none = { jobs: [], observations: [], alerts: [], loads: [] };

test("a job joins the timeline when it is completed", () => {
  const jobs = [
    { id: "running", completedAt: null },
    { id: "done", completedAt: "2026-05-02T18:00:00.000Z" },
  ];
  expect(fieldEvents("field", { ...none, jobs }, "UTC")).toMatchObject([
    { kind: "job", refId: "done", ts: "2026-05-02T18:00:00.000Z" },
  ]);
});

test("events run newest first, with an alert at the start of its day on the farm", () => {
  const events = fieldEvents(
    "field",
    {
      ...none,
      alerts: [{ id: "alert", imageDate: "2026-07-23" }],
      observations: [{ id: "morning", createdAt: "2026-07-23T14:00:00.000Z" }],
      loads: [{ id: "evening before", ts: "2026-07-23T02:00:00.000Z" }],
    },
    "America/Winnipeg",
  );
  expect(events.map(({ refId }) => refId)).toEqual([
    "morning",
    "alert",
    "evening before",
  ]);
});

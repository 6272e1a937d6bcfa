import { describe, expect, test } from "vitest";
import { jobInputSchema, jobStatusSchema } from "../records/job";
import { progressPct } from "./progress";
import { runningTimes } from "./runningTimes";
import { applyStatus, statusRefusal } from "./status";

const at = (time) => `2026-07-23T${time}:00.000Z`;

const jobAfter = (id, ...changes) =>
  changes.reduce(
    (job, [status, time]) => applyStatus(job, { status, at: at(time) }, "2026"),
    {
      id,
      type: "spraying",
      fieldId: "pond",
      machineId: "sprayer",
      seasonId: null,
      status: "planned",
      statusChanges: [],
      startedAt: null,
      completedAt: null,
    },
  );

const refusalOf = (job, change, facts = {}) =>
  statusRefusal(
    job,
    { status: "in_progress", at: at("12:00"), ...change },
    {
      nowMs: Date.parse(at("12:00")),
      lastSeenAt: at("12:00"),
      jobs: [],
      fieldName: () => "Mill Pond",
      ...facts,
    },
  );

describe("status moves", () => {
  test("only five moves are allowed", () => {
    const allowed = jobStatusSchema.options.flatMap((from) =>
      jobStatusSchema.options
        .filter(
          (status) =>
            !refusalOf({ ...jobAfter("a"), status: from }, { status }),
        )
        .map((to) => `${from} > ${to}`),
    );
    expect(allowed).toEqual([
      "planned > in_progress",
      "planned > cancelled",
      "in_progress > paused",
      "in_progress > done",
      "paused > in_progress",
    ]);
  });

  test("a job keeps its first start and its season through a pause", () => {
    const paused = jobAfter("a", ["in_progress", "08:00"], ["paused", "09:00"]);
    const resumed = applyStatus(
      paused,
      { status: "in_progress", at: at("10:00") },
      "2027",
    );
    expect(resumed).toMatchObject({
      startedAt: at("08:00"),
      seasonId: "2026",
      completedAt: null,
    });
    expect(runningTimes(resumed)).toEqual([
      { fromMs: Date.parse(at("08:00")), toMs: Date.parse(at("09:00")) },
      { fromMs: Date.parse(at("10:00")), toMs: Infinity },
    ]);
  });

  test("an offline machine needs a manual start, and a job with no machine doesn't", () => {
    const offline = { lastSeenAt: at("11:58") };
    expect(refusalOf(jobAfter("a"), {}, offline).code).toBe("machine_offline");
    expect(refusalOf(jobAfter("a"), { manual: true }, offline)).toBeNull();
    expect(
      refusalOf({ ...jobAfter("a"), machineId: null }, {}, offline),
    ).toBeNull();
  });

  test("a change can't be in the future or before the last one", () => {
    const running = jobAfter("a", ["in_progress", "08:00"]);
    expect(
      refusalOf(running, { status: "done", at: at("12:30") }).message,
    ).toMatch(/future/);
    expect(
      refusalOf(running, { status: "done", at: at("07:59") }).message,
    ).toMatch(/before/);
  });
});

describe("one machine", () => {
  const finished = jobAfter("b", ["in_progress", "09:00"], ["done", "10:00"]);

  test("a second start is refused, naming the running job", () => {
    const jobs = [jobAfter("b", ["in_progress", "08:00"])];
    expect(refusalOf(jobAfter("a"), { manual: true }, { jobs })).toMatchObject({
      code: "machine_busy",
      message: expect.stringContaining("spraying job in Mill Pond"),
    });
    expect(
      refusalOf({ ...jobAfter("a"), machineId: "other" }, {}, { jobs }),
    ).toBeNull();
  });

  test("a back-dated start may touch an earlier job but not reach into it", () => {
    const jobs = [finished];
    expect(refusalOf(jobAfter("a"), { at: at("10:00") }, { jobs })).toBeNull();
    expect(refusalOf(jobAfter("a"), { at: at("09:59") }, { jobs }).code).toBe(
      "times_overlap",
    );
    expect(refusalOf(jobAfter("a"), { at: at("07:00") }, { jobs }).code).toBe(
      "times_overlap",
    );
  });

  test("finished work fits into a gap, even while another job runs", () => {
    const jobs = [finished, jobAfter("c", ["in_progress", "11:00"])];
    const change = {
      status: "in_progress",
      at: at("07:00"),
      until: at("08:30"),
    };
    expect(refusalOf(jobAfter("a"), change, { jobs })).toBeNull();
    expect(applyStatus(jobAfter("a"), change, "2026")).toMatchObject({
      status: "done",
      startedAt: at("07:00"),
      completedAt: at("08:30"),
    });
    expect(
      refusalOf(jobAfter("a"), { ...change, until: at("09:30") }, { jobs })
        .code,
    ).toBe("times_overlap");
  });
});

test("progress stops at 100%", () => {
  expect(progressPct(20, 80)).toBe(25);
  expect(progressPct(80.1, 80)).toBe(100);
});

test("a rate needs a unit that fits the job type", () => {
  const faults = (values) =>
    jobInputSchema
      .safeParse({
        fieldId: crypto.randomUUID(),
        scheduledFor: "2026-07-23",
        ...values,
      })
      .error?.issues.map((issue) => issue.path[0]);
  expect(
    faults({ type: "spraying", targetRate: 150, rateUnit: "L/ha" }),
  ).toBeUndefined();
  expect(faults({ type: "spraying", targetRate: 150 })).toEqual(["rateUnit"]);
  expect(faults({ type: "spraying", rateUnit: "seeds/ha" })).toEqual([
    "rateUnit",
  ]);
  expect(faults({ type: "planting", monitorTotalT: 40 })).toEqual([
    "monitorTotalT",
  ]);
  expect(faults({ type: "mowing" })).toEqual(["type"]);
});

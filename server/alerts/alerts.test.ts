import { contains } from "@fencerow/core/geometry/measure";
import { expect, test } from "vitest";
import { startImageryServer } from "../test/imageryServer";
import { jobValues, startJob } from "../test/machines";
import {
  CLOUDED,
  crop,
  evenScene,
  paintScene,
  PATCH,
  patchScene,
  pixelBlock,
  pixelCentre,
} from "../test/scenes";
import { fieldValues, observationValues } from "../test/values";

const { server, catalogue, watch } = await startImageryServer();
const healthy = evenScene("2024-07-01");
const watchSickField = () => watch([healthy, patchScene("2024-07-11", 0.62)]);

test("a drop of 0.18 over half a hectare opens a medium alert on that ground", async () => {
  const field = await watch([
    healthy,
    paintScene("2024-07-06", () => CLOUDED),
    patchScene("2024-07-11", 0.62),
  ]);
  const alerts = await field.alerts();
  expect(alerts).toMatchObject([
    {
      status: "open",
      severity: "medium",
      indexDrop: 0.18,
      areaHa: 0.5,
      wholeField: false,
      baselineDate: "2024-07-01",
      imageDate: "2024-07-11",
    },
  ]);
  const inZone = [49, 50, 59, 60].map((column) =>
    contains(alerts[0].zone, pixelCentre(column, 54)),
  );
  expect(inZone).toEqual([false, true, true, false]);
  expect((await field.record()).healthStatus).toBe("alert");
});

test.each([
  [0.6, 20, ["low"], "watch"],
  [0.6, 19, [], "ok"],
  [0.601, 20, [], "ok"],
  [0.551, 20, ["low"], "watch"],
  [0.55, 20, ["medium"], "alert"],
  [0.45, 20, ["high"], "alert"],
])(
  "0.70 to %d over %d pixels gives %j",
  async (index, pixels, severities, badge) => {
    const patch = pixelBlock(50, 50, pixels, 1);
    const field = await watch([
      evenScene("2024-07-01", 0.7),
      patchScene("2024-07-11", index, { patch, rest: 0.7 }),
    ]);
    expect((await field.alerts()).map((alert) => alert.severity)).toEqual(
      severities,
    );
    expect((await field.record()).healthStatus).toBe(badge);
  },
);

test("patches that meet only at a corner are not one zone", async () => {
  const patches = [pixelBlock(50, 50, 4, 4), pixelBlock(54, 54, 4, 4)];
  const paint = (...pixel) =>
    crop(patches.some(({ has }) => has(...pixel)) ? 0.5 : 0.8);
  const field = await watch([healthy, paintScene("2024-07-11", paint)]);
  expect(await field.alerts()).toEqual([]);
});

test("a drop over 70% of the field is the whole field", async () => {
  const patch = pixelBlock(40, 40, 28, 40);
  const field = await watch([
    healthy,
    patchScene("2024-07-11", 0.5, { patch }),
  ]);
  expect(await field.alerts()).toMatchObject([
    { wholeField: true, areaHa: 11.2 },
  ]);
});

test.each([
  ["cloud shadow with an unmasked rim", 3, []],
  ["the same fall away from cloud", 4, [{ severity: "high" }]],
])("%s", async (_name, scl, alerts) => {
  const rim = pixelBlock(48, 48, 14, 9);
  const paint = (...pixel) => ({
    ...crop(rim.has(...pixel) ? 0.55 : 0.8),
    scl: PATCH.has(...pixel) ? scl : 4,
  });
  const field = await watch([healthy, paintScene("2024-07-11", paint)]);
  expect((await field.images())[1].cloudy).toBe(false);
  expect(await field.alerts()).toMatchObject(alerts);
});

test("thin cloud that the class band misses raises no alert in a later run", async () => {
  const haze = { blue: 1200, green: 1400, red: 1200, nir: 3900, scl: 4 };
  const field = await watch([healthy]);
  catalogue.scenes.push(
    paintScene("2024-07-11", (...pixel) =>
      PATCH.has(...pixel) ? haze : crop(0.8),
    ),
  );
  await field.refresh();
  expect((await field.images())[1].clearPct).toBeCloseTo(85.4, 1);
  expect(await field.alerts()).toEqual([]);
});

test.each([
  ["2024-06-27", "dismissed", "stale"],
  ["2024-06-28", "open", null],
])("a drop on %s is %s on 12 July", async (date, status, dismissedReason) => {
  const field = await watch([evenScene("2024-06-20"), patchScene(date, 0.5)]);
  expect(await field.alerts()).toMatchObject([{ status, dismissedReason }]);
});

test.each([
  ["before the image", "2024-07-10", 2024, "harvest"],
  [
    "before the image, in the season just closed",
    "2024-07-10",
    2025,
    "harvest",
  ],
  ["after the image", "2024-07-12", 2024, null],
])(
  "with a harvest begun %s",
  async (_name, day, seasonYear, dismissedReason) => {
    const field = await watch([healthy]);
    const job = await field.manager.create("jobs", {
      type: "harvest",
      fieldId: field.id,
      scheduledFor: day,
    });
    await field.manager.ok("POST", `/jobs/${job.id}/status`, {
      status: "in_progress",
      manual: true,
      at: `${day}T15:00:00Z`,
    });
    await field.edit({ seasonYear });
    catalogue.scenes.push(patchScene("2024-07-11", 0.2));
    await field.refresh();
    expect(await field.alerts()).toMatchObject([{ dismissedReason }]);
  },
);

test.each([
  ["2024-07-10", "harvest", "ok"],
  ["2024-07-12", null, "alert"],
])(
  "a harvest begun on %s that the server hears of late gives the reason %s",
  async (day, dismissedReason, badge) => {
    const field = await watchSickField();
    await startJob(field.manager, jobValues(field.id), `${day}T15:00:00Z`);
    expect(await field.alerts()).toMatchObject([{ dismissedReason }]);
    expect((await field.record()).healthStatus).toBe(badge);
  },
);

test("a scout can dismiss an alert and an operator can't", async () => {
  const field = await watchSickField();
  const [{ id }] = await field.alerts();
  const dismissAs = async (role) => {
    const member = await server.join(field.manager, role);
    return (await member.patch(`/alerts/${id}`, { status: "dismissed" }))
      .status;
  };
  expect(await dismissAs("operator")).toBe(403);
  expect(await dismissAs("scout")).toBe(200);
  expect((await field.record()).healthStatus).toBe("ok");
  expect((await field.manager.ok("GET", "/alerts?status=open")).items).toEqual(
    [],
  );
});

test("an observation marks its own field's alert scouted, and no other's", async () => {
  const { id, manager, alerts, record } = await watchSickField();
  const [{ id: alertId }] = await alerts();
  const other = await manager.create("fields", fieldValues());
  const refused = await manager.post(
    "/observations",
    observationValues(other.id, { alertId }),
  );
  expect(refused.status).toBe(404);

  await manager.create("observations", observationValues(id, { alertId }));
  expect(await alerts()).toMatchObject([{ status: "scouted" }]);
  expect((await record()).healthStatus).toBe("ok");
});

test("an alert left outside a corrected boundary is dismissed", async () => {
  const field = await watchSickField();
  await field.edit({ boundary: pixelBlock(65, 40, 15, 40).boundary });
  expect(await field.alerts()).toMatchObject([{ status: "dismissed" }]);
  expect((await field.record()).healthStatus).toBe("ok");
});

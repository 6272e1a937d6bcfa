import { expect, test } from "vitest";
import { binContentT, emptyingTime, overfillRefusal } from "./capacity";

const emptiedAt = "2026-08-01T00:00:00.000Z";
const bin = {
  id: "east",
  name: "East",
  capacityT: 0.3,
  currentT: 0.1,
  emptiedAt,
};
const load = (netKg, values = {}) => ({
  binId: "east",
  netKg,
  ts: "2026-09-01T00:00:00.000Z",
  ...values,
});

test("exactly full is allowed where floating point would overshoot, and a gram more is not", () => {
  expect(overfillRefusal(bin, load(200))).toBeNull();
  expect(overfillRefusal(bin, load(200.001))?.code).toBe("bin_over_capacity");
});

test("an edited load is not counted twice, unless it comes from another bin", () => {
  expect(overfillRefusal(bin, load(300), load(100))).toBeNull();
  expect(
    overfillRefusal(bin, load(300), load(100, { binId: "west" })),
  ).not.toBeNull();
});

test("a bin holds its own loads since it was emptied", () => {
  const loads = [
    load(100),
    load(200),
    load(50, { ts: emptiedAt }),
    load(70, { binId: null }),
  ];
  expect(binContentT(bin, loads)).toBe(0.3);
});

test("emptying takes out a waiting load that is dated ahead of the clock", () => {
  const ahead = [
    { binId: "north", netKg: 9000, ts: "2026-10-04T12:00:00.000Z" },
  ];
  const emptiedAt = emptyingTime(
    { id: "north" },
    ahead,
    "2026-10-03T12:00:00.000Z",
  );
  expect(binContentT({ id: "north", emptiedAt }, ahead)).toBe(0);
});

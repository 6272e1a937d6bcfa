import { expect, test } from "vitest";
import { isMachineOnline } from "./online";

const seen = "2026-07-23T14:00:00.000Z";

test("a machine is online for 60 s after its last sample, and no longer", () => {
  expect(isMachineOnline(seen, Date.parse(seen) + 60_000)).toBe(true);
  expect(isMachineOnline(seen, Date.parse(seen) + 60_001)).toBe(false);
});

test("a machine that never reported is offline", () => {
  expect(isMachineOnline(null, Date.parse(seen))).toBe(false);
});

import { expect, test } from "vitest";
import { squareField } from "../test/shapes";
import { machineField } from "./machineField";

test("a combine cutting 5 m over the boundary is in the field, and one 50 m over is not", () => {
  const field = { boundary: squareField };
  const cuttingAt = (lat) =>
    machineField([field], { lat, lon: -97.995, activity: "harvesting" });
  expect(cuttingAt(49.999955)).toBe(field);
  expect(cuttingAt(49.99955)).toBeUndefined();
});

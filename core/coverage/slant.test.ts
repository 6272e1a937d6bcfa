import { expect, test } from "vitest";
import { slantOf } from "./slant";

const turned = (outline, degrees) => {
  const angle = (degrees * Math.PI) / 180;
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return [...outline, outline[0]].map(([x, y]) => [
    x * cos - y * sin,
    x * sin + y * cos,
  ]);
};

const cutByRailway = [
  [0, 0],
  [800, 0],
  [800, 500],
  [0, 800],
];
const pivot = Array.from(
  { length: 72 },
  (_, step) => turned([[400, 0]], 5 * step)[0],
);

test.each([
  [0, 0],
  [2, 0],
  [30, 30],
  [70, -20],
  [190, 10],
])("a field turned by %i° slants by %i°", (degrees, slant) => {
  expect(slantOf(turned(cutByRailway, degrees))).toBe(slant);
  expect(slantOf(turned(cutByRailway, degrees).reverse())).toBe(slant);
});

test("a round field keeps to the compass", () => {
  expect(slantOf(turned(pivot, 13))).toBe(0);
});

import { expect, test } from "vitest";
import { isBetterFix } from "./placing";

const fix = (seconds, accuracyM) => ({ takenAt: seconds * 1000, accuracyM });

test.each([
  ["takes the first fix", fix(1, 60), undefined, true],
  ["takes a sharper fix while GPS settles", fix(8, 4), fix(1, 60), true],
  ["drops a fix remembered from elsewhere", fix(1, 30), fix(-600, 3), true],
  ["ignores a fix that is no sharper", fix(9, 4), fix(8, 4), false],
  ["stays once the scout may have walked on", fix(45, 2), fix(8, 4), false],
])("the pin %s", (_, next, held, moves) => {
  expect(isBetterFix(next, held, 0)).toBe(moves);
});

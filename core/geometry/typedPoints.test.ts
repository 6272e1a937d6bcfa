import { expect, test } from "vitest";
import { parsePoints } from "./typedPoints";

test.each([
  "41.5, -93.26",
  " 41.5\t−93.26\r\n\n",
  "41,5; -93,26",
  "41,5, -93,26",
  "41.5° N, 93.26° W",
  "93.26w 41.5n",
  `41°30'00.0"N 93°15'36.0"W`,
  "N 41° 30.000 W 093° 15.600",
])("%j is one point", (text) => {
  expect(parsePoints(text).points).toEqual([[expect.closeTo(-93.26, 9), 41.5]]);
});

test.each([
  "41,5",
  "41,5,93,2",
  "-93.26, 41.5",
  "652000, 6862000",
  "41 N 93 S",
  "41°75'N 93°W",
  "-41 N 93 W",
  "the gate",
])("%j is refused by its line", (text) => {
  expect(parsePoints(`41.5, -93.26\n${text}`)).toEqual({
    points: [],
    problem: expect.stringMatching(/^Line 2 /),
  });
});

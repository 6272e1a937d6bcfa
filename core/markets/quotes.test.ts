import { expect, test } from "vitest";
import { isDelayed, priceDigits } from "./quotes";

test("a quote is delayed only past 24 hours", () => {
  const quote = { asOf: "2025-01-10T15:00:00Z" };
  expect(isDelayed(quote, Date.parse("2025-01-11T15:00:00Z"))).toBe(false);
  expect(isDelayed(quote, Date.parse("2025-01-11T15:00:01Z"))).toBe(true);
});

test("a price keeps its quarter cents", () => {
  expect([640, 4.52, 4.525, 4.5225].map(priceDigits)).toEqual([2, 2, 4, 4]);
});

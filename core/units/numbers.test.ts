import fc from "fast-check";
import { expect, test } from "vitest";
import { formatNumber, numberToInput, parseNumber } from "./numbers";

const LOCALES = [
  "en-US",
  "en-IN",
  "de-DE",
  "de-CH",
  "fr-CA",
  "es-ES",
  "pl-PL",
  "uk-UA",
  "pt-BR",
  "ar-EG",
];
const locales = fc.constantFrom(...LOCALES);
const seeded = { seed: 4, numRuns: 2000 };

test.each([
  ["14,5", "de-DE", 14.5],
  ["14.5", "de-DE", 14.5],
  ["24.500", "de-DE", 24500],
  ["24.500,25", "de-DE", 24500.25],
  ["24,500", "en-US", 24500],
  ["14,5", "en-US", 14.5],
  ["0,35", "en-US", 0.35],
  ["24.500", "en-US", 24.5],
  ["24 500,5", "fr-CA", 24500.5],
  ["24’500.5", "de-CH", 24500.5],
  ["12,34,567", "en-IN", 1234567],
  ["١٤٫٥", "ar-EG", 14.5],
  [" −97.995 ", "en-US", -97.995],
  [".5", "en-US", 0.5],
  ["14.", "en-US", 14],
  ["-0", "en-US", 0],
  ["  ", "en-US", null],
])("%s on a %s phone is %s", (text, locale, value) => {
  expect(parseNumber(text, locale)).toEqual({ value, problem: null });
});

test.each([
  ["1234,500", "en-US", "1234.500 or 1234500"],
  ["24.500", "fr-CA", "24,500 or 24500"],
])("%s on a %s phone is refused with both readings", (text, locale, both) => {
  expect(parseNumber(text, locale)).toEqual({
    value: null,
    problem: expect.stringContaining(both),
  });
});

test.each([
  "abc",
  "1e5",
  "0x10",
  "1.2.3",
  "1,2,3",
  "1.234,5",
  "12 5",
  "-",
  ".",
  "5-",
  "Infinity",
  "9".repeat(400),
])("%s is not a number", (text) => {
  expect(parseNumber(text, "en-US")).toEqual({
    value: null,
    problem: expect.any(String),
  });
});

test("what a form opens with, and what a screen shows, read back the same", () => {
  fc.assert(
    fc.property(
      locales,
      fc.integer({ min: -1e9, max: 1e9 }),
      fc.nat(4),
      (locale, whole, digits) => {
        const value = whole / 10 ** digits;
        expect(parseNumber(numberToInput(value, locale, 0), locale).value).toBe(
          value,
        );
        expect(
          parseNumber(formatNumber(value, locale, digits), locale).value,
        ).toBe(value);
      },
    ),
    seeded,
  );
});

test("any text gives a finite number, a blank or a reason", () => {
  const keypad = fc.string({ unit: fc.constantFrom(..."0123456789.,- '") });
  fc.assert(
    fc.property(
      locales,
      fc.oneof(keypad, fc.string({ unit: "binary" })),
      (locale, text) => {
        const { value, problem } = parseNumber(text, locale);
        if (value === null) expect(problem === null).toBe(text.trim() === "");
        else expect([Number.isFinite(value), problem]).toEqual([true, null]);
      },
    ),
    seeded,
  );
});

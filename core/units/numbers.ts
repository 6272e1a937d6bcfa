import { roundTo } from "./conversions";

// Hermes on iOS has neither NumberFormat's formatToParts nor signDisplay, so only `format` is used here.
const numberFormats = new Map<string, Intl.NumberFormat>();

const numberFormat = (
  locale: string,
  minDigits: number,
  maxDigits: number,
): Intl.NumberFormat => {
  const key = `${locale} ${minDigits} ${maxDigits}`;
  let format = numberFormats.get(key);
  if (!format) {
    format = new Intl.NumberFormat(locale, {
      minimumFractionDigits: minDigits,
      maximumFractionDigits: maxDigits,
      numberingSystem: "latn",
    });
    numberFormats.set(key, format);
  }
  return format;
};

/** Grouped, with a true minus sign. Trailing zeros are dropped down to `minDigits`. */
export const formatNumber = (
  value: number,
  locale: string,
  digits = 0,
  minDigits = digits,
): string => {
  const rounded = roundTo(value, digits);
  return (
    (rounded < 0 ? "−" : "") +
    numberFormat(locale, minDigits, digits).format(Math.abs(rounded))
  );
};

const decimalMark = (locale: string): "." | "," =>
  formatNumber(1.5, locale, 1).includes(",") ? "," : ".";

/** Arabic, Persian, Devanagari, Bengali, Gurmukhi and full-width keypads. */
const ZERO_CODES = [0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xff10];

const toPlainSigns = (text: string): string =>
  text
    .trim()
    .replace(/[−–]/g, "-")
    .replace(/[\s'’٬]/g, " ")
    .replace(/٫/g, ".")
    .replace(/[^ -~]/g, (sign) => {
      const code = sign.charCodeAt(0);
      const zero = ZERO_CODES.find(
        (first) => code >= first && code < first + 10,
      );
      return zero ? String(code - zero) : sign;
    });

/** In threes, or in India's twos ending in a three. */
const GROUPED = /^[1-9]\d{0,2}([ .,])(?:(?:\d{3}\1)*|(?:\d{2}\1)*)\d{3}$/;
const MAX_LENGTH = 24;

/** `value` is null for a blank, and whenever there is a `problem`. */
export interface TypedNumber {
  value: number | null;
  problem: string | null;
}

const refused = (problem: string): TypedNumber => ({ value: null, problem });

/** Reads a number as the phone's locale writes it, and refuses one that could mean two things. */
export const parseNumber = (text: string, locale: string): TypedNumber => {
  const plain = toPlainSigns(text);
  if (plain === "") return { value: null, problem: null };
  if (plain.length > MAX_LENGTH) return refused("That number is too long.");

  const mark = decimalMark(locale);
  const notANumber = refused(`Enter a number, like 14${mark}5.`);
  const [, sign, body] = /^([+-]?) *([\d .,]+)$/.exec(plain) ?? [];
  if (!body || !/\d/.test(body)) return notANumber;
  const read = (whole: string, fraction = ""): TypedNumber => ({
    value: Number(`${sign}0${whole.replace(/\D/g, "")}.${fraction}0`) + 0,
    problem: null,
  });

  const [, before, otherMark, after] = /^(\d*)([.,])(\d*)$/.exec(body) ?? [];
  if (otherMark && otherMark !== mark) {
    const couldGroup = GROUPED.test(body);
    if (couldGroup && formatNumber(1e6, locale).includes(otherMark))
      return read(body);
    // A keypad may offer only the other mark: iOS takes it from the region, and some Androids have only a point.
    if (after!.length < 3 || (!couldGroup && otherMark === "."))
      return read(before!, after);
    return refused(
      `This could mean ${before}${mark}${after} or ${before}${after}. Type the one you mean.`,
    );
  }

  const [whole = "", fraction = "", ...extra] = body.split(mark);
  const wellFormed =
    extra.length === 0 &&
    /^\d*$/.test(fraction) &&
    (/^\d*$/.test(whole) || GROUPED.test(whole));
  return wellFormed ? read(whole, fraction) : notANumber;
};

const TYPED_DIGITS = 4;

/**
 * The text with which a form opens: ungrouped, and read back by `parseNumber`.
 * A value that was typed in these units returns whole; a converted one is rounded to `digits`.
 */
export const numberToInput = (
  value: number,
  locale: string,
  digits = 6,
): string => {
  const wasTyped =
    Math.abs(value - roundTo(value, TYPED_DIGITS)) <=
    1e-12 * Math.max(1, Math.abs(value));
  const kept = wasTyped ? TYPED_DIGITS : digitsToShow(value, digits);
  const [whole, fraction = ""] = roundTo(value, kept).toFixed(kept).split(".");
  const decimals = fraction.replace(/0+$/, "");
  return decimals ? `${whole}${decimalMark(locale)}${decimals}` : whole!;
};

/** More decimals for a small value, so that 0.35 L/ha doesn't become 0.0 gal/ac. */
export const digitsToShow = (value: number, digits: number): number =>
  value === 0
    ? digits
    : Math.max(
        digits,
        Math.min(6, 2 - Math.floor(Math.log10(Math.abs(value)))),
      );

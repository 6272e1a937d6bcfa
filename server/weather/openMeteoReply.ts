import {
  KM_PER_MI,
  KPH_PER_MPS,
  MM_PER_IN,
} from "@fencerow/core/units/conversions";
import { MEASURES } from "@fencerow/core/units/measures";
import type { Forecast, Sky } from "@fencerow/core/weather/forecast";
import { z } from "zod";

interface Quantity {
  /** By the unit's name in a reply. */
  toMetric: Map<string, (value: number) => number>;
  /** What the earth's weather can be. Anything else counts as missing. */
  range: [number, number];
}

const quantity = (
  range: Quantity["range"],
  units: Record<string, number | ((value: number) => number)>,
): Quantity => ({
  range,
  toMetric: new Map(
    Object.entries(units).map(([unit, factor]) => [
      unit,
      typeof factor === "number" ? (value) => value * factor : factor,
    ]),
  ),
});

const TEMPERATURE = quantity([-100, 70], {
  "°C": 1,
  "°F": MEASURES.imperial.temperature.toStored,
});
const WIND = quantity([0, 500], {
  "km/h": 1,
  "m/s": KPH_PER_MPS,
  "mp/h": KM_PER_MI,
  mph: KM_PER_MI,
  kn: 1.852,
});
const RAIN = quantity([0, 2000], { mm: 1, inch: MM_PER_IN });
const PERCENT = quantity([0, 100], { "%": 1 });
const DIRECTION = quantity([0, 360], { "°": 1 });
const WMO_CODE = quantity([0, 99], { "wmo code": 1 });

const WMO_CODES: [Sky, number[]][] = [
  ["clear", [0, 1]],
  ["partly_cloudy", [2]],
  ["cloudy", [3]],
  ["fog", [45, 48]],
  ["drizzle", [51, 53, 55]],
  ["freezing_rain", [56, 57, 66, 67]],
  ["rain", [61, 63, 65, 80, 81, 82]],
  ["snow", [71, 73, 75, 77, 85, 86]],
  ["thunderstorm", [95, 96, 99]],
];

const localTime = z.iso.datetime({ local: true, precision: -1 }).length(16);
const value = z.number().nullable();
const units = z.record(z.string(), z.string());
// A reply may hold other series, such as sunrise times.
const series = z.array(value.or(z.string()));

const table = (time: z.ZodType<string>) =>
  z
    .object({ time: z.array(time).min(1).max(1000) })
    .catchall(series)
    .refine(
      (columns) =>
        Object.values(columns).every(
          ({ length }) => length === columns.time.length,
        ),
      "Every series must be as long as its times.",
    );

const replySchema = z.object({
  utc_offset_seconds: z.int().min(-86_400).max(86_400),
  current_units: units,
  current: z.looseObject({ time: localTime }),
  hourly_units: units,
  hourly: table(localTime),
  daily_units: units,
  daily: table(z.iso.date()),
});

type Read = (variable: string, quantity: Quantity) => number | null;

const reader =
  (unitOf: Record<string, string>, cell: (variable: string) => unknown): Read =>
  (variable, { toMetric, range }) => {
    const given = value.parse(cell(variable) ?? null);
    if (given === null) return null;
    const convert = toMetric.get(unitOf[variable] ?? "");
    if (!convert) throw new Error(`${variable} is in an unknown unit.`);
    const metric = convert(given);
    return metric >= range[0] && metric <= range[1] ? metric : null;
  };

const skyOf = (read: Read): Sky | null => {
  const code = read("weather_code", WMO_CODE);
  return (
    WMO_CODES.find(([, codes]) => code !== null && codes.includes(code))?.[0] ??
    null
  );
};

/** Reads a `/v1/forecast` reply in whatever units it declares. Throws when it is not one. */
export const readOpenMeteoReply = (json: unknown): Forecast => {
  const reply = replySchema.parse(json);

  // Every time in a reply has the one offset, even across a change of the clocks.
  const conditions = (time: string, read: Read) => ({
    at: new Date(
      Date.parse(`${time}Z`) - reply.utc_offset_seconds * 1000,
    ).toISOString(),
    sky: skyOf(read),
    temperatureC: read("temperature_2m", TEMPERATURE),
    windKph: read("wind_speed_10m", WIND),
    windFromDeg: read("wind_direction_10m", DIRECTION),
  });
  const readCurrent = reader(
    reply.current_units,
    (variable) => reply.current[variable],
  );

  return {
    current: {
      ...conditions(reply.current.time, readCurrent),
      gustKph: readCurrent("wind_gusts_10m", WIND),
      humidityPct: readCurrent("relative_humidity_2m", PERCENT),
    },
    hourly: reply.hourly.time.map((time, row) => {
      const read = reader(
        reply.hourly_units,
        (variable) => reply.hourly[variable]?.[row],
      );
      return {
        ...conditions(time, read),
        rainChancePct: read("precipitation_probability", PERCENT),
        rainMm: read("precipitation", RAIN),
      };
    }),
    daily: reply.daily.time.map((date, row) => {
      const read = reader(
        reply.daily_units,
        (variable) => reply.daily[variable]?.[row],
      );
      return {
        date,
        sky: skyOf(read),
        lowC: read("temperature_2m_min", TEMPERATURE),
        highC: read("temperature_2m_max", TEMPERATURE),
        windKph: read("wind_speed_10m_max", WIND),
        rainChancePct: read("precipitation_probability_max", PERCENT),
        rainMm: read("precipitation_sum", RAIN),
      };
    }),
  };
};

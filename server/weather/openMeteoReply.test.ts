import { weatherSchema } from "@fencerow/core/weather/forecast";
import fc from "fast-check";
import { expect, test } from "vitest";
import { readOpenMeteoReply } from "./openMeteoReply";
import { forecastReply } from "./test/forecastReply";

test.each([
  ["km/h", 9],
  ["m/s", 32.4],
  ["mp/h", 14.484096],
  ["kn", 16.668],
])("reads a wind of 9 %s", (unit, kph) => {
  const reply = forecastReply();
  reply.current_units.wind_speed_10m = unit;
  expect(readOpenMeteoReply(reply).current.windKph).toBeCloseTo(kph, 6);
});

test("refuses a unit that it doesn't know", () => {
  const reply = forecastReply();
  reply.hourly_units.temperature_2m = "K";
  expect(() => readOpenMeteoReply(reply)).toThrow(
    "temperature_2m is in an unknown unit",
  );
});

test("refuses a series that doesn't line up with its times", () => {
  const reply = forecastReply();
  reply.hourly.wind_speed_10m.shift();
  expect(() => readOpenMeteoReply(reply)).toThrow("as long as its times");
});

test("counts an impossible value as missing", () => {
  const reply = forecastReply();
  reply.hourly.precipitation_probability[0] = -999;
  expect(readOpenMeteoReply(reply).hourly[0]).toMatchObject({
    rainChancePct: null,
    temperatureC: 20,
  });
});

test("a reply with any part replaced is refused or still gives a valid forecast", () => {
  const paths = Object.entries(forecastReply()).flatMap(([name, part]) => [
    [name],
    ...Object.keys(part).map((key) => [name, key]),
  ]);
  const forecastSchema = weatherSchema.pick({
    current: true,
    hourly: true,
    daily: true,
  });
  const outcomes = new Set<string>();

  fc.assert(
    fc.property(
      fc.constantFrom(...paths),
      fc.jsonValue(),
      ([name, key], junk) => {
        const reply = forecastReply();
        let forecast;
        try {
          forecast = readOpenMeteoReply({
            ...reply,
            [name]: key ? { ...reply[name], [key]: junk } : junk,
          });
        } catch {
          return void outcomes.add("refused");
        }
        forecastSchema.parse(forecast);
        outcomes.add("read");
      },
    ),
    { seed: 6, numRuns: 400 },
  );
  expect(outcomes).toEqual(new Set(["refused", "read"]));
});

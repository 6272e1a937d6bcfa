import { expect, test } from "vitest";
import { rateUnitSchema } from "../records/sample";
import { cropKey, kgPerBushel, standardMoisturePct } from "./crops";
import { createFormat } from "./format";
import { convertRate, rateUnitIn } from "./rates";

const metric = createFormat({
  units: "metric",
  timeZone: "Europe/Kyiv",
  locale: "en-GB",
});
const imperial = createFormat({
  units: "imperial",
  timeZone: "America/Chicago",
  locale: "en-US",
});

test("a crop is the same under its other names, in any case", () => {
  expect(["Maize", "corn ", "Corn"].map(cropKey)).toEqual([
    "corn",
    "corn",
    "corn",
  ]);
  expect(cropKey(" Red  Lentils")).toBe("red lentils");
});

test("winter wheat is its own crop with wheat's bushel", () => {
  expect(cropKey("Winter wheat")).not.toBe(cropKey("Wheat"));
  expect(kgPerBushel("Winter wheat")).toBe(kgPerBushel("Wheat"));
});

test("the farm's standard moisture comes before the trade's", () => {
  expect(standardMoisturePct("Maize", {})).toBe(15.5);
  expect(standardMoisturePct("Maize", { corn: 15 })).toBe(15);
  expect(standardMoisturePct("Lentils", {})).toBeNull();
  expect(standardMoisturePct("Lentils", { lentils: 13 })).toBe(13);
  expect(standardMoisturePct("constructor", {})).toBeNull();
});

test.each([
  ["Corn", 39.368],
  ["Wheat", 36.744],
  ["Canola", 44.092],
  ["Barley", 45.93],
])("a tonne of %s is %d bushels", (crop, bushels) => {
  expect(imperial.measures.mass(crop).toDisplay(1)).toBeCloseTo(bushels, 3);
});

test("figures carry the farm's units", () => {
  const figures = (format) => [
    format.area(79.738),
    format.weight(24500),
    format.mass(100, "Corn"),
    format.mass(1, "Lentils"),
    format.yield(10, "Corn"),
    format.yield(2, "Lentils"),
    format.rate(0.35, "L/ha"),
    format.speed(8),
    format.distance(120),
    format.distance(2500),
    format.temperature(-20),
    format.rain(12.7),
  ];
  expect(figures(metric).join(" | ")).toBe(
    "79.7 ha | 24,500 kg | 100.0 t | 1.0 t | 10.00 t/ha | 2.00 t/ha | 0.35 L/ha | 8.0 km/h | 120 m | 2.5 km | −20 °C | 12.7 mm",
  );
  expect(figures(imperial).join(" | ")).toBe(
    "197.0 ac | 54,013 lb | 3,937 bu | 2,205 lb | 159.3 bu/ac | 1,784 lb/ac | 0.0374 gal/ac | 5.0 mph | 394 ft | 1.6 mi | −4 °F | 0.50 in",
  );
});

test("a figure that rounds to nothing has no sign", () => {
  expect(
    [1.46, -7, -0.04, 0.04].map((pct) => metric.signedPercent(pct)),
  ).toEqual(["+1.5%", "−7.0%", "0.0%", "0.0%"]);
});

test("50,001 lb opened and saved five times is still 50,001 lb", () => {
  const { weight } = imperial.measures;
  const first = imperial.parse("50,001", weight).value;
  let stored = first;
  for (let save = 0; save < 5; save++)
    stored = imperial.parse(imperial.toInput(stored, weight), weight).value;
  expect(stored).toBe(first);
  expect(imperial.weight(stored)).toBe("50,001 lb");
});

test("rates convert only between units of the same thing", () => {
  expect(convertRate(10, "gal/ac", "L/ha")).toBeCloseTo(93.54, 2);
  expect(convertRate(200, "bu/ac", "t/ha", "Corn")).toBeCloseTo(12.554, 3);
  expect(convertRate(200, "bu/ac", "t/ha", "Lentils")).toBeNull();
  expect(convertRate(100, "L/ha", "kg/ha")).toBeNull();
});

test("every rate unit reaches its twin in either system", () => {
  for (const unit of rateUnitSchema.options)
    for (const system of ["metric", "imperial"])
      for (const crop of ["Corn", "Lentils", null])
        expect(
          convertRate(1, unit, rateUnitIn(unit, system, crop), crop),
        ).toBeGreaterThan(0);
});

import { sprayObstacles } from "@fencerow/core/weather/spray";
import { startFeedServer } from "@fencerow/server/feeds/test/feedServer";
import { startTestServer } from "@fencerow/server/test/server";
import { fieldValues } from "@fencerow/server/test/values";
import { createOpenMeteoFeed } from "@fencerow/server/weather/openMeteoFeed";
import { describe, expect, onTestFinished, test } from "vitest";
import { HAS_SAMPLE_DATA, readData } from "../support/sampleData";

const weatherFrom = async (recording: string) => {
  const reply = readData(`replies/${recording}`);
  const feed = await startFeedServer();
  feed.answer = (response) => response.end(reply);
  const server = await startTestServer({
    weather: createOpenMeteoFeed(feed.url),
  });
  onTestFinished(feed.close);
  onTestFinished(server.close);

  const manager = await server.newManager({ timeZone: "America/Toronto" });
  const field = await manager.create("fields", fieldValues());
  return manager.ok("GET", `/fields/${field.id}/weather`);
};

describe.skipIf(!HAS_SAMPLE_DATA)("recorded Open-Meteo replies", () => {
  test("an imperial one that starts yesterday comes out metric, from this hour", async () => {
    const { current, hourly, daily } = await weatherFrom(
      "open-meteo-imperial/open_meteo_forecast.json",
    );

    expect(current).toMatchObject({
      temperatureC: expect.closeTo(0.333),
      gustKph: expect.closeTo(53.591),
      sky: "cloudy",
    });
    expect([hourly.length, daily.length]).toEqual([48, 7]);
    expect(hourly[0]).toMatchObject({
      at: "2026-03-06T02:00:00.000Z",
      windKph: expect.closeTo(21.243),
      windFromDeg: 71,
      rainChancePct: 51,
    });
    expect(sprayObstacles(hourly[0])).toEqual(["wind", "rain", "cold"]);
    expect(daily[0]).toMatchObject({
      date: "2026-03-05",
      sky: "snow",
      highC: expect.closeTo(4.056),
      rainMm: expect.closeTo(2.896),
    });
  });

  test("one with no rain probability makes every hour red for lack of data", async () => {
    const { current, hourly } = await weatherFrom(
      "open-meteo-current/weather_openmeteo_current.json",
    );

    expect(current).toMatchObject({
      at: "2026-02-06T21:30:00.000Z",
      temperatureC: -1.4,
      humidityPct: 60,
    });
    expect(hourly[0]).toMatchObject({
      at: "2026-02-06T21:00:00.000Z",
      windKph: 4.9,
    });
    expect(
      hourly.filter((hour) => sprayObstacles(hour).includes("no_data")),
    ).toHaveLength(48);
  });
});

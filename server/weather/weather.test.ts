import { MINUTE_MS } from "@fencerow/core/units/dates";
import sharp from "sharp";
import { afterAll, beforeEach, describe, expect, test } from "vitest";
import {
  BROKEN_ANSWERS,
  json,
  startFeedServer,
} from "../feeds/test/feedServer";
import { startTestServer } from "../test/server";
import { fieldValues } from "../test/values";
import { createOpenMeteoFeed } from "./openMeteoFeed";
import { createRadarFeed } from "./radarFeed";
import { forecastReply } from "./test/forecastReply";

const feed = await startFeedServer();
const server = await startTestServer({
  weather: createOpenMeteoFeed(`${feed.url}/meteo/`),
  radar: createRadarFeed(`${feed.url}/tiles/{z}/{x}/{y}.png`),
});
afterAll(() => Promise.all([server.close(), feed.close()]));
const { manager, scout } = await server.newTeam();
const PLACE = { lat: 50, lon: -98, timeZone: "UTC" };

beforeEach(() => {
  feed.requests.length = 0;
  feed.answer = json(forecastReply());
});

const newField = async () => {
  const field = await manager.create("fields", fieldValues());
  return { field, weather: () => scout.get(`/fields/${field.id}/weather`) };
};

describe("a field's weather", () => {
  test("is now, 48 hours from this one and 7 days, for the field's place and the farm's zone", async () => {
    const { body } = await (await newField()).weather();

    expect(body).toMatchObject({
      stale: false,
      current: {
        at: "2026-07-23T19:15:00.000Z",
        temperatureC: 23,
        sky: "partly_cloudy",
        humidityPct: null,
      },
      radarTiles: "/radar/{z}/{x}/{y}",
    });
    expect(body.hourly).toHaveLength(48);
    expect(body.hourly[0]).toMatchObject({
      at: "2026-07-23T19:00:00.000Z",
      windKph: 14,
    });
    expect(body.daily).toHaveLength(7);

    const [{ pathname, searchParams }] = feed.requests;
    expect(pathname).toBe("/meteo/v1/forecast");
    expect(Number(searchParams.get("latitude"))).toBeCloseTo(50.005, 1);
    expect(Number(searchParams.get("longitude"))).toBeCloseTo(-97.995, 1);
    expect(searchParams.get("timezone")).toBe("America/Chicago");
  });

  test("is fetched again only once it is over 30 minutes old", async () => {
    const { weather } = await newField();
    await weather();
    server.clock.advance(28 * MINUTE_MS);
    await weather();
    expect(feed.requests).toHaveLength(1);
    server.clock.advance(3 * MINUTE_MS);
    await weather();
    expect(feed.requests).toHaveLength(2);
  });

  test("is not kept when the field is moved", async () => {
    const { field, weather } = await newField();
    await weather();
    const coordinates = field.boundary.coordinates.map((ring) =>
      ring.map(([lon, lat]) => [lon + 5, lat]),
    );
    await manager.ok("PATCH", `/fields/${field.id}`, {
      boundary: { type: "Polygon", coordinates },
    });
    await weather();
    expect(Number(feed.requests[1].searchParams.get("longitude"))).toBeCloseTo(
      -93,
      1,
    );
  });

  test.each(BROKEN_ANSWERS)(
    "stays as it was, marked stale, when the feed answers with %s",
    async (_name, answer) => {
      const { weather } = await newField();
      const before = await weather();
      feed.answer = answer;
      server.clock.advance(31 * MINUTE_MS);

      expect((await weather()).body).toEqual({ ...before.body, stale: true });
      expect(await (await newField()).weather()).toMatchObject({
        status: 503,
        body: { code: "feed_failed" },
      });
    },
  );
});

describe("the weather client", () => {
  test("gives up on a reply that never ends", async () => {
    feed.answer = (response) => response.write("{");
    await expect(
      createOpenMeteoFeed(feed.url, 50).forecast(PLACE),
    ).rejects.toThrow("no answer");
  });

  test("takes the forecast's full address too", async () => {
    await createOpenMeteoFeed(
      `${feed.url}/v1/forecast?models=gfs_global`,
    ).forecast(PLACE);
    expect(feed.requests.at(-1)!.href).toContain(
      `${feed.url}/v1/forecast?models=gfs_global&`,
    );
  });

  test("follows no redirect to another server", async () => {
    const other = await startFeedServer();
    feed.answer = (response) =>
      response.writeHead(302, { location: other.url }).end();
    await expect(
      createOpenMeteoFeed(feed.url).forecast(PLACE).finally(other.close),
    ).rejects.toThrow();
    expect(other.requests).toEqual([]);
  });
});

describe("radar", () => {
  test("passes a tile through as a PNG", async () => {
    const jpeg = await sharp({
      create: { width: 256, height: 256, channels: 3, background: "green" },
    })
      .jpeg()
      .toBuffer();
    feed.answer = (response) => response.end(jpeg);
    const { body } = await scout.get("/radar/7/29/43");

    expect(await sharp(body).metadata()).toMatchObject({
      format: "png",
      width: 256,
    });
    expect(feed.requests.at(-1)!.pathname).toBe("/tiles/7/29/43.png");
  });

  test.each(BROKEN_ANSWERS)(
    "passes nothing on when the feed answers with %s",
    async (_name, answer) => {
      feed.answer = answer;
      expect(await scout.get("/radar/7/29/43")).toMatchObject({
        status: 503,
        body: { code: "feed_failed" },
      });
    },
  );

  test.each(["8/0/0", "3/8/0", "3/-1/0", "3/1/north"])(
    "refuses tile %s without asking the feed",
    async (tile) => {
      expect((await scout.get(`/radar/${tile}`)).status).toBe(404);
      expect(feed.requests).toEqual([]);
    },
  );
});

import { expect, test } from "vitest";
import { readSettings } from "./settings";

const required = {
  DATABASE_URL: "postgres://me@/farm?host=/var/run/postgresql",
  SMTP_URL: "smtp://localhost:25",
  MAIL_FROM: "Fencerow <codes@farm.example>",
};

test("every missing setting is named at once", () => {
  expect(() => readSettings({ SMTP_URL: "" })).toThrow(
    /^DATABASE_URL is missing.*\nSMTP_URL is missing.*\nMAIL_FROM is missing/,
  );
});

test("three settings are enough, and an empty feed address means not set up", () => {
  const settings = readSettings({ ...required, WEATHER_URL: "" });
  expect(settings).toMatchObject({ HOST: "127.0.0.1", PORT: 3000 });
  expect(settings.WEATHER_URL).toBeUndefined();
});

test("a tile template and a list of origins are read as written", () => {
  const RADAR_TILES_URL = "http://radar.farm.example/{z}/{x}/{y}.png";
  expect(
    readSettings({
      ...required,
      RADAR_TILES_URL,
      IMAGERY_ASSET_ORIGINS: "http://a.example, http://b.example:81",
    }),
  ).toMatchObject({
    RADAR_TILES_URL,
    IMAGERY_ASSET_ORIGINS: ["http://a.example", "http://b.example:81"],
  });
});

test.each([
  ["DATABASE_URL", "mysql://me:hunter2@localhost/farm"],
  ["PORT", "eighty"],
  ["WEATHER_URL", "weather.farm.example"],
  ["RADAR_TILES_URL", "http://radar.farm.example/tile.png"],
  ["TRUST_PROXY", "true"],
])("a wrong %s is named without its value", (name, value) => {
  const read = () => readSettings({ ...required, [name]: value });
  expect(read).toThrow(`${name} is not valid`);
  expect(read).not.toThrow(value);
});

import { expect, test } from "vitest";
import { shareRefusal } from "./shareLimits";

test.each([
  ["pdf", 200, 2, 0, undefined],
  ["pdf", 201, 0, 0, "report_too_long"],
  ["pdf", 50, 10, 0, undefined],
  ["pdf", 51, 10, 0, "report_too_long"],
  ["text", 100, 10, 200, undefined],
  ["text", 10, 0, 10_000, "message_too_long"],
  ["csv", 9000, 10, 10_000, undefined],
])(
  "%s of %i observations, each with %i photos and %i letters: %s",
  (form, count, photos, letters, code) => {
    const observation = { photoKeys: Array(photos), note: "a".repeat(letters) };
    expect(shareRefusal(form, Array(count).fill(observation))?.code).toBe(code);
  },
);

import { basename } from "node:path";
import { writeExport } from "@fencerow/app/reports/exportFile";
import { DAY_MS } from "@fencerow/core/units/dates";
import { range } from "d3-array";
import { expect, onTestFinished, test, vi } from "vitest";
import { createPhoneDisk } from "../faults/support/phoneDisk";

test("each export clears away those over a day old, and all but the last ten", async () => {
  onTestFinished(() => void vi.useRealTimers());
  const { files, filePaths } = createPhoneDisk();
  await files.write("photos/leaf.jpg", "not an export");
  const write = (stem) =>
    writeExport({ files }, { type: "csv", stem, content: "" });
  const names = () => filePaths().map((path) => basename(path, ".csv"));

  vi.setSystemTime(0);
  for (const stem of range(15)) await write(stem);
  expect(names()).toEqual(["leaf.jpg", ...range(4, 15).map(String)]);

  vi.setSystemTime(2 * DAY_MS);
  await write("later");
  expect(names()).toEqual(["leaf.jpg", "later"]);
});

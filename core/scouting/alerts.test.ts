import { range } from "d3-array";
import { expect, test } from "vitest";
import { alertOf, formatIn } from "../test/scouting";
import { alertNotices } from "./alertNotices";
import { alertsToList } from "./alerts";

const fieldOf = (name) => ({
  name,
  deletedAt: name === "Sold" ? "2026-01-01" : null,
});
const open = (id, fieldId, indexDrop, severity = "medium") =>
  alertOf({ id, fieldId, indexDrop, severity, status: "open" });
const noticesOf = (alerts) =>
  alertNotices(
    alertsToList(alerts, "open", fieldOf),
    fieldOf,
    formatIn("imperial"),
  );

test("each field's open alerts make one notice, which leads to the worst", () => {
  expect(
    noticesOf([
      open("a", "North", 0.11, "low"),
      open("b", "South", 0.18),
      open("c", "North", 0.3, "high"),
      open("d", "Sold", 0.4, "high"),
      alertOf({ status: "dismissed" }),
    ]),
  ).toMatchObject([
    {
      title: "High alert in North",
      body: "Index down 0.30 on 1.2 ac, and 1 more zone",
      data: { alertId: "c" },
    },
    {
      title: "Medium alert in South",
      body: "Index down 0.18 on 1.2 ac",
      data: { alertId: "b" },
    },
  ]);
});

test("alerts in forty fields make five notices", () => {
  const notices = noticesOf(
    range(40).map((n) => open(`${n}`, `Field ${n}`, 0.2)),
  );
  expect(new Set(notices.map(({ id }) => id)).size).toBe(5);
  expect(notices[4]).toMatchObject({ title: "Alerts in 36 more fields" });
  expect(notices[4].data).toEqual({});
});

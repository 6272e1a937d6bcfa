import { setImmediate } from "node:timers/promises";
import { expect, test } from "vitest";
import { FULL_GROUP, grouped } from "./grouped";

test("full groups run side by side up to the limit, and each item gets its own group's outcome", async () => {
  const calls: ((outcome: unknown) => void)[] = [];
  const add = grouped(() => new Promise((end) => calls.push(end)), 2);
  const outcomes = Array.from({ length: 4 * FULL_GROUP }, (_, item) =>
    add(item).catch(() => "failed"),
  );
  await setImmediate();
  expect(calls).toHaveLength(2);

  calls[1]!(Promise.reject(new Error("No connection")));
  await setImmediate();
  outcomes.push(add("straggler"));
  calls[2]!("third");
  calls[0]!("first");
  await setImmediate();
  calls[3]!("fourth");

  expect(await Promise.all(outcomes)).toEqual([
    ...Array(FULL_GROUP).fill("first"),
    ...Array(FULL_GROUP).fill("failed"),
    ...Array(2 * FULL_GROUP).fill("third"),
    "fourth",
  ]);
});

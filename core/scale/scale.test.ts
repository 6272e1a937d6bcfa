import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { captureWeight } from "./capture";
import { createLineReader } from "./lines";
import { readScaleLine } from "./reading";

const SEEDED = { seed: 6, numRuns: 500 };
const bytesOf = (text: string) =>
  Uint8Array.from(text, (character) => character.charCodeAt(0));

const gap = fc.constantFrom("", " ", "   ");
const weightLine = fc
  .record({
    motion: fc.constantFrom("ST", "US"),
    kind: fc.constantFrom("GS", "NT", "TR"),
    hundredths: fc.integer({ min: 0, max: 9_999_999 }),
    unit: fc.constantFrom(
      ["kg", 1] as const,
      ["lb", 0.45359237] as const,
      ["t", 1000] as const,
    ),
    padding: fc.constantFrom("0", " "),
    sign: fc.constantFrom("+", ""),
    comma: fc.constantFrom(",", ""),
    gaps: fc.tuple(gap, gap, gap),
  })
  .map(
    ({
      motion,
      kind,
      hundredths,
      unit: [unit, kgPerUnit],
      padding,
      sign,
      comma,
      gaps,
    }) => ({
      line: `${motion},${gaps[0]}${kind},${sign}${(hundredths / 100).toFixed(2).padStart(9, padding)}${gaps[1]}${comma}${gaps[2]}${unit}`,
      state: motion === "ST" ? "stable" : "moving",
      kg: (hundredths / 100) * kgPerUnit,
    }),
  );

describe("reading a line", () => {
  test.each([
    ["ST,GS,+0012345kg", { state: "stable", kind: "gross", kg: 12_345 }],
    ["US,GS,+  12345 kg", { state: "moving", kind: "gross", kg: 12_345 }],
    ["ST,NT,+012.345,t", { state: "stable", kind: "net", kg: 12_345 }],
    ["ST,TR,   50000 LB", { state: "stable", kind: "tare", kg: 22_679.6185 }],
    ["ST,GS,-     20,kg", { state: "stable", kind: "gross", kg: -20 }],
    ["OL,GS,+9999999kg", { state: "overload" }],
    ["OL,GS,+    .  kg", { state: "overload" }],
  ])("%s", (line, reading) => expect(readScaleLine(line)).toEqual(reading));

  test.each([
    "2345kg",
    "GS,+0012345kg",
    "ST,GS,+00123",
    "ST,GS,+12,345kg",
    "ST,GS,+12 345kg",
    "ST,GS,+0012345g",
    "ST,GS,+1e5kg",
    "ST,GS,+001ST,GS,+0012345kg",
    "Err 3",
  ])("takes no number from %s", (line) =>
    expect(readScaleLine(line)).toEqual({ state: "unreadable", line }),
  );

  test("reads the same weight however the line is spaced", () => {
    fc.assert(
      fc.property(weightLine, ({ line, state, kg }) => {
        expect(readScaleLine(line)).toMatchObject({
          state,
          kg: expect.closeTo(kg, 4),
        });
      }),
      SEEDED,
    );
  });

  test("takes no number from a line that lost its start or its end", () => {
    fc.assert(
      fc.property(
        weightLine,
        fc.integer({ min: 1, max: 15 }),
        ({ line }, lost) => {
          expect(readScaleLine(line.slice(lost)).state).toBe("unreadable");
          expect(readScaleLine(line.slice(0, -lost)).state).toBe("unreadable");
        },
      ),
      SEEDED,
    );
  });
});

describe("joining packets", () => {
  test("gives the same lines wherever the packets are cut", () => {
    fc.assert(
      fc.property(
        fc.array(weightLine),
        fc.constantFrom("\r\n", "\r", "\n"),
        fc.integer({ min: 1, max: 60 }),
        (sent, ending, size) => {
          const bytes = bytesOf(
            sent.map(({ line }) => line + ending).join("") + "ST,GS,+00123",
          );
          const read = createLineReader();
          const lines = [];
          for (let start = 0; start < bytes.length; start += size)
            lines.push(...read(bytes.subarray(start, start + size)));
          expect(lines).toEqual(sent.map(({ line }) => line));
        },
      ),
      SEEDED,
    );
  });

  test("finds no weight in noise, and reads the next whole line", () => {
    fc.assert(
      fc.property(fc.uint8Array({ maxLength: 2000, size: "max" }), (noise) => {
        const read = createLineReader();
        expect(
          read(noise)
            .map(readScaleLine)
            .filter((reading) => "kg" in reading),
        ).toEqual([]);
        expect(read(bytesOf("\nST,GS,+0012345kg\n")).at(-1)).toBe(
          "ST,GS,+0012345kg",
        );
      }),
      SEEDED,
    );
  });

  test("cuts an endless line short and takes no number from it", () => {
    const [line] = createLineReader()(
      bytesOf(`ST,GS,+12kg${" ".repeat(1e6)}x\n`),
    );
    expect(line).toHaveLength(81);
    expect(readScaleLine(line!).state).toBe("unreadable");
  });
});

describe("capturing", () => {
  test.each([
    ["ST,GS,+0036420kg", { grossKg: 36_420 }, { tareKg: 36_420 }],
    ["ST,NT,+0022560kg", { grossKg: 22_560, tareKg: 0 }, null],
    ["ST,TR,+0013860kg", null, { tareKg: 13_860 }],
    ["ST,GS,-0000000kg", null, { tareKg: 0 }],
    ["ST,GS,-0000020kg", null, null],
    ["US,GS,+0036420kg", null, null],
    ["OL,GS,+9999999kg", null, null],
    ["36420kg", null, null],
  ])("%s as gross and as tare", (line, asGross, asTare) => {
    expect(captureWeight(readScaleLine(line), 0, "grossKg")).toEqual(asGross);
    expect(captureWeight(readScaleLine(line), 0, "tareKg")).toEqual(asTare);
  });

  test("takes a reading for 3 seconds and no longer", () => {
    const reading = readScaleLine("ST,GS,+0036420kg");
    expect(captureWeight(reading, 3000, "grossKg")).toEqual({
      grossKg: 36_420,
    });
    expect(captureWeight(reading, 3001, "grossKg")).toBeNull();
  });
});

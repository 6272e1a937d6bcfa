import { expect, test } from "@jest/globals";
import { packRecords, unpackRecords } from "./sheetFormat";

const fieldAt = (lon) => ({
  boundary: {
    type: "Polygon",
    coordinates: [
      [
        [lon, 50],
        [lon, 50.01],
        [-98, 50],
        [lon, 50],
      ],
    ],
  },
  id: String(lon),
  crop: "Corn",
  deletedAt: null,
});

const stored = (records) =>
  unpackRecords(JSON.parse(JSON.stringify(packRecords(records))));

test("records come back the same from a sheet, and from that sheet written again", () => {
  const fields = [-97.96396608972664, -97.99, -97.98].map(fieldAt);
  expect(stored(stored(fields))).toEqual(fields);
});

test("a stored boundary is one object, which a copy of its record shares", () => {
  const [field] = stored([fieldAt(-97.99)]);
  Object.freeze(field);
  expect({ ...field }.boundary).toBe(field.boundary);
  expect(field.boundary).toEqual(fieldAt(-97.99).boundary);
});

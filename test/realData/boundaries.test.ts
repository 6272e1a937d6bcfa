import { geoJson, zip } from "@fencerow/server/test/boundaryFiles";
import { startTestServer } from "@fencerow/server/test/server";
import { fieldValues } from "@fencerow/server/test/values";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { HAS_SAMPLE_DATA, readData } from "../support/sampleData";

const sample = (name) => readData(`boundaries/${name}`);

describe.skipIf(!HAS_SAMPLE_DATA)("real boundary files", () => {
  let server;
  beforeAll(async () => (server = await startTestServer()));
  afterAll(() => server.close());

  const read = async (manager, name, content) => {
    const { body } = await manager.upload(
      "/boundaries",
      Buffer.from(content),
      name,
    );
    return body.items.filter(({ problem }) => !problem);
  };

  test.each([
    "brandenburg.zip",
    "bahia.kml",
    "nrw.geojson",
    "mixed.kmz",
    "mixed.zip",
  ])(
    "%s gives the reference shapes and area, and each saves as a field",
    async (file) => {
      const expected = JSON.parse(sample("expected.json"))[file];
      const manager = await server.newManager();
      const shapes = await read(manager, file, sample(file));
      // Each sample shape in several parts has two.
      expect(shapes).toHaveLength(expected.shapes + expected.inSeveralParts);
      expect(
        shapes.filter(({ boundary }) => boundary.coordinates[1]),
      ).toHaveLength(expected.withHoles);

      let totalHa = 0;
      for (const { name, boundary } of shapes)
        totalHa += (
          await manager.create("fields", fieldValues({ name, boundary }))
        ).areaHa;
      expect(totalHa).toBeCloseTo(expected.totalHa, 3);

      const again = geoJson(
        Object.fromEntries(
          shapes.map(({ name, boundary }) => [name, boundary]),
        ),
      );
      expect(await read(manager, "again.geojson", again)).toEqual(shapes);
    },
  );

  test.each(["bahia.kml", "nrw.geojson"])(
    "%s reads the same saved on Windows and zipped",
    async (file) => {
      const manager = await server.newManager();
      const resaved = `\ufeff${sample(file)}`.replaceAll("\n", "\r\n");
      expect(
        await read(
          manager,
          "fields.zip",
          zip({ [`Fields\\${file}`]: resaved }),
        ),
      ).toEqual(await read(manager, file, sample(file)));
    },
  );
});

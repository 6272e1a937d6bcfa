import { randomBytes, randomUUID } from "node:crypto";
import { readdir } from "node:fs/promises";
import { LIMITS } from "@fencerow/core/api/limits";
import { DAY_MS } from "@fencerow/core/units/dates";
import sharp from "sharp";
import { afterAll, expect, test } from "vitest";
import { startTestServer } from "../test/server";
import { fieldValues, observationValues, photoBytes } from "../test/values";

const server = await startTestServer();
afterAll(server.close);
const { manager, scout } = await server.newTeam();

const blank = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: "green" } });
const upload = (bytes, fields?, user = scout) =>
  user.upload("/media", bytes, "photo.jpg", fields);

test("a sideways 4000 × 3000 photo is served upright at 1536 × 2048 without its EXIF", async () => {
  const original = await blank(4000, 3000)
    .withMetadata({ orientation: 6 })
    .withExifMerge({
      IFD0: { Artist: "private" },
      IFD3: { GPSLatitudeRef: "N" },
    })
    .jpeg()
    .toBuffer();
  expect(original.includes("private")).toBe(true);
  const { key } = (
    await upload(Buffer.concat([original, Buffer.from("private")]))
  ).body;

  const { headers, body } = await manager.get(`/media/${key}`);
  const { width, height, exif } = await sharp(body).metadata();
  expect(headers.get("content-type")).toBe("image/jpeg");
  expect([width, height, exif]).toEqual([1536, 2048, undefined]);
  expect(body.includes("private")).toBe(false);
});

test("a photo takes the key that the phone proposed, and a repeat changes nothing", async () => {
  const key = randomUUID();
  expect(await upload(await photoBytes("red"), { key })).toMatchObject({
    status: 201,
    body: { key },
  });
  const stored = await scout.ok("GET", `/media/${key}`);
  expect(await upload(await photoBytes("blue"), { key })).toMatchObject({
    status: 200,
    body: { key },
  });
  expect(await scout.ok("GET", `/media/${key}`)).toEqual(stored);
});

test("another farm can't read, replace or list a photo", async () => {
  const { key } = (await upload(await photoBytes())).body;
  const other = await server.newManager();
  const field = await other.create("fields", fieldValues());
  const replies = [
    await other.get(`/media/${key}`),
    await upload(await photoBytes(), { key }, other),
    await other.post(
      "/observations",
      observationValues(field.id, { photoKeys: [key] }),
    ),
  ];
  expect(replies.map(({ status }) => status)).toEqual([404, 404, 404]);
});

const noise = await sharp(randomBytes(200 * 200 * 3), {
  raw: { width: 200, height: 200, channels: 3 },
})
  .jpeg()
  .toBuffer();

test.each([
  ["an empty file", Buffer.alloc(0)],
  ["a web page", Buffer.from("<html><script>alert(1)</script></html>")],
  [
    "an SVG",
    Buffer.from(
      '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
    ),
  ],
  ["half a JPEG", noise.subarray(0, noise.length / 2)],
])("%s is refused and nothing is kept", async (_name, bytes) => {
  const key = randomUUID();
  expect(await upload(bytes, { key })).toMatchObject({
    status: 415,
    body: { code: "not_a_photo" },
  });
  expect((await scout.get(`/media/${key}`)).status).toBe(404);
});

test("a photo past the byte or pixel limit is refused with the limit", async () => {
  const heavy = await upload(Buffer.alloc(LIMITS.photoBytes + 1));
  const wide = await upload(
    await blank(9000, 8000).jpeg({ optimiseCoding: false }).toBuffer(),
  );
  expect([heavy.status, wide.status]).toEqual([413, 413]);
  expect(heavy.body.message).toContain("15 MB");
  expect(wide.body.message).toContain("64 megapixels");
});

test("a key that is no UUID, a form with no file and a broken form are refused", async () => {
  const replies = [
    await upload(await photoBytes(), { key: "../photo" }),
    await scout.post("/media", new FormData()),
    await scout.post("/media", { file: "photo" }),
    await scout.post("/media", "--x\r\nbroken", {
      "content-type": "multipart/form-data; boundary=x",
    }),
  ];
  expect(replies.map(({ status }) => status)).toEqual([400, 400, 400, 400]);
});

test("a photo is removed once no observation has listed it for 90 days", async () => {
  const [listed, dropped, unlisted] = [
    randomUUID(),
    randomUUID(),
    randomUUID(),
  ];
  for (const key of [listed, dropped, unlisted])
    await upload(await photoBytes(), { key });
  const field = await manager.create("fields", fieldValues());
  const { id } = await scout.create(
    "observations",
    observationValues(field.id, { photoKeys: [listed, dropped] }),
  );
  const keptAfter = async (days) => {
    server.clock.advance(days * DAY_MS);
    await server.runScheduled("removeUnlistedPhotos");
    const files = (await readdir(server.mediaDir, { recursive: true })).join();
    return [listed, dropped, unlisted].filter((key) => files.includes(key));
  };

  expect(await keptAfter(80)).toEqual([listed, dropped, unlisted]);
  await scout.ok("PATCH", `/observations/${id}`, { photoKeys: [listed] });
  expect(await keptAfter(80)).toEqual([listed, dropped]);
  expect(await keptAfter(20)).toEqual([listed]);
});

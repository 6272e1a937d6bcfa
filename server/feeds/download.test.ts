import { gzipSync } from "node:zlib";
import { afterAll, expect, test } from "vitest";
import { createDownload } from "./download";
import { FeedUnreachable } from "./feedFaults";
import { startFeedServer } from "./test/feedServer";

const feed = await startFeedServer();
afterAll(feed.close);

const downloadPacked = (packed) => {
  feed.answer = (response) =>
    response.writeHead(200, { "content-encoding": "gzip" }).end(packed);
  return createDownload([feed.url], 30_000)(new URL(feed.url));
};

test("a compressed reply is unpacked", async () => {
  const { bytes } = await downloadPacked(gzipSync("Clear skies"));
  expect(bytes.toString()).toBe("Clear skies");
});

test("a compressed reply is refused if it is cut short or unpacks past the limit", async () => {
  const packed = gzipSync(Buffer.alloc(65 * 2 ** 20));
  await expect(downloadPacked(packed.subarray(0, 100))).rejects.toThrow(
    FeedUnreachable,
  );
  await expect(downloadPacked(packed)).rejects.toThrow("over 64 MB");
});

test("a redirect is followed when its empty body is marked as compressed", async () => {
  feed.answer = (response) =>
    response.req.url === "/moved"
      ? response.end("Clear skies")
      : response
          .writeHead(302, { location: "/moved", "content-encoding": "gzip" })
          .end();
  const { bytes } = await createDownload([feed.url], 30_000)(new URL(feed.url));
  expect(bytes.toString()).toBe("Clear skies");
});

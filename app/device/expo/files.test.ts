import { expect, test } from "@jest/globals";
import { files } from "./files";

test("writes into missing folders, replaces, and lists by relative path", async () => {
  await files.write("grids/a/one.grid", "first");
  await files.write("grids/a/one.grid", Uint8Array.of(1, 2, 3));
  await files.write("grids/two.grid", "two");

  expect([...(await files.readBytes("grids/a/one.grid"))]).toEqual([1, 2, 3]);
  expect(
    (await files.list("grids")).map(({ path, size }) => [path, size]).sort(),
  ).toEqual([
    ["grids/a/one.grid", 3],
    ["grids/two.grid", 3],
  ]);
});

test("removes files, folders and what isn't there", async () => {
  await files.write("kept/deep/photo.jpg", "pixels");
  await files.write("kept/other.jpg", "pixels");
  await files.remove("kept/other.jpg");
  await files.remove("kept/other.jpg");
  expect(await files.list("kept")).toHaveLength(1);
  await files.remove("kept");
  expect(await files.list("kept")).toEqual([]);
});

test("uploads a file by reference, and refuses a missing one", async () => {
  await files.write("photos/leaf.jpg", "pixels");
  expect(await files.uploadPart("photos/leaf.jpg", "image/jpeg")).toEqual({
    uri: await files.uri("photos/leaf.jpg"),
    name: "leaf.jpg",
    type: "image/jpeg",
  });
  await expect(
    files.uploadPart("photos/gone.jpg", "image/jpeg"),
  ).rejects.toThrow("no file");
});

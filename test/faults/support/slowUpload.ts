import { once } from "node:events";
import { request } from "node:http";

/** Starts a photo upload that the server has begun on, and leaves it half sent. */
export const beginUpload = async (
  url: string,
  token: string,
  key: string,
  photo: Uint8Array,
) => {
  const form = new FormData();
  form.set("key", key);
  form.set("file", new Blob([photo]), "photo.jpg");
  const encoded = new Response(form);
  const body = Buffer.from(await encoded.arrayBuffer());
  const half = body.length - Math.ceil(photo.length / 2);

  const upload = request(`${url}/media`, {
    method: "POST",
    headers: {
      authorization: `Bearer ${token}`,
      "content-type": encoded.headers.get("content-type"),
      "content-length": body.length,
      expect: "100-continue",
    },
  });
  const status = new Promise<number | "cut off">((resolve) => {
    upload.on("response", (response) => resolve(response.resume().statusCode));
    upload.on("error", () => resolve("cut off"));
  });
  await once(upload, "continue");
  await new Promise((resolve) => upload.write(body.subarray(0, half), resolve));
  return { status, finish: () => upload.end(body.subarray(half)) };
};

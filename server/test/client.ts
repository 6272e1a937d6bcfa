import type { RecordKind, RecordOf } from "@fencerow/core/records/kinds";

type Headers = Record<string, string>;

/** Calls a server over HTTP. A JSON reply is parsed, and any other is a Buffer. */
export const apiClient = (url: string, token?: string) => {
  const send = async (
    method: string,
    path: string,
    body?: unknown,
    headers: Headers = {},
  ) => {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(url + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { "content-type": "application/json" }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const gotJson =
      bytes.length > 0 &&
      response.headers.get("content-type")?.includes("json");
    return {
      status: response.status,
      headers: response.headers,
      body: gotJson ? JSON.parse(bytes.toString()) : bytes,
    };
  };

  /** The body of a call that must succeed. */
  const ok = async (...call: Parameters<typeof send>) => {
    const { status, body } = await send(...call);
    if (status >= 300) {
      throw new Error(
        `${call[0]} ${call[1]} answered ${status}: ${JSON.stringify(body)}`,
      );
    }
    return body;
  };

  return {
    send,
    ok,
    get: (path: string, headers?: Headers) =>
      send("GET", path, undefined, headers),
    post: (path: string, body?: unknown, headers?: Headers) =>
      send("POST", path, body, headers),
    patch: (path: string, body: unknown, headers?: Headers) =>
      send("PATCH", path, body, headers),
    delete: (path: string, headers?: Headers) =>
      send("DELETE", path, undefined, headers),

    create: <Kind extends RecordKind>(
      kind: Kind,
      values: object,
    ): Promise<RecordOf[Kind]> => ok("POST", `/${kind}`, values),

    /** Every page of a list, as a phone asks for it. */
    list: async <Kind extends RecordKind>(kind: Kind) => {
      const items = new Map<string, RecordOf[Kind]>();
      for (let page = { cursor: "", more: true }; page.more;) {
        const next = await ok(
          "GET",
          `/${kind}?deleted=true&since=${page.cursor}`,
        );
        for (const item of next.items) items.set(item.id, item);
        for (const id of next.removed) items.delete(id);
        page = next;
      }
      return [...items.values()];
    },

    upload: (
      path: string,
      bytes: Uint8Array,
      filename: string,
      fields: Headers = {},
    ) => {
      const form = new FormData();
      form.set("file", new Blob([new Uint8Array(bytes)]), filename);
      for (const [name, value] of Object.entries(fields)) form.set(name, value);
      return send("POST", path, form);
    },
  };
};

export type ApiClient = ReturnType<typeof apiClient>;

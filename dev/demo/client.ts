export type Call = <Reply = { id: string }>(
  method: "GET" | "POST" | "PATCH",
  path: string,
  body?: object,
) => Promise<Reply>;

/** Calls the real HTTP API, so that the demo farm obeys every rule that a user's farm does. */
export const callerAt =
  (url: string, token?: string): Call =>
  async (method, path, body) => {
    const json = body !== undefined && !(body instanceof FormData);
    const response = await fetch(url + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(json && { "content-type": "application/json" }),
      },
      body: json ? JSON.stringify(body) : body,
    });
    const reply = await response.text();
    if (!response.ok)
      throw new Error(`${method} ${path} was refused: ${reply}`);
    return JSON.parse(reply || "null");
  };

// Tests serve the exported app from the workbench itself.
const WORKBENCH_URL = process.env.EXPO_PUBLIC_WORKBENCH_URL ?? location.origin;

/** A GET, or a POST when there is a body. It works while the phone has no signal. */
export const callWorkbench = async (
  path: string,
  body?: unknown,
): Promise<Response> => {
  const reply = await fetch(
    `${WORKBENCH_URL}/workbench${path}`,
    body === undefined
      ? undefined
      : {
          method: "POST",
          headers: { "content-type": "application/json" },
          body: JSON.stringify(body),
        },
  );
  if (!reply.ok) throw new Error((await reply.json()).message);
  return reply;
};

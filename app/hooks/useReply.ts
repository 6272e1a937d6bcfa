import { useCallback, useEffect, useRef, useState } from "react";
import type { z } from "zod";
import { useDevice } from "../device/DeviceContext";
import type { Freshness, Reply } from "../services/cache/replies";
import { useServices } from "./useServices";
import { useOffline } from "./useSyncState";

const CHECK_AGE_EVERY_MS = 30_000;

export interface ShownReply<Data> extends Reply<Data> {
  /** There is nothing to show yet, and no error. */
  loading: boolean;
  /** What is shown was kept, and the phone is offline or the refresh failed. */
  stale: boolean;
  refresh(): Promise<void>;
}

/** A GET that is shown at once from what is kept, and refreshed behind. `schema` must be a constant. */
export const useReply = <Data>(
  path: string | null,
  schema: z.ZodType<Data>,
  { maxAgeMs, version }: Freshness = {},
): ShownReply<Data> => {
  const { replies } = useServices();
  const { foreground } = useDevice();
  const offline = useOffline();
  const [shown, setShown] = useState<Reply<Data> & { path: string }>();
  const askAgain = useRef(async () => {});

  // `offline` is listed so that a failed request is made again when the signal returns.
  useEffect(() => {
    if (path === null) return;
    let wanted = true;
    const show = (reply: Reply<Data>): void =>
      setShown((old) =>
        !wanted ||
        (old?.path === path &&
          old.data === reply.data &&
          old.error === reply.error)
          ? old
          : { ...reply, path },
      );
    const update = () =>
      replies.get(path, schema, { maxAgeMs, version }).then(show);
    const checkAge = (): void => {
      if (maxAgeMs !== undefined && foreground.isActive()) void update();
    };

    askAgain.current = () =>
      replies.get(path, schema, { maxAgeMs: 0, version }).then(show);
    void replies.kept(path, schema).then((kept) => {
      if (kept) show({ ...kept, error: null });
      return update();
    });
    const timer = setInterval(checkAge, CHECK_AGE_EVERY_MS);
    const stopListening = foreground.onChange(checkAge);
    return () => {
      wanted = false;
      clearInterval(timer);
      stopListening();
    };
  }, [replies, foreground, path, schema, maxAgeMs, version, offline]);

  const current = shown?.path === path ? shown : undefined;
  const reply = current ?? (path ? replies.peek<Data>(path) : undefined);
  // Noted at once, or the effect would find it news and draw the screen a second time.
  if (path && reply && !current) setShown({ ...reply, error: null, path });
  const error = current?.error ?? null;
  return {
    data: reply?.data,
    fetchedAt: reply?.fetchedAt ?? null,
    error,
    loading: path !== null && reply === undefined,
    stale: reply?.data !== undefined && (offline || error !== null),
    refresh: useCallback(() => askAgain.current(), []),
  };
};

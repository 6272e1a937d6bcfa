import { randomUUID } from "node:crypto";
import type { SceneWindow } from "@fencerow/core/imagery/sceneWindow";
import { FeedUnreachable } from "../../feeds/feedFaults";
import { threadsFor } from "../../threads/threads";
import type { Layout, Question } from "./bandThread";
import type { BandFile } from "./items";

const thread = threadsFor(
  new URL("bandThread.ts", import.meta.url),
  1,
  {},
  Infinity,
);

export interface BandFiles {
  layoutOf: (file: BandFile) => Promise<Layout>;
  read: (files: BandFile[], window: SceneWindow) => Promise<Uint16Array[]>;
}

/** Tiles are fetched, decoded, kept and cut on a thread. The event loop sees only finished windows. */
export const bandFilesAt = (
  origins: string[],
  timeoutMs: number,
): BandFiles => {
  const source = { id: randomUUID(), origins, timeoutMs };
  const ask = async <Answer>(question: Question) => {
    const answer = await thread.run({ source, question });
    if (answer instanceof Error)
      throw new FeedUnreachable(answer.message, { cause: answer.cause });
    return answer as Answer;
  };
  return {
    layoutOf: (file) => ask({ layoutOf: file }),
    read: (files, window) => ask({ files, window }),
  };
};

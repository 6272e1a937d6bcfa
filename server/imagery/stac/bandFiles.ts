import { randomUUID } from "node:crypto";
import type { SceneWindow } from "@fencerow/core/imagery/sceneWindow";
import DataLoader from "dataloader";
import { FeedUnreachable } from "../../feeds/feedFaults";
import { threadsFor } from "../../threads/threads";
import type { Failure, Layout, Question } from "./bandThread";
import type { BandFile } from "./items";

const thread = threadsFor(
  new URL("bandThread.ts", import.meta.url),
  1,
  {},
  Infinity,
);

export type WindowReader = (window: SceneWindow) => Promise<Uint16Array[]>;

export interface BandFiles {
  layoutOf: (file: BandFile) => Promise<Layout>;
  /** Windows that it is asked for together are read together, tile by tile. */
  readerOf: (files: BandFile[]) => WindowReader;
}

const orThrow = <Answer extends object>(answer: Answer | Failure): Answer => {
  if (!("fault" in answer)) return answer;
  const { fault, isUnreachable } = answer;
  throw isUnreachable
    ? new FeedUnreachable(fault.message, { cause: fault.cause })
    : fault;
};

/** Tiles are fetched, decoded, kept and cut on a thread. The event loop sees only finished windows. */
export const bandFilesAt = (
  origins: string[],
  timeoutMs: number,
): BandFiles => {
  const source = { id: randomUUID(), origins, timeoutMs };
  const ask = async <Answer extends object>(question: Question) =>
    orThrow((await thread.run({ source, question })) as Answer | Failure);
  return {
    layoutOf: (file) => ask({ layoutOf: file }),
    readerOf: (files) => {
      const cuts = new DataLoader<SceneWindow, Uint16Array | Failure>(
        (windows) => ask({ files, windows }),
        { cache: false },
      );
      return async (window) => {
        const values = orThrow(await cuts.load(window));
        const cells = window.width * window.height;
        return files.map((_, at) =>
          values.subarray(at * cells, (at + 1) * cells),
        );
      };
    },
  };
};

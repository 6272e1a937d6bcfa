import type {
  PixelLattice,
  SceneWindow,
} from "@fencerow/core/imagery/sceneWindow";
import { createDownload } from "../../feeds/download";
import { FeedUnreachable } from "../../feeds/feedFaults";
import { handBack } from "../../threads/threads";
import { type BandReader, createBandReader } from "./bandReader";
import type { BandFile } from "./items";

interface Source {
  id: string;
  origins: string[];
  timeoutMs: number;
}

export interface Layout {
  lattice: PixelLattice;
  /** Finest first. */
  levels: { width: number; height: number }[];
}

export type Question =
  | { layoutOf: BandFile }
  | { files: BandFile[]; windows: readonly SceneWindow[] };

/** An error loses its class between threads, so the one that callers tell apart is marked. */
export interface Failure {
  fault: Error;
  isUnreachable: boolean;
}

const failureOf = (fault: unknown): Failure => ({
  fault: fault instanceof Error ? fault : new Error(String(fault)),
  isUnreachable: fault instanceof FeedUnreachable,
});

// A server has one feed, so only the latest keeps its tiles.
let current: { id: string; reader: BandReader } | undefined;
const readerFor = ({ id, origins, timeoutMs }: Source): BandReader => {
  if (current?.id !== id) {
    current?.reader.forget();
    current = {
      id,
      reader: createBandReader(createDownload(origins, timeoutMs)),
    };
  }
  return current.reader;
};

const answer = async (reader: BandReader, question: Question) => {
  if ("layoutOf" in question) {
    const { lattice, levels } = await reader.open(question.layoutOf);
    return {
      lattice,
      levels: levels.map(({ width, height }) => ({ width, height })),
    };
  }
  const cuts = await reader.read(question.files, question.windows);
  const answers = cuts.map((cut) =>
    "fault" in cut ? failureOf(cut.fault) : cut.values,
  );
  return handBack(
    answers,
    cuts.map(({ values }) => values),
  );
};

export const handle = ({
  source,
  question,
}: {
  source: Source;
  question: Question;
}): Promise<unknown> => answer(readerFor(source), question).catch(failureOf);

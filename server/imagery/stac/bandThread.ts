import type {
  PixelLattice,
  SceneWindow,
} from "@fencerow/core/imagery/sceneWindow";
import { move, transferableSymbol, valueSymbol } from "piscina";
import { createDownload } from "../../feeds/download";
import { FeedUnreachable } from "../../feeds/feedFaults";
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
  { layoutOf: BandFile } | { files: BandFile[]; window: SceneWindow };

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
  const bands = await Promise.all(
    question.files.map((file) => reader.read(file, question.window)),
  );
  return move({
    [valueSymbol]: bands,
    [transferableSymbol]: bands.map(({ buffer }) => buffer),
  });
};

/** An error loses its class between threads, so the one that callers tell apart is returned. */
export const handle = ({
  source,
  question,
}: {
  source: Source;
  question: Question;
}): Promise<unknown> =>
  answer(readerFor(source), question).catch((error) => {
    if (error instanceof FeedUnreachable) return error;
    throw error;
  });

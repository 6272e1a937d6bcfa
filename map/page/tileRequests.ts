import type { TileAddress, TileKind } from "../protocol";
import { tellApp } from "./bridge";

const waiting = new Map<number, (content: string | null) => void>();
let requests = 0;

/** The page can fetch nothing, so it asks the app. */
export const askForTile = (
  kind: TileKind,
  address: TileAddress,
): Promise<string | null> =>
  new Promise((resolve) => {
    waiting.set(++requests, resolve);
    tellApp({ type: "tileWanted", request: requests, kind, address });
  });

export const receiveTile = (request: number, content: string | null): void => {
  waiting.get(request)?.(content);
  waiting.delete(request);
};

import { afterAll, beforeEach } from "vitest";
import { createStacFeed } from "../imagery/stac/stacFeed";
import { TILE_FIELD } from "./scenes";
import { startTestServer } from "./server";
import { startStacServer } from "./stacServer";
import { watchField } from "./watchedField";

/** A server that reads from a local catalogue. Each test starts on 12 July 2024, with no scenes and nothing cached. */
export const startImageryServer = async () => {
  const catalogue = await startStacServer();
  const feed = createStacFeed({ url: catalogue.url });
  const server = await startTestServer({ imagery: feed });
  beforeEach(() => {
    Object.assign(catalogue, { scenes: [], requests: [], intercept: null });
    Object.assign(feed, createStacFeed({ url: catalogue.url }));
    server.clock.set("2024-07-12T20:00:00Z");
  });
  afterAll(() => Promise.all([server.close(), catalogue.close()]));

  const watch = (scenes, values = {}) => {
    catalogue.scenes = scenes;
    const { boundary } = TILE_FIELD;
    return watchField(server, { boundary, seasonYear: 2024, ...values });
  };
  return { server, catalogue, feed, watch };
};

import { createStacFeed } from "@fencerow/server/imagery/stac/stacFeed";
import { startTestServer } from "@fencerow/server/test/server";
import { afterAll } from "vitest";
import { startCatalogue, stockFarm } from "./stockedFarm";

/** A server in this process with one stocked farm, until the file's tests end. */
export const startStockedServer = async () => {
  const catalogue = await startCatalogue();
  const server = await startTestServer(
    { imagery: createStacFeed({ url: catalogue.url }) },
    { worker: true },
  );
  afterAll(async () => {
    await server.close();
    await catalogue.close();
  });
  return { server, home: await stockFarm(server) };
};

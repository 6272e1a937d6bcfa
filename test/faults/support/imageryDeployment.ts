import { afterAll } from "vitest";
import { newDeployment } from "./deployment";
import { startCatalogue } from "./stockedFarm";

/** A deployment that reads `startCatalogue`, until the file's tests end. */
export const newImageryDeployment = async () => {
  const catalogue = await startCatalogue();
  const deployment = await newDeployment({ IMAGERY_URL: catalogue.url });
  afterAll(() => Promise.all([deployment.close(), catalogue.close()]));
  return { catalogue, deployment };
};

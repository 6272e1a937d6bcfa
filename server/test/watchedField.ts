import { decodeGrid } from "@fencerow/core/grid/gridFile";
import { fieldValues } from "./values";

/** Makes a field on a farm of its own and runs detection for it. */
export const watchField = async (server, values: object) => {
  const manager = await server.newManager();
  const { id } = await manager.create("fields", fieldValues(values));
  await server.runTasks();
  const imagery = () => manager.ok("GET", `/fields/${id}/imagery`);
  return {
    id,
    manager,
    imagery,
    images: async () => (await imagery()).images,
    record: () => manager.ok("GET", `/fields/${id}`),
    alerts: () => manager.list("alerts"),
    grid: async (path: string) => decodeGrid(await manager.ok("GET", path)),
    edit: async (changes: object) => {
      await manager.ok("PATCH", `/fields/${id}`, changes);
      await server.runTasks();
    },
    refresh: async () => {
      await manager.ok("POST", `/fields/${id}/imagery/refresh`);
      await server.runTasks();
    },
  };
};

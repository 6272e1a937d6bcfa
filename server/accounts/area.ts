import type { Area } from "../area";
import type { Task } from "../tasks/task";
import { accountRoutes } from "./routes";

const forgetExpiredSignIns: Task = {
  name: "forgetExpiredSignIns",
  cron: "20 3 * * *",
  run: async ({ db, clock }) => {
    const now = clock.now();
    for (const table of ["sessions", "signInCodes", "knownNetworks"] as const) {
      await db
        .deleteFrom(table)
        .where("expiresAt", "<", now.toISOString())
        .execute();
    }
    await db
      .deleteFrom("attempts")
      .where("expire", "<", now.getTime())
      .execute();
  },
};

export const accountsArea: Area = {
  routes: accountRoutes,
  tasks: [forgetExpiredSignIns],
};

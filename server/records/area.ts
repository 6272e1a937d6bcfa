import { subDays } from "date-fns";
import type { Area } from "../area";
import type { Task } from "../tasks/task";

const KEY_LIFE_DAYS = 30;

const forgetIdempotencyKeys: Task = {
  name: "forgetIdempotencyKeys",
  cron: "10 3 * * *",
  run: async ({ db, clock }) => {
    await db
      .deleteFrom("idempotencyKeys")
      .where(
        "createdAt",
        "<",
        subDays(clock.now(), KEY_LIFE_DAYS).toISOString(),
      )
      .execute();
  },
};

export const recordsArea: Area = { tasks: [forgetIdempotencyKeys] };

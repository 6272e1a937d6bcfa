import { setImmediate } from "node:timers/promises";

/** Does `work` once a query has been sent, so that the process and the database work at the same time. */
export const meanwhile = <Answer, Result>(
  query: Answer,
  work: () => Result,
): Promise<[Awaited<Answer>, Awaited<Result>]> =>
  Promise.all([query, setImmediate().then(work)]);

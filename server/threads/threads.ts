import { move, Piscina, transferableSymbol, valueSymbol } from "piscina";
import { buffersIn } from "./release";

/**
 * Runs a module's `handle` away from the event loop, so that pixel work holds up no request or live sample.
 * A thread starts when it is first needed.
 */
export const threadsFor = <Task, Result>(
  module: URL,
  maxThreads: number,
  settings: object = {},
  concurrentTasksPerWorker = 1,
): Piscina<Task, Result> =>
  new Piscina({
    filename: new URL("entry.js", import.meta.url).href,
    workerData: { ...settings, module: module.href },
    execArgv: [],
    minThreads: 0,
    maxThreads,
    concurrentTasksPerWorker,
    idleTimeout: Infinity,
    // Otherwise an idle thread is blocked, and its timers and connections with it.
    atomics: "disabled",
  });

/** For a `handle` to return. The typed arrays in `moved` leave the thread without being copied. */
export const handBack = (result: object, moved: unknown[]): unknown =>
  move({ [valueSymbol]: result, [transferableSymbol]: buffersIn(moved) });

import { workerData } from "piscina";
import { register } from "tsx/esm/api";

// A thread doesn't inherit the TypeScript loader.
register();

export default (await import(workerData.module)).handle;

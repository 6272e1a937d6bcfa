import type { Api } from "./http/api";
import type { RecordHooks } from "./records/hooks";
import type { Task } from "./tasks/task";

/** What one folder of the server adds to it. */
export interface Area {
  /** Runs in a Fastify scope of its own. */
  routes?: (api: Api) => void | Promise<void>;
  tasks?: Task[];
  hooks?: RecordHooks;
}

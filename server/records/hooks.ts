import type { RecordKind, RecordOf } from "@fencerow/core/records/kinds";
import type { Write } from "./write";

/** How one area reacts to another's records. Hooks run in the write's transaction and may refuse it. */
export type RecordHooks = {
  [Kind in RecordKind]?: {
    /** `before` is undefined for a new record. */
    saved?: (
      write: Write,
      record: RecordOf[Kind],
      before?: RecordOf[Kind],
    ) => Promise<void>;
    deleting?: (write: Write, record: RecordOf[Kind]) => Promise<void>;
  };
};

declare module "fastify" {
  interface FastifyInstance {
    recordHooks: RecordHooks[];
  }
}

import type { RecordKind, WritableKind } from "@fencerow/core/records/kinds";
import type { Json } from "../database/columns";

export interface RecordsTables {
  changes: {
    farmId: string;
    kind: RecordKind;
    recordId: string;
    position: number;
  };
  editTimes: {
    kind: WritableKind | "farm";
    recordId: string;
    editedAt: string;
    times: Json<Record<string, string>>;
  };
  idempotencyKeys: {
    userId: string;
    key: string;
    requestHash: string;
    status: number;
    body: Json<unknown>;
    createdAt: string;
  };
}

import type { RecordKind } from "@fencerow/core/records/kinds";
import type { Json } from "../database/columns";

export interface RecordsTables {
  changes: {
    farmId: string;
    kind: RecordKind;
    recordId: string;
    position: number;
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

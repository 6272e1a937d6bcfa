import type { RecordKind, RecordOf } from "@fencerow/core/records/kinds";
import type { Membership } from "../store/membership";
import type { Api } from "./api";
import type { Grids } from "./cache/grids";
import type { Photos } from "./cache/photos";
import type { Replies } from "./cache/replies";
import type { Kept } from "./storage/kept";

/** The open farm, for code outside React. */
export interface FarmServices {
  /** With waiting changes laid over, and without deleted ones. */
  records<Kind extends RecordKind>(kind: Kind): readonly RecordOf[Kind][];
  record<Kind extends RecordKind>(
    kind: Kind,
    id: string | null | undefined,
  ): RecordOf[Kind] | undefined;
  membership(): Membership;
  /** Server-corrected, in milliseconds since 1970. */
  now(): number;
  isOffline(): boolean;
  api: Api;
  kept: Kept;
  replies: Replies;
  grids: Grids;
  photos: Photos;
}

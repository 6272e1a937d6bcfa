import type { Farm } from "@fencerow/core/records/farm";
import type { Member } from "@fencerow/core/records/member";
import type { Generated } from "kysely";
import type { Json } from "../database/columns";

export interface FarmsTables {
  farms: Omit<Farm, "id" | "joinCode" | "standardMoisture"> & {
    id: Generated<string>;
    joinCode: string;
    standardMoisture: Json<Farm["standardMoisture"]>;
  };
  members: Omit<Member, "id"> & { id: Generated<string> };
}

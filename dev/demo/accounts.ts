import type { Role } from "@fencerow/core/records/member";

export const TEST_ACCOUNTS: Record<
  Role,
  { email: string; displayName: string }
> = {
  manager: { email: "manager@example.test", displayName: "Farm manager" },
  operator: { email: "operator@example.test", displayName: "Operator" },
  scout: { email: "scout@example.test", displayName: "Scout" },
};

import type { NeedsPermission } from "../common";

type Check = () => Promise<{ granted: boolean }>;

export const permissionFrom = (
  get: Check,
  request: Check,
): NeedsPermission => ({
  isAllowed: async () => (await get()).granted,
  // On Android even a request that is already granted pauses the app for a moment.
  askPermission: async () => (await get()).granted || (await request()).granted,
});

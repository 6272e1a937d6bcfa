import type { NeedsPermission } from "@fencerow/app/device/common";
import { readSwitches } from "../switches";
import type { Permission } from "../switchValues";

export const isGiven = (permission: Permission): boolean =>
  !readSwitches().denied.includes(permission);

export const needs = (permission: Permission): NeedsPermission => ({
  isAllowed: async () => isGiven(permission),
  askPermission: async () => isGiven(permission),
});

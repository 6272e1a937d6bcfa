import { can, type Permission } from "@fencerow/core/access/roles";
import type { Farm } from "@fencerow/core/records/farm";
import type { Member } from "@fencerow/core/records/member";
import { selectMembership, type Membership } from "../store/membership";
import { usePhoneState } from "./usePhoneState";

export const useUser = (): Membership["user"] =>
  usePhoneState(selectMembership).user;

export const useMember = (): Member => usePhoneState(selectMembership).member;

export const useFarm = (): Farm => usePhoneState(selectMembership).farm;

export const useCan = (permission: Permission): boolean =>
  can(useMember().role, permission);

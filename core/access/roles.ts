import type { Job } from "../records/job";
import type { RecordKind } from "../records/kinds";
import type { Member, Role } from "../records/member";
import type { Observation } from "../records/observation";

const EVERYONE = ["manager", "operator", "scout"] as const;
const MANAGERS = ["manager"] as const;

/** The one role table: it hides the button and it gives the 403. */
const ROLES_WITH = {
  "farm.read": EVERYONE,
  "farm.edit": MANAGERS,
  "team.edit": MANAGERS,
  "fields.read": EVERYONE,
  "fields.edit": MANAGERS,
  "alerts.dismiss": ["manager", "scout"],
  "alerts.notify": ["manager", "scout"],
  "jobs.read": EVERYONE,
  "jobs.move": ["manager", "operator"],
  "jobs.edit": MANAGERS,
  "machines.read": ["manager", "operator"],
  "machines.edit": MANAGERS,
  "observations.read": EVERYONE,
  "observations.add": EVERYONE,
  "harvest.read": MANAGERS,
  "harvest.edit": MANAGERS,
  "markets.read": MANAGERS,
} satisfies Record<string, readonly Role[]>;

export type Permission = keyof typeof ROLES_WITH;

export const can = (role: Role, permission: Permission): boolean =>
  (ROLES_WITH[permission] as readonly Role[]).includes(role);

/** What it takes to pull each list. Everyone gets members' names, to credit observations. */
export const PERMISSION_TO_LIST: Record<RecordKind, Permission> = {
  members: "farm.read",
  fields: "fields.read",
  seasons: "fields.read",
  machines: "machines.read",
  jobs: "jobs.read",
  strays: "harvest.read",
  alerts: "fields.read",
  observations: "observations.read",
  bins: "harvest.read",
  loads: "harvest.read",
};

export const RECORD_KINDS = Object.keys(PERMISSION_TO_LIST) as RecordKind[];

type Actor = Pick<Member, "id" | "role">;

export const canSeeJob = (
  actor: Actor,
  job: Pick<Job, "operatorId">,
): boolean => actor.role !== "operator" || job.operatorId === actor.id;

export const canMoveJob = (
  actor: Actor,
  job: Pick<Job, "operatorId">,
): boolean => can(actor.role, "jobs.move") && canSeeJob(actor, job);

export const canEditObservation = (
  actor: Actor,
  observation: Pick<Observation, "authorId">,
): boolean => actor.role === "manager" || observation.authorId === actor.id;

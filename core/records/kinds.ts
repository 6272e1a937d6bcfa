import type { AlertInput, HealthAlert } from "./alert";
import type { Bin, BinInput } from "./bin";
import type { Field, FieldInput, Season } from "./field";
import type { Job, JobInput, StrayCut } from "./job";
import type { Load, LoadInput } from "./load";
import type { Machine, MachineInput } from "./machine";
import type { Member } from "./member";
import type { Observation, ObservationInput } from "./observation";

/** Every list that a phone keeps a copy of. Each is served at `/<kind>`. */
export interface RecordOf {
  members: Member;
  fields: Field;
  seasons: Season;
  machines: Machine;
  jobs: Job;
  strays: StrayCut;
  alerts: HealthAlert;
  observations: Observation;
  bins: Bin;
  loads: Load;
}
export type RecordKind = keyof RecordOf;

/** What people may write to each list. */
export interface InputOf {
  fields: FieldInput;
  machines: MachineInput;
  jobs: JobInput;
  alerts: AlertInput;
  observations: ObservationInput;
  bins: BinInput;
  loads: LoadInput;
}
export type WritableKind = keyof InputOf;

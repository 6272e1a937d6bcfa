import {
  ALERT_STATUS_LABELS,
  CATEGORY_LABELS,
  JOB_TYPE_LABELS,
} from "@fencerow/core/labels/labels";
import { joinWords } from "@fencerow/core/labels/text";
import type { JobStatus } from "@fencerow/core/records/job";
import type { InputOf, WritableKind } from "@fencerow/core/records/kinds";
import type { Format } from "@fencerow/core/units/format";
import type { IconName } from "../../components/Icon";
import { isWrite, type Change } from "../../services/outbox/change";
import { selectChanges } from "../../store/outboxSlice";
import type { PhoneState } from "../../store/phoneStore";

const KINDS: Record<Change["kind"], { noun: string; icon: IconName }> = {
  farm: { noun: "Farm settings", icon: "cog-outline" },
  fields: { noun: "Field", icon: "texture-box" },
  machines: { noun: "Machine", icon: "tractor" },
  jobs: { noun: "Job", icon: "clipboard-check-outline" },
  alerts: { noun: "Alert", icon: "alert-outline" },
  observations: { noun: "Observation", icon: "binoculars" },
  bins: { noun: "Bin", icon: "silo" },
  loads: { noun: "Load", icon: "truck-outline" },
  photos: { noun: "Photo", icon: "image-outline" },
};

const MOVES: Record<JobStatus, string> = {
  planned: "planned",
  in_progress: "started",
  paused: "paused",
  done: "completed",
  cancelled: "cancelled",
};

const titleOf = (change: Change): string => {
  const { noun } = KINDS[change.kind];
  switch (change.action) {
    case "create":
      return `New ${noun.toLowerCase()}`;
    case "remove":
      return `${noun} deleted`;
    case "status":
      return `${noun} ${MOVES[change.move.status]}`;
    case "upload":
      return noun;
    default:
      return `${noun} changed`;
  }
};

/** Looks in the outbox first, because a refused or deleted record is in no list. */
const valuesOf = <Kind extends WritableKind>(
  state: PhoneState,
  kind: Kind,
  id: string | null | undefined,
): InputOf[Kind] | undefined => {
  const writes = selectChanges(state).filter(isWrite);
  const written = writes.filter((write) => write.id === id).at(-1)?.values;
  return (written ?? state.copy[kind].entities[id ?? ""]) as
    InputOf[Kind] | undefined;
};

const factsOf = <Kind extends WritableKind>(
  state: PhoneState,
  format: Format,
  kind: Kind,
  values: InputOf[Kind] | undefined,
): (string | undefined)[] => {
  const field = (id: string) => valuesOf(state, "fields", id)?.name;
  const facts: {
    [K in WritableKind]: (values: InputOf[K]) => (string | undefined)[];
  } = {
    fields: ({ name, crop, seasonYear }) => [name, `${crop} ${seasonYear}`],
    machines: ({ name }) => [name],
    jobs: ({ type, fieldId }) => [JOB_TYPE_LABELS[type], field(fieldId)],
    alerts: ({ status }) => [ALERT_STATUS_LABELS[status]],
    observations: ({ category, fieldId }) => [
      CATEGORY_LABELS[category],
      field(fieldId),
    ],
    bins: ({ name }) => [name],
    loads: ({ grossKg, tareKg, fieldId, binId }) => [
      format.weight(grossKg - tareKg),
      field(fieldId),
      valuesOf(state, "bins", binId)?.name,
    ],
  };
  return values ? facts[kind](values) : [];
};

export const describeChange = (
  state: PhoneState,
  format: Format,
  change: Change,
): { icon: IconName; title: string; detail: string } => {
  const [kind, id] =
    change.kind === "photos"
      ? (["observations", change.parentIds[0]] as const)
      : [change.kind, change.id];
  const facts =
    kind === "farm"
      ? []
      : factsOf(
          state,
          format,
          kind,
          isWrite(change) ? change.values : valuesOf(state, kind, id),
        );
  return {
    icon: KINDS[change.kind].icon,
    title: titleOf(change),
    detail: [joinWords(...facts), format.dayTime(change.editedAt)]
      .filter(Boolean)
      .join("\n"),
  };
};

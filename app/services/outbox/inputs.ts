import { alertInputSchema } from "@fencerow/core/records/alert";
import { binInputSchema } from "@fencerow/core/records/bin";
import { fieldInputSchema } from "@fencerow/core/records/field";
import { jobInputSchema } from "@fencerow/core/records/job";
import type {
  InputOf,
  RecordOf,
  WritableKind,
} from "@fencerow/core/records/kinds";
import { loadInputSchema } from "@fencerow/core/records/load";
import { machineInputSchema } from "@fencerow/core/records/machine";
import { observationInputSchema } from "@fencerow/core/records/observation";
import type { z } from "zod";
import { valuesSetOn } from "./change";
import type { RefusedDraft } from "./ordering";

export const INPUT_SCHEMAS: {
  [K in WritableKind]: z.ZodType<InputOf[K]> & { shape: object };
} = {
  fields: fieldInputSchema,
  machines: machineInputSchema,
  jobs: jobInputSchema,
  alerts: alertInputSchema,
  observations: observationInputSchema,
  bins: binInputSchema,
  loads: loadInputSchema,
};

/** What a form starts from: the record's own values, under those of its refused draft. */
export const startingValues = <Kind extends WritableKind>(
  kind: Kind,
  record: RecordOf[Kind] | undefined,
  draft: RefusedDraft | undefined,
): InputOf[Kind] | undefined => {
  if (!record && !draft) return undefined;
  const own = Object.entries(record ?? draft?.refused.values ?? {}).filter(
    ([name]) => name in INPUT_SCHEMAS[kind].shape,
  );
  const edits = draft ? [draft.refused, ...draft.laterEdits] : [];
  return edits.reduce<object>(
    (values, edit) => ({ ...values, ...valuesSetOn(values, edit) }),
    Object.fromEntries(own),
  ) as InputOf[Kind];
};

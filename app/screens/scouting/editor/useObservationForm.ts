import {
  type ObservationInput,
  observationInputSchema,
} from "@fencerow/core/records/observation";
import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, useState } from "react";
import { useForm, type UseFormReturn } from "react-hook-form";
import type { z } from "zod";
import { useServices } from "../../../hooks/useServices";
import { useStack } from "../../../navigation/useStack";
import {
  keepDraft,
  type ObservationDraft,
  unsavedObservations,
} from "./drafts";

export type ObservationForm = UseFormReturn<
  z.input<typeof observationInputSchema>,
  unknown,
  ObservationInput
>;

interface DraftedForm {
  form: ObservationForm;
  /** The form opened on work that had not been saved. */
  restored: boolean;
  keepNow: () => Promise<void>;
  forgetDraft: () => Promise<void>;
}

/** The editor's form, kept on the phone as it is typed. */
export const useObservationForm = (
  id: string,
  start: ObservationDraft,
  opened: object | undefined,
): DraftedForm => {
  const { kept } = useServices();
  const stack = useStack();
  const [draft, setDraft] = useState(() => unsavedObservations(kept)[id]);
  const form: ObservationForm = useForm({
    resolver: zodResolver(observationInputSchema),
    // Every part is named, or an input that adds its own would count as a change.
    defaultValues: {
      fieldId: undefined,
      lat: undefined,
      lon: undefined,
      accuracyM: null,
      category: undefined,
      severity: undefined,
      note: "",
      photoKeys: [],
      ...(draft ?? start),
    },
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true, isDirty: true },
        callback: ({ values, isDirty }) => {
          if (isDirty) void keepDraft(kept, id, { ...values, opened });
        },
      }),
    [form, kept, id, opened],
  );

  // Whether the guard stopped the leaving is known only after every listener has run.
  useEffect(
    () =>
      stack.addListener("beforeRemove", (leaving) =>
        queueMicrotask(() => {
          if (!leaving.defaultPrevented) void keepDraft(kept, id, null);
        }),
      ),
    [stack, kept, id],
  );

  return {
    form,
    restored: draft !== undefined,
    keepNow: () => keepDraft(kept, id, { ...form.getValues(), opened }),
    forgetDraft: () => {
      setDraft(undefined);
      return keepDraft(kept, id, null);
    },
  };
};

import type { Refusal } from "@fencerow/core/api/envelopes";
import { type ReactElement, type ReactNode, useEffect, useState } from "react";
import {
  type FieldValues,
  type Path,
  type UseFormReturn,
  useFormState,
} from "react-hook-form";
import { AccessibilityInfo, Keyboard, View } from "react-native";
import { shared } from "../../constants/sharedStyles";
import { useStack } from "../../navigation/useStack";
import { ActionButton } from "../ActionButton";
import { ConfirmSheet } from "../ConfirmSheet";
import { IconAction } from "../IconAction";
import { Notice } from "../Notice";
import { type FrameProps, Screen } from "../Screen";
import { LeaveGuard } from "./LeaveGuard";

/** A refusal keeps the form open. A function leaves it its own way, and nothing goes back. */
export type FormOutcome = Refusal | (() => void) | void;

interface Props<Values extends FieldValues, Parsed> extends Omit<
  FrameProps,
  "footer" | "refresh"
> {
  form: UseFormReturn<Values, unknown, Parsed>;
  onSubmit: (values: Parsed) => Promise<FormOutcome>;
  submitLabel?: string;
  /** A button beside Save. */
  secondary?: ReactNode;
  /** Why the server refused the draft that this form reopens. */
  refusal?: Refusal | null;
  /** Offers Delete in the header, and asks first. */
  removal?: {
    title: string;
    message: string;
    onConfirm: () => Promise<FormOutcome>;
  };
  /** For work in progress that the form's values don't show. */
  unsaved?: boolean;
  onDiscard?: () => void;
}

export const FormScreen = <Values extends FieldValues, Parsed>({
  form,
  onSubmit,
  submitLabel = "Save",
  secondary,
  refusal,
  removal,
  unsaved = false,
  onDiscard,
  actions,
  children,
  ...frame
}: Props<Values, Parsed>): ReactElement => {
  const stack = useStack();
  const { isDirty, isSubmitting, errors } = useFormState({
    control: form.control,
  });
  const [reason, setReason] = useState(refusal?.message);
  const [removing, setRemoving] = useState(false);
  const [exit, setExit] = useState<{ leave: () => void } | null>(null);

  // Leaving waits one render, for the guard to come off.
  useEffect(() => void exit?.leave(), [exit]);

  const settle = (outcome: FormOutcome): void => {
    if (typeof outcome !== "object")
      return setExit({ leave: outcome ?? stack.goBack });
    const marked = Object.entries(outcome.fields ?? {});
    for (const [name, message] of marked)
      form.setError(name as Path<Values>, { message });
    setReason(outcome.message);
  };

  const submit = form.handleSubmit(
    async (values) => {
      Keyboard.dismiss();
      setReason(undefined);
      settle(await onSubmit(values));
    },
    () => setReason(undefined),
  );

  const problem =
    reason ??
    (Object.keys(errors).length > 0 &&
      "Not saved. Check what is marked in red.");
  // A phone's screen reader says nothing for role="alert".
  useEffect(() => {
    if (problem) AccessibilityInfo.announceForAccessibility(problem);
  }, [problem]);

  return (
    <Screen
      {...frame}
      actions={
        <>
          {actions}
          {removal && (
            <IconAction
              icon="delete-outline"
              label="Delete"
              onPress={() => setRemoving(true)}
            />
          )}
        </>
      }
      footer={
        <>
          {problem && (
            <View style={shared.wholeRow}>
              <Notice tone="alert">{problem}</Notice>
            </View>
          )}
          {secondary}
          <ActionButton
            label={submitLabel}
            busy={isSubmitting || exit !== null}
            onPress={submit}
          />
        </>
      }
    >
      {children}
      <LeaveGuard
        unsaved={(isDirty || unsaved) && !exit}
        onDiscard={onDiscard}
      />
      {removing && removal && (
        <ConfirmSheet
          destructive
          title={removal.title}
          message={removal.message}
          confirmLabel="Delete"
          onClose={() => setRemoving(false)}
          onConfirm={() => void removal.onConfirm().then(settle)}
        />
      )}
    </Screen>
  );
};

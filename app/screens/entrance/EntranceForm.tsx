import { type ReactElement, type ReactNode, useEffect } from "react";
import {
  type FieldValues,
  type Path,
  type UseFormReturn,
  useFormState,
} from "react-hook-form";
import { BackHandler, Platform, Text } from "react-native";
import { ActionButton } from "../../components/ActionButton";
import { Card } from "../../components/Card";
import { Notice } from "../../components/Notice";
import { shared } from "../../constants/sharedStyles";
import { refusalOf } from "../../services/failures";

interface Props<Values extends FieldValues, Parsed> {
  title: string;
  intro: string;
  form: UseFormReturn<Values, unknown, Parsed>;
  submitLabel: string;
  /** What it throws is shown on the form. */
  onSubmit: (values: Parsed) => Promise<void>;
  back?: { label: string; onPress: () => void };
  /** Given the form's submit, for the keyboard's own key. */
  children: (submit: () => void) => ReactNode;
}

export const EntranceForm = <Values extends FieldValues, Parsed>({
  title,
  intro,
  form,
  submitLabel,
  onSubmit,
  back,
  children,
}: Props<Values, Parsed>): ReactElement => {
  const { isSubmitting, errors } = useFormState({ control: form.control });

  const send = form.handleSubmit((values) =>
    onSubmit(values).catch((error: unknown) => {
      const { message, fields = {} } = refusalOf(error);
      const name = Object.keys(fields).find((key) => key in form.getValues());
      if (name) form.setError(name as Path<Values>, { message: fields[name] });
      else form.setError("root", { message });
    }),
  );
  const submit = (): void => void (isSubmitting || send());

  const goBack = back?.onPress;
  useEffect(() => {
    if (!goBack || Platform.OS !== "android") return;
    const listener = BackHandler.addEventListener("hardwareBackPress", () => {
      goBack();
      return true;
    });
    return () => listener.remove();
  }, [goBack]);

  return (
    <>
      <Card>
        <Text role="heading" style={shared.headline}>
          {title}
        </Text>
        <Text style={shared.detail}>{intro}</Text>
        {children(submit)}
        {errors.root && <Notice tone="alert">{errors.root.message}</Notice>}
        <ActionButton
          label={submitLabel}
          busy={isSubmitting}
          onPress={submit}
        />
      </Card>
      {back && <ActionButton look="text" {...back} />}
    </>
  );
};

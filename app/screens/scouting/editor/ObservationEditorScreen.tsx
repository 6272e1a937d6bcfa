import type { Refusal } from "@fencerow/core/api/envelopes";
import { CATEGORY_LABELS, choicesOf } from "@fencerow/core/labels/labels";
import type { ObservationInput } from "@fencerow/core/records/observation";
import { type ReactElement, useRef } from "react";
import { Keyboard } from "react-native";
import { ActionButton } from "../../../components/ActionButton";
import { ChipsField } from "../../../components/form/ChipsField";
import {
  type FormOutcome,
  FormScreen,
} from "../../../components/form/FormScreen";
import { TextField } from "../../../components/form/TextField";
import { Notice } from "../../../components/Notice";
import { toast, toastSaved } from "../../../components/toast";
import { useEditTarget } from "../../../hooks/useEditTarget";
import { useOutbox } from "../../../hooks/useOutbox";
import { useServices } from "../../../hooks/useServices";
import type { ScreenProps } from "../../../types/navigation";
import { CATEGORY_ICONS } from "../categoryIcons";
import { useShareOne } from "../share/useShareOne";
import { unsavedObservations } from "./drafts";
import { PhotosField } from "./PhotosField";
import { PlaceField } from "./PlaceField";
import { SeverityField } from "./SeverityField";
import { useObservationForm } from "./useObservationForm";

const CATEGORIES = choicesOf(CATEGORY_LABELS).map((choice) => ({
  ...choice,
  icon: CATEGORY_ICONS[choice.value],
}));

export const ObservationEditorScreen = ({
  route,
  navigation,
}: ScreenProps<"ObservationEditor">): ReactElement => {
  const { observationId, fieldId, alertId, point } = route.params;
  const services = useServices();
  const outbox = useOutbox();
  const { id, record, values, refusal, ...target } = useEditTarget(
    "observations",
    observationId,
    unsavedObservations(services.kept)[observationId ?? ""]?.opened,
  );
  const { form, restored, keepNow, forgetDraft } = useObservationForm(
    id,
    values ?? {
      fieldId,
      alertId,
      lon: point?.[0],
      lat: point?.[1],
      createdAt: new Date(services.now()).toISOString(),
    },
    target.opened,
  );
  const sharing = useShareOne(record);
  const photosAdded = useRef<Promise<void>>(null);

  const discardIfUnsaved = (key: string): void => {
    if (!values?.photoKeys.includes(key)) void services.photos.discard(key);
  };

  const save = async (
    typed: ObservationInput,
  ): Promise<Refusal | undefined> => {
    await photosAdded.current;
    const photoKeys = form.getValues("photoKeys");
    const seasonId =
      typed.fieldId === values?.fieldId
        ? values.seasonId
        : services.record("fields", typed.fieldId)?.seasonId;
    const result = await target.save({
      ...typed,
      photoKeys,
      seasonId,
    });
    if (!result.ok) return result.refusal;
    form.reset(form.getValues());
    await forgetDraft();
    toastSaved("Observation", result);
  };

  // Saving first means that nothing is sent on which the farm has no record.
  const saveAndShare = form.handleSubmit(async (typed) => {
    Keyboard.dismiss();
    const refused = await save(typed);
    if (refused) toast(refused.message, "error");
    else sharing.open();
  });

  const remove = async (): Promise<FormOutcome> => {
    const result = await outbox.remove("observations", id);
    if (!result.ok) return result.refusal;
    toast("Observation deleted");
    const opener = navigation.getState().routes.at(-2)?.name;
    return () => navigation.pop(opener === "ObservationDetail" ? 2 : 1);
  };

  return (
    <FormScreen
      title={record ? "Edit observation" : "New observation"}
      form={form}
      refusal={refusal}
      unsaved={restored}
      onSubmit={save}
      onDiscard={() => {
        form.getValues("photoKeys")?.forEach(discardIfUnsaved);
        void forgetDraft();
      }}
      secondary={
        <ActionButton
          look="outline"
          icon="share-variant"
          label="Share"
          disabled={form.formState.isSubmitting}
          onPress={saveAndShare}
        />
      }
      removal={
        record && {
          title: "Delete this observation?",
          message: "It will be gone for the whole team, with its photos.",
          onConfirm: remove,
        }
      }
    >
      {restored && (
        <Notice icon="history">
          The app closed before this was saved. Everything is as you left it.
        </Notice>
      )}
      <PlaceField form={form} />
      <ChipsField
        control={form.control}
        name="category"
        label="Category"
        choices={CATEGORIES}
      />
      <SeverityField control={form.control} />
      <TextField
        multiline
        control={form.control}
        name="note"
        label="Note"
        placeholder="What you see, how much, and how far it reaches"
      />
      <PhotosField
        form={form}
        beforeOpening={keepNow}
        onAdding={(work) => (photosAdded.current = work)}
        onRemoved={discardIfUnsaved}
      />
      {sharing.overlay}
    </FormScreen>
  );
};

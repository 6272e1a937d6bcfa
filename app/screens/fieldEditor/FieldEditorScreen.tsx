import type { FieldInput } from "@fencerow/core/records/field";
import { type ReactElement, useRef, useState } from "react";
import { type FormOutcome, FormScreen } from "../../components/form/FormScreen";
import { TextField } from "../../components/form/TextField";
import type { MapHandle } from "../../components/map/MapView";
import { Notice } from "../../components/Notice";
import { toast, toastSaved } from "../../components/toast";
import { usePosition } from "../../device/usePosition";
import { useEditTarget } from "../../hooks/useEditTarget";
import { useFormat } from "../../hooks/useFormat";
import { useOutbox } from "../../hooks/useOutbox";
import { useRecords } from "../../hooks/useRecords";
import type { ScreenProps } from "../../types/navigation";
import { CropChangeSheet, type CropQuestion } from "./CropChangeSheet";
import { SeasonFields } from "./SeasonFields";
import { SketchBar } from "./SketchBar";
import { SketchMap } from "./SketchMap";
import { SketchTools } from "./SketchTools";
import { useFieldForm } from "./useFieldForm";
import { useSketch } from "./useSketch";

export const FieldEditorScreen = ({
  route,
  navigation,
}: ScreenProps<"FieldEditor">): ReactElement => {
  const { fieldId } = route.params;
  const { id, record, values, refusal, save } = useEditTarget(
    "fields",
    fieldId,
  );
  const format = useFormat();
  const { remove } = useOutbox();
  const { form, restored, clearDraft } = useFieldForm(fieldId, values);
  const sketch = useSketch(form);
  const map = useRef<MapHandle>(null);
  const [isNew] = useState(!record);
  // With no field to open on, the map needs to know where the user is.
  const [prompt] = useState(useRecords("fields").length === 0);
  const position = usePosition({ prompt });
  const [question, setQuestion] = useState<CropQuestion | null>(null);

  const submit = async (input: FieldInput): Promise<FormOutcome> => {
    const result = await save(input);
    if (result.ok) {
      await clearDraft();
      toastSaved("Field", result);
      return isNew
        ? () => navigation.replace("FieldDetail", { fieldId: id })
        : undefined;
    }
    const { code, message } = result.refusal;
    if (code !== "crop_change") return result.refusal;
    const cropChange = await new Promise<FieldInput["cropChange"]>((answer) =>
      setQuestion({ message, answer }),
    );
    setQuestion(null);
    return cropChange
      ? submit({ ...input, cropChange })
      : { code, message: `Not saved. ${message}` };
  };

  const removeField = async (): Promise<FormOutcome> => {
    const result = await remove("fields", id);
    if (!result.ok) return result.refusal;
    await clearDraft();
    toast("Field deleted");
    return () => navigation.popToTop();
  };

  return (
    <FormScreen
      title={isNew ? "New field" : "Edit field"}
      form={form}
      refusal={refusal}
      unsaved={restored}
      onSubmit={submit}
      onDiscard={clearDraft}
      removal={
        record && !isNew
          ? {
              title: `Delete ${record.name}?`,
              message:
                "It leaves your fields and the map. Its jobs, loads and past yields are kept.",
              onConfirm: removeField,
            }
          : undefined
      }
      top={
        <>
          <SketchMap
            sketch={sketch}
            field={isNew ? undefined : record}
            position={position}
            map={map}
          />
          <SketchBar sketch={sketch} />
        </>
      }
    >
      <SketchTools sketch={sketch} position={position} map={map} />
      {restored && !sketch.midWalk && !sketch.canUndo && (
        <Notice>This is your unsaved work from last time.</Notice>
      )}
      <TextField
        control={form.control}
        name="name"
        label="Name"
        autoCapitalize="words"
      />
      <SeasonFields control={form.control} />
      {sketch.ring.holes[0] && (
        <Notice
          tone="neutral"
          action={{ label: "Fill in", onPress: sketch.removeHoles }}
        >
          The area leaves out {format.count(sketch.ring.holes.length, "hole")}.
        </Notice>
      )}
      {question && <CropChangeSheet {...question} />}
    </FormScreen>
  );
};

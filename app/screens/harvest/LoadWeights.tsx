import { LOAD_SOURCE_LABELS } from "@fencerow/core/labels/labels";
import { BLANK } from "@fencerow/core/labels/text";
import type { CapturedWeights, Weight } from "@fencerow/core/scale/capture";
import { type ReactElement, useRef } from "react";
import { useWatch } from "react-hook-form";
import { Text, View } from "react-native";
import { Card } from "../../components/Card";
import { NumberField } from "../../components/form/NumberField";
import { shared } from "../../constants/sharedStyles";
import { useFormat } from "../../hooks/useFormat";
import type { LoadForm } from "./loadForm";
import { ScaleCard } from "./scale/ScaleCard";

const WEIGHTS: Weight[] = ["grossKg", "tareKg"];

export const LoadWeights = ({ form }: { form: LoadForm }): ReactElement => {
  const format = useFormat();
  const { control } = form;
  const [grossKg, tareKg, source = "manual"] = useWatch({
    control,
    name: ["grossKg", "tareKg", "source"],
  });
  const fromScale = useRef(new Set(source === "scale" ? WEIGHTS : []));
  const hasNet = Number.isFinite(tareKg) && grossKg > tareKg;

  // A load is from the scale only while both of its weights are.
  const afterChange = (): void => {
    form.setValue(
      "source",
      fromScale.current.size === WEIGHTS.length ? "scale" : "manual",
    );
    if (WEIGHTS.some((weight) => form.getFieldState(weight).invalid))
      void form.trigger(WEIGHTS);
  };

  const capture = (captured: CapturedWeights): void => {
    for (const weight of WEIGHTS) {
      if (captured[weight] === undefined) continue;
      form.setValue(weight, captured[weight], { shouldDirty: true });
      fromScale.current.add(weight);
    }
    afterChange();
  };

  const weightField = (name: Weight, label: string): ReactElement => (
    <NumberField
      control={control}
      name={name}
      label={label}
      measure={format.measures.weight}
      style={shared.fill}
      onTyped={() => {
        fromScale.current.delete(name);
        afterChange();
      }}
    />
  );

  return (
    <>
      <ScaleCard onCapture={capture} />
      <Card>
        <View style={shared.pair}>
          {weightField("grossKg", "Gross")}
          {weightField("tareKg", "Tare")}
        </View>
        <View accessible style={shared.spread}>
          <Text style={[shared.detail, shared.fill]}>
            {hasNet ? `Net · ${LOAD_SOURCE_LABELS[source]}` : "Net"}
          </Text>
          <Text style={[shared.headline, shared.figures]}>
            {hasNet ? format.weight(grossKg - tareKg) : BLANK}
          </Text>
        </View>
      </Card>
    </>
  );
};

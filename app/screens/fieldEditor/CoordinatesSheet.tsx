import type { LonLat } from "@fencerow/core/geometry/shapes";
import { parsePoints } from "@fencerow/core/geometry/typedPoints";
import { type ReactElement, useState } from "react";
import { ActionButton } from "../../components/ActionButton";
import { FieldFrame } from "../../components/form/FieldFrame";
import { TextBox } from "../../components/form/TextBox";
import { Sheet } from "../../components/Sheet";

const LABEL = "Latitude, longitude";

interface Props {
  /** Held by the caller, so that closing the sheet by mistake loses nothing. */
  text: string;
  onType: (text: string) => void;
  onGo: (points: LonLat[]) => void;
  onAdd: (points: LonLat[]) => void;
  onClose: () => void;
}

export const CoordinatesSheet = ({
  text,
  onType,
  onGo,
  onAdd,
  onClose,
}: Props): ReactElement => {
  const [problem, setProblem] = useState<string | null>(null);

  const submitTo = (receive: Props["onAdd"]) => (): void => {
    const typed = parsePoints(text);
    setProblem(typed.problem);
    if (typed.problem) return;
    onClose();
    receive(typed.points);
  };

  return (
    <Sheet
      title="Type coordinates"
      closeLabel="Cancel"
      onClose={onClose}
      actions={
        <>
          <ActionButton look="text" label="Go there" onPress={submitTo(onGo)} />
          <ActionButton label="Add" onPress={submitTo(onAdd)} />
        </>
      }
    >
      <FieldFrame
        label={LABEL}
        hint="One corner per line. Minutes and seconds work too."
        problem={problem}
      >
        <TextBox
          multiline
          autoFocus
          autoCorrect={false}
          keyboardType="numbers-and-punctuation"
          label={LABEL}
          placeholder="41.8780, -93.0977"
          invalid={problem !== null}
          value={text}
          onChangeText={onType}
        />
      </FieldFrame>
    </Sheet>
  );
};

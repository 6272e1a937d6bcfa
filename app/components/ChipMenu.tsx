import { type ReactElement, useState } from "react";
import { Chip } from "./Chip";
import type { ChoiceProps } from "./choice";
import { ChoiceSheet } from "./ChoiceSheet";

interface Props<Value> extends ChoiceProps<Value> {
  /** Fills the chip, to show that a filter is hiding something. */
  active?: boolean;
  /** What the chip says, when the chosen label is not enough. */
  summary?: string;
}

export const ChipMenu = <Value,>({
  active = false,
  summary,
  ...menu
}: Props<Value>): ReactElement => {
  const [open, setOpen] = useState(false);
  const current =
    summary ??
    menu.choices.find((choice) => choice.value === menu.value)?.label ??
    menu.label;
  return (
    <>
      <Chip
        role="button"
        aria-label={`${menu.label}: ${current}`}
        label={current}
        selected={active}
        onPress={() => setOpen(true)}
      />
      {open && <ChoiceSheet {...menu} onClose={() => setOpen(false)} />}
    </>
  );
};

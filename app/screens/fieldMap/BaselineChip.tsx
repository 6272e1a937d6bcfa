import { type ReactElement, useState } from "react";
import { Chip } from "../../components/Chip";
import { ChoiceSheet } from "../../components/ChoiceSheet";
import { useFormat } from "../../hooks/useFormat";
import { picksFor } from "../../layers/picks";
import type { SelectionProps } from "./selectionProps";

/** Picks the earlier of the two dates that change is measured between. */
export const BaselineChip = ({
  sources,
  selection,
  onChange,
}: SelectionProps): ReactElement | null => {
  const format = useFormat();
  const [open, setOpen] = useState(false);
  const { image, baseline } = picksFor(selection, sources);
  if (!image || !baseline) return null;

  return (
    <>
      <Chip
        role="button"
        label={`Since ${format.day(baseline.date)}`}
        selected={false}
        onPress={() => setOpen(true)}
      />
      {open && (
        <ChoiceSheet
          label="Change since"
          value={
            selection.baseline === baseline.date ? baseline.date : undefined
          }
          choices={[
            { value: undefined, label: "The previous clear image" },
            ...sources.images
              .filter(({ date }) => date < image.date)
              .map(({ date, cloudy }) => ({
                value: date,
                label: `${format.date(date)}${cloudy ? ", cloudy" : ""}`,
              }))
              .reverse(),
          ]}
          onChange={(date) => onChange({ baseline: date })}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
};

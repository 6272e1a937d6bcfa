/** A dialog that is open while it is mounted. It calls exactly one of `onPick` and `onDismiss`. */
export interface DatePickerProps {
  title: string;
  mode: "date" | "datetime";
  value: Date;
  /** The zone in which the date and time are shown, and in which to read the picked instant. */
  timeZone: string;
  earliest?: Date;
  latest?: Date;
  onPick: (value: Date) => void;
  onDismiss: () => void;
}

/** For pickers that limit the day but not the time. */
export const keepWithin = (
  picked: Date,
  earliest = picked,
  latest = picked,
): Date => (picked < earliest ? earliest : picked > latest ? latest : picked);

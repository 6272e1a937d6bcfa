import type { ReactElement } from "react";
import type { Control, Path } from "react-hook-form";
import { TextField } from "../../components/form/TextField";

interface Props<Values extends { displayName: string }, Parsed> {
  control: Control<Values, unknown, Parsed>;
  onSubmitEditing: () => void;
}

export const DisplayNameField = <
  Values extends { displayName: string },
  Parsed,
>(
  props: Props<Values, Parsed>,
): ReactElement => (
  <TextField
    {...props}
    name={"displayName" as Path<Values>}
    label="Your name"
    hint="Your team sees it on jobs and observations."
    autoComplete="name"
    autoCapitalize="words"
  />
);

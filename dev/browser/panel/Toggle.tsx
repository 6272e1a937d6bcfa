import type { ReactElement } from "react";

interface Props {
  name: string;
  on: boolean;
  onChange: (on: boolean) => void;
}

export const Toggle = ({ name, on, onChange }: Props): ReactElement => (
  <label className="toggle">
    <input
      type="checkbox"
      role="switch"
      checked={on}
      onChange={(event) => onChange(event.target.checked)}
    />
    {name}
  </label>
);

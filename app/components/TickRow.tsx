import type { ReactElement, ReactNode } from "react";
import { palette } from "../constants/theme";
import { Icon } from "./Icon";
import { ListRow } from "./ListRow";

const ICONS = {
  checkbox: { on: "checkbox-marked", off: "checkbox-blank-outline" },
  radio: { on: "radiobox-marked", off: "radiobox-blank" },
} as const;

interface Props {
  title: string;
  detail?: string;
  leading?: ReactNode;
  role?: keyof typeof ICONS;
  ticked: boolean;
  onPress: () => void;
}

export const TickRow = ({
  role = "checkbox",
  ticked,
  ...row
}: Props): ReactElement => (
  <ListRow
    {...row}
    role={role}
    aria-checked={ticked}
    trailing={
      <Icon
        name={ICONS[role][ticked ? "on" : "off"]}
        color={ticked ? palette.primary : palette.textFaint}
      />
    }
  />
);

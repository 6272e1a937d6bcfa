import { type Basis, BASIS_LABELS } from "@fencerow/core/yield/basis";
import type { ReactElement } from "react";
import { ChipMenu } from "../../components/ChipMenu";
import { choicesOf } from "@fencerow/core/labels/labels";
import { usePreference } from "../../hooks/useKept";

const useBasisSetting = () => usePreference<Basis>("yieldBasis", "weighed");

/** One choice for every yield screen and export. */
export const useBasis = (): Basis => useBasisSetting()[0];

export const BasisMenu = (): ReactElement => {
  const [basis, setBasis] = useBasisSetting();
  return (
    <ChipMenu
      label="Basis"
      choices={choicesOf(BASIS_LABELS)}
      value={basis}
      onChange={setBasis}
    />
  );
};

import { useCallback, useState } from "react";
import { counterpartOf } from "../../layers/picks";
import type { LayerSelection } from "../../layers/selection";
import type { FieldSources } from "../../layers/useFieldSources";

interface Sides {
  /** One, or the left and right of a comparison. */
  selections: LayerSelection[];
  /** The place in `selections` of the one that the controls change. */
  side: number;
}

interface Selections extends Sides {
  change: (change: Partial<LayerSelection>) => void;
  chooseSide: (side: number) => void;
  toggleCompare: () => void;
}

export const useSelections = (
  sources: FieldSources,
  first: LayerSelection = { kind: "index" },
): Selections => {
  const [sides, setSides] = useState<Sides>({ selections: [first], side: 0 });
  const active = sides.selections[sides.side]!;
  return {
    ...sides,
    change: useCallback(
      (change) =>
        setSides(({ selections, side }) => ({
          side,
          selections: selections.map((selection, index) =>
            index === side ? { ...selection, ...change } : selection,
          ),
        })),
      [],
    ),
    chooseSide: (side) => setSides({ ...sides, side }),
    toggleCompare: () =>
      setSides({
        side: 0,
        selections:
          sides.selections.length > 1
            ? sides.selections.slice(1)
            : [counterpartOf(active, sources), active],
      }),
  };
};

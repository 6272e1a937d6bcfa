import type { LayerSelection } from "../../layers/selection";
import type { FieldSources } from "../../layers/useFieldSources";

export interface SelectionProps {
  sources: FieldSources;
  selection: LayerSelection;
  onChange: (change: Partial<LayerSelection>) => void;
}

import type { ReactElement } from "react";
import { Text } from "react-native";
import { ActionButton } from "../../components/ActionButton";
import { ButtonRow } from "../../components/ButtonRow";
import { Card } from "../../components/Card";
import { shared } from "../../constants/sharedStyles";
import { useFormat } from "../../hooks/useFormat";
import { regionAreaOf, regionTexts } from "../../layers/readings";
import type { LayerSelection } from "../../layers/selection";
import type { FieldSources } from "../../layers/useFieldSources";
import { ReadingTable } from "./ReadingTable";
import type { RegionDrawing } from "./useRegion";

interface Props {
  sources: FieldSources;
  selections: readonly LayerSelection[];
  drawing: RegionDrawing;
}

export const RegionCard = ({
  sources,
  selections,
  drawing,
}: Props): ReactElement => {
  const format = useFormat();
  const { field } = sources;
  const { region } = drawing;
  const areaHa = region ? regionAreaOf(region, field.boundary) : 0;

  return (
    <Card
      title={areaHa > 0 ? `Region of ${format.area(areaHa)}` : "Draw a region"}
      aside={
        areaHa > 0 && (
          <Text style={shared.detail}>
            {format.percent(Math.min(100, (areaHa / field.areaHa) * 100))} of
            the field
          </Text>
        )
      }
    >
      {region && areaHa > 0 ? (
        <ReadingTable
          label="Means in the region"
          sources={sources}
          selections={selections}
          headings={["Region", "Rest", "Diff."]}
          read={(layer) => regionTexts(layer, region, format)}
        />
      ) : (
        <Text style={shared.detail}>
          {region
            ? "This region is outside the field. Drag its corners into it."
            : "Tap three or more corners on the map. Drag one to move it."}
        </Text>
      )}
      <ButtonRow>
        <ActionButton
          look="outline"
          label={drawing.ring?.selected == null ? "Undo point" : "Remove point"}
          disabled={!drawing.ring?.points.length}
          onPress={drawing.removePoint}
        />
        <ActionButton
          look="outline"
          label="Clear region"
          onPress={drawing.toggle}
        />
      </ButtonRow>
    </Card>
  );
};

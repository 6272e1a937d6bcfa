import { contains } from "@fencerow/core/geometry/measure";
import type { LonLat } from "@fencerow/core/geometry/shapes";
import type { ReactElement } from "react";
import { StyleSheet, Text, View } from "react-native";
import { ActionButton } from "../../components/ActionButton";
import { ButtonRow } from "../../components/ButtonRow";
import { Card } from "../../components/Card";
import { IconAction } from "../../components/IconAction";
import { shared } from "../../constants/sharedStyles";
import { useFormat } from "../../hooks/useFormat";
import { spotText, wholeFieldText } from "../../layers/readings";
import type { LayerSelection } from "../../layers/selection";
import type { FieldSources } from "../../layers/useFieldSources";
import { useStack } from "../../navigation/useStack";
import { ReadingTable } from "./ReadingTable";

interface Props {
  sources: FieldSources;
  selections: readonly LayerSelection[];
  point: LonLat;
  onClose: () => void;
}

export const SpotCard = ({
  sources,
  selections,
  point,
  onClose,
}: Props): ReactElement => {
  const stack = useStack();
  const format = useFormat();
  const place = { fieldId: sources.field.id, point };

  return (
    <Card
      title={format.coordinates({ lon: point[0], lat: point[1] })}
      aside={
        <View style={styles.corner}>
          <IconAction icon="close" label="Clear the spot" onPress={onClose} />
        </View>
      }
    >
      {contains(sources.field.boundary, point) ? (
        <ReadingTable
          label="Values at this spot"
          sources={sources}
          selections={selections}
          headings={["Here", "Field"]}
          read={(layer) => [
            spotText(layer, point, format),
            wholeFieldText(layer, format),
          ]}
        />
      ) : (
        <Text style={shared.detail}>This spot is outside the field.</Text>
      )}
      <ButtonRow>
        <ActionButton
          look="outline"
          label="Guide me here"
          onPress={() => stack.navigate("Guide", place)}
        />
        <ActionButton
          label="Record here"
          onPress={() => stack.navigate("ObservationEditor", place)}
        />
      </ButtonRow>
    </Card>
  );
};

const styles = StyleSheet.create({ corner: { margin: -13 } });

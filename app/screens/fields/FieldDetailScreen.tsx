import type { LonLat } from "@fencerow/core/geometry/shapes";
import type { Field } from "@fencerow/core/records/field";
import type { ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { IconAction } from "../../components/IconAction";
import { FullScreenButton } from "../../components/map/FullScreenButton";
import { MissingRecord } from "../../components/MissingRecord";
import { PullToRefresh } from "../../components/PullToRefresh";
import { Screen } from "../../components/Screen";
import { useCan } from "../../hooks/useMembership";
import { useRecord } from "../../hooks/useRecords";
import { useRefresh } from "../../hooks/useSyncState";
import { withScales } from "../../layers/fieldLayer";
import { useFieldSources } from "../../layers/useFieldSources";
import { useLayer } from "../../layers/useLayer";
import { useStack } from "../../navigation/useStack";
import type { ScreenProps } from "../../types/navigation";
import { FieldLayerMap } from "../fieldMap/FieldLayerMap";
import { LayerControls } from "../fieldMap/LayerControls";
import { useContrast } from "../fieldMap/useContrast";
import { useMapShare } from "../fieldMap/useMapShare";
import { useSelections } from "../fieldMap/useSelections";
import { FieldRecords } from "./FieldRecords";

const FieldDetail = ({ field }: { field: Field }): ReactElement => {
  const stack = useStack();
  const canEdit = useCan("fields.edit");
  const refresh = useRefresh();
  const sources = useFieldSources(field);
  const { selections, change } = useSelections(sources);
  const selection = selections[0]!;
  const [contrast] = useContrast();
  const shown = withScales([useLayer(sources, selection)], contrast);
  const { share, overlay } = useMapShare(sources, shown);
  const openMap = (spot: LonLat): void =>
    stack.navigate("FieldMap", { fieldId: field.id, layer: selection, spot });

  return (
    <Screen
      title={field.name}
      scroll={false}
      actions={
        <>
          <IconAction
            icon="share-variant"
            label="Share this map"
            onPress={share}
          />
          {canEdit && (
            <IconAction
              icon="pencil-outline"
              label="Edit field"
              onPress={() =>
                stack.navigate("FieldEditor", { fieldId: field.id })
              }
            />
          )}
        </>
      }
    >
      <ScrollView refreshControl={<PullToRefresh {...refresh} />}>
        <FieldLayerMap
          title="Field map"
          style={styles.map}
          sources={sources}
          shown={shown}
          selection={selection}
          onTap={openMap}
          tools={<FullScreenButton fieldId={field.id} layer={selection} />}
        />
        <LayerControls
          sources={sources}
          selection={selection}
          onChange={change}
          shown={shown}
        />
        <FieldRecords
          field={field}
          alerts={sources.alerts}
          jobs={sources.jobs}
          observations={sources.observations}
        />
      </ScrollView>
      {overlay}
    </Screen>
  );
};

export const FieldDetailScreen = ({
  route,
}: ScreenProps<"FieldDetail">): ReactElement => {
  const field = useRecord("fields", route.params.fieldId);
  return field && !field.deletedAt ? (
    <FieldDetail key={field.id} field={field} />
  ) : (
    <MissingRecord what="field" />
  );
};

const styles = StyleSheet.create({ map: { height: 290 } });

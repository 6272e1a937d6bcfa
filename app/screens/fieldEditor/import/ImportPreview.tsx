import type { ImportedShape } from "@fencerow/core/api/boundaries";
import { boundsAround } from "@fencerow/core/geometry/shapes";
import { fieldInputSchema } from "@fencerow/core/records/field";
import { zodResolver } from "@hookform/resolvers/zod";
import { sum } from "d3-array";
import { type ReactElement, useMemo } from "react";
import { useForm } from "react-hook-form";
import { StyleSheet, Text, View } from "react-native";
import type { z } from "zod";
import { ActionButton } from "../../../components/ActionButton";
import {
  type FormOutcome,
  FormScreen,
} from "../../../components/form/FormScreen";
import { IconAction } from "../../../components/IconAction";
import { MapView } from "../../../components/map/MapView";
import { Notice } from "../../../components/Notice";
import { RecordList } from "../../../components/RecordList";
import { toast } from "../../../components/toast";
import { shared } from "../../../constants/sharedStyles";
import { useFormat } from "../../../hooks/useFormat";
import { SeasonFields } from "../SeasonFields";
import { useGround } from "../useGround";
import { useThisYear } from "../../../hooks/useToday";
import { CandidateRow } from "./CandidateRow";
import { useCandidates } from "./useCandidates";

const seasonSchema = fieldInputSchema.pick({ crop: true, seasonYear: true });

interface Props {
  shapes: ImportedShape[];
  onChooseAgain: () => void;
}

export const ImportPreview = ({
  shapes,
  onChooseAgain,
}: Props): ReactElement => {
  const format = useFormat();
  const ground = useGround();
  const { candidates, tick, saveTicked } = useCandidates(shapes);
  const form = useForm({
    resolver: zodResolver(seasonSchema),
    defaultValues: { seasonYear: useThisYear() },
  });
  const frame = useMemo(() => boundsAround(shapes), [shapes]);
  const chosen = candidates.filter(({ ticked }) => ticked);
  const unusable = candidates.filter(({ boundary }) => !boundary).length;

  const submit = async (
    season: z.infer<typeof seasonSchema>,
  ): Promise<FormOutcome> => {
    if (chosen.length === 0)
      return { code: "invalid", message: "Tick at least one shape." };
    const refused = await saveTicked(season);
    if (refused === 0)
      return toast(`${format.count(chosen.length, "field")} imported`);
    return {
      code: "invalid",
      message: `${format.count(refused, "field")} of ${chosen.length} couldn't be saved. The list says why.`,
    };
  };

  return (
    <FormScreen
      title="Import boundaries"
      form={form}
      scroll={false}
      submitLabel={`Import ${format.count(chosen.length, "field")}`}
      onSubmit={submit}
      actions={
        <IconAction
          icon="folder-open-outline"
          label="Choose another file"
          onPress={onChooseAgain}
        />
      }
      top={
        <MapView
          title="Shapes in the file"
          style={styles.preview}
          frame={frame}
          layers={[ground.backdrop.layer]}
          credit={ground.backdrop.layer && ground.credit}
          outlines={[
            ...ground.neighbours,
            ...candidates.flatMap(({ id, name, boundary, ticked }) =>
              boundary
                ? {
                    id,
                    boundary,
                    label: name,
                    pressable: true,
                    muted: !ticked,
                  }
                : [],
            ),
          ]}
          onViewChange={ground.onViewChange}
          onOutlinePress={(id) =>
            tick(
              chosen.every((one) => one.id !== id),
              id,
            )
          }
        />
      }
    >
      <RecordList
        kinds={[]}
        data={candidates}
        renderItem={(one) => (
          <CandidateRow
            candidate={one}
            onPress={() => tick(!one.ticked, one.id)}
          />
        )}
        empty={{
          icon: "check",
          title: "All imported",
          message: "They are under Fields.",
        }}
        header={
          <>
            <SeasonFields control={form.control} />
            {unusable > 0 && (
              <Notice tone="watch">
                {format.count(unusable, "shape")} can't be imported. The list
                says why.
              </Notice>
            )}
            <View style={shared.spread}>
              <Text style={[shared.strong, shared.fill]}>
                {chosen.length} ticked ·{" "}
                {format.area(sum(chosen, (one) => one.areaHa))}
              </Text>
              <ActionButton
                look="text"
                label={chosen[0] ? "Clear" : "Tick all"}
                onPress={() => tick(!chosen[0])}
              />
            </View>
          </>
        }
      />
    </FormScreen>
  );
};

const styles = StyleSheet.create({ preview: { height: "28%" } });

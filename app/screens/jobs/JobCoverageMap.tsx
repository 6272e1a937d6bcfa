import { polygonBounds } from "@fencerow/core/geometry/shapes";
import { COVERAGE_SCALE } from "@fencerow/core/grid/scales";
import type { Field } from "@fencerow/core/records/field";
import type { Job } from "@fencerow/core/records/job";
import { type ReactElement, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "../../constants/theme";
import { useFormat } from "../../hooks/useFormat";
import { useRecord } from "../../hooks/useRecords";
import { coverageKey } from "../../layers/coverageClasses";
import { useFieldBackdrop } from "../../layers/useBackdrop";
import { layerProblem, useGrid } from "../../layers/useGrid";
import { useJobLayers } from "../../layers/useLayerLists";
import { Card } from "../../components/Card";
import { FullScreenButton } from "../../components/map/FullScreenButton";
import { MapCorner } from "../../components/map/MapCorner";
import { MapNote } from "../../components/map/MapNote";
import { MapView } from "../../components/map/MapView";
import { Swatches } from "../../components/map/Swatches";
import { useMachineMark } from "../../components/map/useMachineMark";

/** A card with a job's coverage, its machine while it runs, and the area of each class. */
export const JobCoverageMap = ({
  job,
  field,
}: {
  job: Job;
  field: Field;
}): ReactElement => {
  const format = useFormat();
  const boundary = (useRecord("seasons", job.seasonId) ?? field).boundary;
  const backdrop = useFieldBackdrop(field);
  const layers = useJobLayers(job);
  const coverage = useGrid(layers.data?.coveragePath);
  const machine = useMachineMark(job);
  const problem =
    !layers.data && layers.error
      ? layerProblem(layers.error)
      : coverage.problem;
  const retry = layers.data ? coverage.retry : () => void layers.refresh();

  return (
    <Card style={styles.flush}>
      <MapView
        title="Coverage map"
        style={styles.map}
        frame={useMemo(() => polygonBounds(boundary), [boundary])}
        credit={backdrop.credit}
        layers={[
          backdrop.layer,
          coverage.grid && {
            grid: coverage.grid,
            scale: COVERAGE_SCALE,
            clip: boundary,
          },
        ]}
        outlines={[{ id: field.id, boundary }]}
        machine={machine}
      >
        <MapCorner at="topLeft">
          {!job.layersVersion ? (
            <MapNote text="No ground covered yet" />
          ) : problem ? (
            <MapNote
              text={problem}
              action={{ label: "Retry", onPress: retry }}
            />
          ) : (
            !coverage.grid &&
            (layers.loading || coverage.loading) && (
              <MapNote busy text="Loading the coverage" />
            )
          )}
        </MapCorner>
        {job.layersVersion && (
          <MapCorner at="topRight">
            <FullScreenButton
              fieldId={field.id}
              layer={{ kind: "coverage", jobId: job.id }}
            />
          </MapCorner>
        )}
      </MapView>
      {layers.data && (
        <View style={styles.key}>
          <Swatches items={coverageKey(layers.data, format)} />
        </View>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  flush: { padding: 0, gap: 0, overflow: "hidden" },
  map: { height: 260 },
  key: { padding: space.between },
});

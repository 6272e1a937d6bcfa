import type { Observation } from "@fencerow/core/records/observation";
import { countPhotos, inReportOrder } from "@fencerow/core/scouting/summary";
import { type ReactElement, useMemo, useState } from "react";
import { StyleSheet, Text, View } from "react-native";
import { ActionButton } from "../../../components/ActionButton";
import { PartialSeasonsNotice } from "../../../components/PartialSeasonsNotice";
import { RecordList } from "../../../components/RecordList";
import { Screen } from "../../../components/Screen";
import { shared } from "../../../constants/sharedStyles";
import { palette, radius, space } from "../../../constants/theme";
import { useFormat } from "../../../hooks/useFormat";
import { useListsReady, useRecordsById } from "../../../hooks/useRecords";
import type { ScreenProps } from "../../../types/navigation";
import { FilterChips } from "../FilterChips";
import { useObservations } from "../useObservations";
import { ChoiceRow } from "./ChoiceRow";
import { ChosenMap } from "./ChosenMap";
import { ShareBar } from "./ShareBar";

export const ShareObservationsScreen = ({
  route,
  navigation,
}: ScreenProps<"ShareObservations">): ReactElement => {
  const format = useFormat();
  const ready = useListsReady("observations", "jobs");
  const fields = useRecordsById("fields");
  const seasons = useRecordsById("seasons");
  const [filter, setFilter] = useState(route.params);
  const [unticked, setUnticked] = useState<ReadonlySet<string>>(new Set());

  const found = useObservations(filter);
  const matching = useMemo(
    () =>
      inReportOrder(found, { fields, seasons }).flatMap(
        (group) => group.observations,
      ),
    [found, fields, seasons],
  );
  const { chosen, numbers } = useMemo(() => {
    const chosen: Observation[] = [];
    const numbers = matching.map((observation) =>
      unticked.has(observation.id) ? undefined : chosen.push(observation),
    );
    return { chosen, numbers };
  }, [matching, unticked]);

  const toggle = (id: string): void => {
    const next = new Set(unticked);
    if (!next.delete(id)) next.add(id);
    setUnticked(next);
  };
  const allTicked = chosen.length === matching.length;
  const filtered = Object.values(filter).some(Boolean);
  const anyShown = ready && matching.length > 0;

  return (
    <Screen
      title="Share observations"
      scroll={false}
      footer={anyShown && <ShareBar observations={chosen} />}
    >
      <RecordList
        joined
        kinds={["observations", "jobs"]}
        data={matching}
        renderItem={(observation, index) => (
          <ChoiceRow
            observation={observation}
            number={numbers[index]}
            last={index === matching.length - 1}
            onToggle={() => toggle(observation.id)}
          />
        )}
        header={
          <>
            {(anyShown || filtered) && (
              <FilterChips filter={filter} onChange={setFilter} />
            )}
            <PartialSeasonsNotice />
            {anyShown && <ChosenMap matching={matching} chosen={chosen} />}
            {anyShown && (
              <View style={[shared.spread, styles.tally]}>
                <Text role="heading" style={[shared.strong, shared.fill]}>
                  {chosen.length === 0
                    ? "Nothing to share"
                    : `${format.count(chosen.length, "observation")} · ${format.count(countPhotos(chosen), "photo")}`}
                </Text>
                <ActionButton
                  look="text"
                  label={allTicked ? "Clear" : "Tick all"}
                  onPress={() =>
                    setUnticked(
                      new Set(allTicked ? matching.map(({ id }) => id) : []),
                    )
                  }
                />
              </View>
            )}
          </>
        }
        empty={{
          icon: "share-off-outline",
          title: "Nothing to share",
          message: filtered
            ? "No observation matches these filters."
            : "Record an observation first.",
          action: filtered
            ? { label: "Clear filters", onPress: () => setFilter({}) }
            : {
                label: "New observation",
                onPress: () => navigation.navigate("ObservationEditor", {}),
              },
        }}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  // The top of the card that the rows continue.
  tally: {
    marginBottom: -space.between,
    paddingLeft: space.inCard,
    borderWidth: 1,
    borderColor: palette.border,
    borderTopLeftRadius: radius.panel,
    borderTopRightRadius: radius.panel,
    backgroundColor: palette.surface,
  },
});

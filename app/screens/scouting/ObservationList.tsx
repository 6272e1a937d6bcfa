import type { ObservationFilter } from "@fencerow/core/scouting/filter";
import type { ReactElement } from "react";
import { PartialSeasonsNotice } from "../../components/PartialSeasonsNotice";
import { RecordList } from "../../components/RecordList";
import { useRecords } from "../../hooks/useRecords";
import { FilterChips } from "./FilterChips";
import { ObservationCard } from "./ObservationCard";
import { useObservations } from "./useObservations";

interface Props {
  filter: ObservationFilter;
  onChange: (filter: ObservationFilter) => void;
}

export const ObservationList = ({ filter, onChange }: Props): ReactElement => {
  const farmHasAny = useRecords("observations").length > 0;
  return (
    <RecordList
      kinds={["observations", "fields"]}
      data={useObservations(filter)}
      renderItem={(observation) => (
        <ObservationCard observation={observation} />
      )}
      header={farmHasAny && <FilterChips filter={filter} onChange={onChange} />}
      footer={<PartialSeasonsNotice />}
      empty={
        farmHasAny
          ? {
              icon: "filter-off-outline",
              title: "No observation matches",
              message: "Widen the filters to see more.",
              action: { label: "Clear filters", onPress: () => onChange({}) },
            }
          : {
              icon: "binoculars",
              title: "No observations yet",
              message:
                "Record what you find in a field, with its place and photos. It works with no signal.",
            }
      }
    />
  );
};

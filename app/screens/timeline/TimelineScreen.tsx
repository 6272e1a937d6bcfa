import type { TimelineEvent } from "@fencerow/core/api/timeline";
import { choicesOf } from "@fencerow/core/labels/labels";
import { type ReactElement, useMemo, useState } from "react";
import { StyleSheet, Text } from "react-native";
import { ChipMenu } from "../../components/ChipMenu";
import { Notice } from "../../components/Notice";
import { PageHeading } from "../../components/PageHeading";
import { PartialSeasonsNotice } from "../../components/PartialSeasonsNotice";
import { RecordList } from "../../components/RecordList";
import { Screen } from "../../components/Screen";
import { shared } from "../../constants/sharedStyles";
import { space } from "../../constants/theme";
import { useFormat } from "../../hooks/useFormat";
import { useRecord } from "../../hooks/useRecords";
import type { ScreenProps } from "../../types/navigation";
import { EventRow } from "./EventRow";
import { useTimeline } from "./useTimeline";

type Shown = TimelineEvent["kind"] | "all";

const SHOWN_CHOICES = choicesOf<Shown>({
  all: "All events",
  job: "Jobs",
  observation: "Observations",
  alert: "Alerts",
  load: "Loads",
});

export const TimelineScreen = ({
  route,
}: ScreenProps<"Timeline">): ReactElement => {
  const field = useRecord("fields", route.params.fieldId);
  const { events, loadsMissing } = useTimeline(route.params.fieldId);
  const format = useFormat();
  const [shown, setShown] = useState<Shown>("all");

  const rows = useMemo(() => {
    const yearOf = (event?: TimelineEvent) =>
      event && format.calendarDate(event.ts).slice(0, 4);
    return events
      .filter(({ kind }) => shown === "all" || kind === shown)
      .flatMap((event, index, listed) => {
        const year = yearOf(event);
        return year && year !== yearOf(listed[index - 1])
          ? [{ id: year, kind: "year" as const }, event]
          : [event];
      });
  }, [events, shown, format]);

  return (
    <Screen title="Timeline" scroll={false}>
      <RecordList
        kinds={["jobs", "observations", "alerts", "loads"]}
        data={rows}
        typeOf={(row) => row.kind}
        renderItem={(row) =>
          row.kind === "year" ? (
            <Text role="heading" style={[shared.strong, styles.year]}>
              {row.id}
            </Text>
          ) : (
            <EventRow event={row} />
          )
        }
        header={
          <>
            <PageHeading title={field?.name}>
              <ChipMenu
                label="Show"
                choices={SHOWN_CHOICES}
                value={shown}
                active={shown !== "all"}
                onChange={setShown}
              />
            </PageHeading>
            {loadsMissing && (
              <Notice tone="watch">
                Loads are listed once there is signal.
              </Notice>
            )}
            <PartialSeasonsNotice />
          </>
        }
        empty={{
          icon: "timeline-clock-outline",
          title: "Nothing here yet",
          message:
            shown === "all"
              ? "Completed jobs, observations, alerts and loads on this field will be listed here."
              : "Choose All events to see the rest of this field's history.",
        }}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({ year: { paddingTop: space.tight } });

import type { TimelineEvent } from "@fencerow/core/api/timeline";
import {
  ALERT_SEVERITY_LABELS,
  ALERT_STATUS_LABELS,
  CATEGORY_LABELS,
  JOB_TYPE_LABELS,
} from "@fencerow/core/labels/labels";
import { joinWords } from "@fencerow/core/labels/text";
import type { ReactElement } from "react";
import { Card } from "../../components/Card";
import { Icon, type IconName } from "../../components/Icon";
import { ListRow } from "../../components/ListRow";
import { Pill } from "../../components/Pill";
import { ALERT_TONES } from "../../constants/severityTones";
import { palette, type Tone } from "../../constants/theme";
import { useFormat } from "../../hooks/useFormat";
import { useRecord, useWaitingIds } from "../../hooks/useRecords";
import { useStack } from "../../navigation/useStack";

interface EntryProps {
  refId: string;
  icon: IconName;
  tone?: Tone;
  title: string;
  when: string;
  facts: (string | false | null | undefined)[];
  onPress?: () => void;
}

const Entry = ({
  refId,
  when,
  facts,
  onPress,
  ...row
}: EntryProps): ReactElement => (
  <Card onPress={onPress}>
    <ListRow
      {...row}
      detail={`${when}\n${joinWords(...facts)}`.trim()}
      trailing={
        useWaitingIds().has(refId) ? (
          <Pill label="Waiting" tone="neutral" />
        ) : (
          onPress && <Icon name="chevron-right" color={palette.textFaint} />
        )
      }
    />
  </Card>
);

const JobEntry = ({ refId, ts }: TimelineEvent): ReactElement | undefined => {
  const job = useRecord("jobs", refId);
  const format = useFormat();
  const stack = useStack();
  return (
    job && (
      <Entry
        refId={refId}
        icon="clipboard-check-outline"
        tone="good"
        title={`${JOB_TYPE_LABELS[job.type]} completed`}
        when={format.dayTime(ts)}
        facts={[job.product, job.coveredHa > 0 && format.area(job.coveredHa)]}
        onPress={() => stack.navigate("JobDetail", { jobId: refId })}
      />
    )
  );
};

const ObservationEntry = ({
  refId,
  ts,
}: TimelineEvent): ReactElement | undefined => {
  const observation = useRecord("observations", refId);
  const author = useRecord("members", observation?.authorId);
  const format = useFormat();
  const stack = useStack();
  if (!observation) return undefined;
  const photos = observation.photoKeys.length;
  return (
    <Entry
      refId={refId}
      icon="binoculars"
      title={`${CATEGORY_LABELS[observation.category]} observation`}
      when={format.dayTime(ts)}
      facts={[
        `${observation.severity} of 5`,
        photos > 0 && format.count(photos, "photo"),
        author?.displayName,
      ]}
      onPress={() =>
        stack.navigate("ObservationDetail", { observationId: refId })
      }
    />
  );
};

const AlertEntry = ({ refId }: TimelineEvent): ReactElement | undefined => {
  const alert = useRecord("alerts", refId);
  const format = useFormat();
  const stack = useStack();
  return (
    alert && (
      <Entry
        refId={refId}
        icon="alert-outline"
        tone={alert.status === "open" ? ALERT_TONES[alert.severity] : "neutral"}
        title={`${ALERT_SEVERITY_LABELS[alert.severity]} alert`}
        when={format.day(alert.imageDate)}
        facts={[
          alert.wholeField ? "Whole field" : format.area(alert.areaHa),
          ALERT_STATUS_LABELS[alert.status],
        ]}
        onPress={() => stack.navigate("AlertDetail", { alertId: refId })}
      />
    )
  );
};

const LoadEntry = ({ refId, ts }: TimelineEvent): ReactElement => {
  const load = useRecord("loads", refId);
  const bin = useRecord("bins", load?.binId);
  const format = useFormat();
  const stack = useStack();
  return (
    <Entry
      refId={refId}
      icon="truck-outline"
      tone="neutral"
      title={load ? `Load of ${format.weight(load.netKg)}` : "Load taken"}
      when={format.dayTime(ts)}
      facts={[load && (bin?.name ?? "Off the farm")]}
      onPress={load && (() => stack.navigate("LoadEditor", { loadId: refId }))}
    />
  );
};

const ENTRIES = {
  job: JobEntry,
  observation: ObservationEntry,
  alert: AlertEntry,
  load: LoadEntry,
};

export const EventRow = ({ event }: { event: TimelineEvent }): ReactElement => {
  const KindEntry = ENTRIES[event.kind];
  return <KindEntry {...event} />;
};

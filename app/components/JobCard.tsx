import { JOB_TYPE_LABELS } from "@fencerow/core/labels/labels";
import { joinWords } from "@fencerow/core/labels/text";
import type { Job } from "@fencerow/core/records/job";
import type { ReactElement } from "react";
import { StyleSheet, Text, View } from "react-native";
import { shared } from "../constants/sharedStyles";
import { palette, space } from "../constants/theme";
import { useFormat } from "../hooks/useFormat";
import { useJobPlace } from "../hooks/useJobPlace";
import { useRecord } from "../hooks/useRecords";
import { useServices } from "../hooks/useServices";
import { useStack } from "../navigation/useStack";
import { Card } from "./Card";
import { FillBar } from "./FillBar";
import { JobStatusPill } from "./JobStatusPill";

export const JobCard = ({ job }: { job: Job }): ReactElement => {
  const stack = useStack();
  const format = useFormat();
  const { now } = useServices();
  const { fieldName, grain, progress } = useJobPlace(job);
  const machine = useRecord("machines", job.machineId);
  const material = joinWords(
    job.product ?? grain,
    job.targetRate &&
      job.rateUnit &&
      format.rate(job.targetRate, job.rateUnit, grain),
  );

  return (
    <Card
      style={styles.columns}
      onPress={() => stack.navigate("JobDetail", { jobId: job.id })}
    >
      <View style={styles.what}>
        <Text style={shared.name}>{JOB_TYPE_LABELS[job.type]}</Text>
        <Text style={shared.detail}>
          {format.relativeDay(job.completedAt ?? job.scheduledFor, now())}
        </Text>
        <JobStatusPill status={job.status} />
      </View>
      <View style={[shared.fill, styles.where]}>
        <Text style={shared.strong}>{fieldName}</Text>
        {material ? <Text style={shared.detail}>{material}</Text> : null}
        {machine && <Text style={shared.detail}>{machine.name}</Text>}
        {(job.coveredHa > 0 || job.status === "in_progress") && (
          <View style={shared.row}>
            <FillBar
              label="Progress"
              share={progress / 100}
              style={shared.fill}
            />
            <Text style={[shared.detail, shared.figures]}>
              {format.percent(progress)}
            </Text>
          </View>
        )}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  columns: { flexDirection: "row" },
  what: { minWidth: 102, gap: space.tight, alignItems: "flex-start" },
  where: {
    gap: 2,
    paddingLeft: 12,
    borderLeftWidth: 1,
    borderLeftColor: palette.border,
  },
});

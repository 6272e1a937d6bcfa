import type { Job } from "@fencerow/core/records/job";
import type { ReactElement } from "react";
import { Text, View } from "react-native";
import { FillBar } from "../../components/FillBar";
import { shared } from "../../constants/sharedStyles";
import { useFormat } from "../../hooks/useFormat";
import { useJobPlace } from "../../hooks/useJobPlace";

export const JobProgress = ({
  job,
  caption,
}: {
  job: Job;
  caption: string;
}): ReactElement => {
  const format = useFormat();
  const { areaHa, progress } = useJobPlace(job);
  return (
    <>
      <View style={shared.spread}>
        <View style={shared.fill}>
          <Text style={shared.strong}>{caption}</Text>
          <Text style={shared.detail}>
            {format.figure(
              Math.min(job.coveredHa, areaHa),
              format.measures.area,
            )}{" "}
            of {format.area(areaHa)}
          </Text>
        </View>
        <Text style={shared.display}>{format.percent(progress)}</Text>
      </View>
      <FillBar label="Progress" share={progress / 100} height={16} />
    </>
  );
};

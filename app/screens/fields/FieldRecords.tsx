import { HEALTH_LABELS } from "@fencerow/core/labels/labels";
import { worstAlertFirst } from "@fencerow/core/scouting/alerts";
import { memo, type ReactElement } from "react";
import { Text, View } from "react-native";
import { Card } from "../../components/Card";
import { JobCard } from "../../components/JobCard";
import { ListRow } from "../../components/ListRow";
import { Pill } from "../../components/Pill";
import { shared } from "../../constants/sharedStyles";
import { useFormat } from "../../hooks/useFormat";
import { useCan } from "../../hooks/useMembership";
import { useToday } from "../../hooks/useToday";
import type { FieldSources } from "../../layers/useFieldSources";
import { useStack } from "../../navigation/useStack";
import { AlertCard } from "../scouting/AlertCard";
import { WeatherCard } from "../weather/WeatherCard";
import { CheckImagery } from "./CheckImagery";
import { FieldLinks } from "./FieldLinks";
import { HEALTH_TONES, imageGapNote } from "./health";

const RECENT_JOBS = 3;

/** All of a field's screen that lies below its map. */
export const FieldRecords = memo(
  ({
    field,
    alerts,
    jobs,
    observations,
  }: Pick<
    FieldSources,
    "field" | "alerts" | "jobs" | "observations"
  >): ReactElement => {
    const stack = useStack();
    const format = useFormat();
    const seesYield = useCan("harvest.read");
    const canEdit = useCan("fields.edit");
    const gap = imageGapNote(field, useToday(), format);
    const recentJobs = jobs
      .filter(({ status }) => status !== "cancelled")
      .slice(0, RECENT_JOBS);

    return (
      <View style={shared.page}>
        <View style={shared.spread}>
          <View style={shared.fill}>
            <Text style={shared.strong}>
              {field.crop} {field.seasonYear} · {format.area(field.areaHa)}
            </Text>
            {gap && <Text style={shared.caption}>{gap}</Text>}
          </View>
          <Pill
            label={HEALTH_LABELS[field.healthStatus]}
            tone={HEALTH_TONES[field.healthStatus]}
          />
        </View>
        {alerts
          .filter(({ status }) => status === "open")
          .sort(worstAlertFirst)
          .map((alert) => (
            <AlertCard key={alert.id} alert={alert} />
          ))}
        <WeatherCard field={field} />
        <FieldLinks fieldId={field.id} />
        {recentJobs.length > 0 && (
          <Text role="heading" style={shared.strong}>
            Recent jobs
          </Text>
        )}
        {recentJobs.map((job) => (
          <JobCard key={job.id} job={job} />
        ))}
        {(seesYield || observations.length > 0) && (
          <Card>
            {seesYield && (
              <ListRow
                icon="barley"
                title="Yield"
                detail="Loads, yield map and benchmarks"
                onPress={() =>
                  stack.navigate("FieldYield", { seasonId: field.seasonId })
                }
              />
            )}
            {observations.length > 0 && (
              <ListRow
                icon="share-variant"
                title="Share observations"
                detail={`${format.count(observations.length, "observation")} this season`}
                onPress={() =>
                  stack.navigate("ShareObservations", { fieldId: field.id })
                }
              />
            )}
          </Card>
        )}
        {canEdit && <CheckImagery field={field} />}
      </View>
    );
  },
);

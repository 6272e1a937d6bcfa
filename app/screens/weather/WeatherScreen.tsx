import { describeSprayRule } from "@fencerow/core/weather/wording";
import { type ReactElement, useTransition } from "react";
import { Text } from "react-native";
import { AwaitingFeed } from "../../components/AwaitingFeed";
import { Deferred } from "../../components/Deferred";
import { MissingRecord } from "../../components/MissingRecord";
import { Notice } from "../../components/Notice";
import { PageHeading } from "../../components/PageHeading";
import { Screen } from "../../components/Screen";
import { shared } from "../../constants/sharedStyles";
import { useFormat } from "../../hooks/useFormat";
import { useRecord } from "../../hooks/useRecords";
import { useOffline } from "../../hooks/useSyncState";
import type { ScreenProps } from "../../types/navigation";
import { CurrentConditions } from "./CurrentConditions";
import { ForecastTable } from "./ForecastTable";
import { RadarCard } from "./RadarCard";
import { SprayCard } from "./SprayCard";
import { useFieldWeather } from "./useFieldWeather";

export const WeatherScreen = ({
  route,
}: ScreenProps<"Weather">): ReactElement => {
  const format = useFormat();
  const offline = useOffline();
  const field = useRecord("fields", route.params.fieldId);
  const { weather, error, now, refresh } = useFieldWeather(field?.id);
  const [refreshing, startRefresh] = useTransition();
  const onRefresh = (): void => startRefresh(refresh);
  if (!field) return <MissingRecord what="field" />;

  return (
    <Screen title="Weather" refresh={{ refreshing, onRefresh }}>
      <PageHeading title={field.name} />
      {weather ? (
        <>
          {weather.stale && (
            <Notice
              tone="watch"
              icon="clock-alert-outline"
              action={
                offline ? undefined : { label: "Retry", onPress: onRefresh }
              }
            >
              Stale forecast, from {format.age(weather.fetchedAt, now)}.{" "}
              {offline
                ? "It will refresh when there is signal."
                : "It couldn't be refreshed."}
            </Notice>
          )}
          <CurrentConditions current={weather.current} now={now} />
          <SprayCard fieldId={field.id}>
            <Text style={shared.caption}>{describeSprayRule(format)}</Text>
          </SprayCard>
          <RadarCard field={field} template={weather.radarTiles} now={now} />
          <ForecastTable
            title="Daily"
            rows={weather.daily.map((day) => ({
              ...day,
              when: `${format.weekday(day.date)} ${format.day(day.date)}`,
              temperaturesC: [day.highC, day.lowC],
            }))}
          />
          <Deferred>
            <ForecastTable
              title="Hourly"
              rows={weather.hourly.map((hour) => ({
                ...hour,
                when: `${format.weekday(hour.at)} ${format.time(hour.at)}`,
                temperaturesC: [hour.temperatureC],
              }))}
            />
          </Deferred>
        </>
      ) : (
        <AwaitingFeed error={error} onRetry={onRefresh} />
      )}
    </Screen>
  );
};

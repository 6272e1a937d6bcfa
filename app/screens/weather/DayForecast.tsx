import { orBlank } from "@fencerow/core/labels/text";
import { describeTemperatures } from "@fencerow/core/weather/wording";
import type { ReactElement } from "react";
import { Text, View } from "react-native";
import { Card } from "../../components/Card";
import { shared } from "../../constants/sharedStyles";
import { useFormat } from "../../hooks/useFormat";
import { SkyIcon } from "./SkyIcon";
import { SprayStrip } from "./SprayStrip";
import { StaleLine } from "./StaleLine";
import { useFieldWeather } from "./useFieldWeather";

interface Props {
  fieldId: string | null | undefined;
  date: string | null | undefined;
  /** Adds the spray strip for those of the day's hours that are forecast. */
  spraying?: boolean;
}

/** Shows nothing when there is no forecast for that day. */
export const DayForecast = ({
  fieldId,
  date,
  spraying,
}: Props): ReactElement | null => {
  const format = useFormat();
  const { weather, now } = useFieldWeather(fieldId);
  const day = weather?.daily.find((forecast) => forecast.date === date);
  if (!weather || !day) return null;
  const hours = weather.hourly.filter(
    (hour) => format.calendarDate(hour.at) === date,
  );

  return (
    <Card
      title={`Forecast for ${format.weekday(day.date)}, ${format.day(day.date)}`}
      aside={<StaleLine weather={weather} now={now} />}
    >
      <View style={shared.row}>
        <SkyIcon sky={day.sky} size={32} />
        <View style={shared.fill}>
          <Text style={shared.body}>{describeTemperatures(day, format)}</Text>
          <Text style={shared.detail}>
            Wind to {orBlank(day.windKph, format.speed)} · rain chance{" "}
            {orBlank(day.rainChancePct, format.percent)}
          </Text>
        </View>
      </View>
      {spraying && hours.length > 0 && <SprayStrip hours={hours} />}
    </Card>
  );
};

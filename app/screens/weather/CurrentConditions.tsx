import { orBlank } from "@fencerow/core/labels/text";
import type { CurrentWeather } from "@fencerow/core/weather/forecast";
import { describeWind, SKY_LABELS } from "@fencerow/core/weather/wording";
import type { ReactElement } from "react";
import { Text, View } from "react-native";
import { Card } from "../../components/Card";
import { FactRow } from "../../components/FactRow";
import { shared } from "../../constants/sharedStyles";
import { useFormat } from "../../hooks/useFormat";
import { SkyIcon } from "./SkyIcon";

export const CurrentConditions = ({
  current,
  now,
}: {
  current: CurrentWeather;
  now: number;
}): ReactElement => {
  const format = useFormat();
  return (
    <Card>
      <View style={shared.row}>
        <SkyIcon sky={current.sky} size={48} />
        <View style={shared.fill}>
          {current.sky && (
            <Text style={shared.strong}>{SKY_LABELS[current.sky]}</Text>
          )}
          <Text style={shared.detail}>
            {format.relativeDay(current.at, now)}, {format.time(current.at)}
          </Text>
        </View>
        <Text style={shared.display}>
          {orBlank(current.temperatureC, format.temperature)}
        </Text>
      </View>
      <FactRow label="Wind" value={describeWind(current, format)} />
      {current.gustKph !== null && (
        <FactRow label="Gusts" value={format.speed(current.gustKph)} />
      )}
      {current.humidityPct !== null && (
        <FactRow label="Humidity" value={format.percent(current.humidityPct)} />
      )}
    </Card>
  );
};

import { orBlank } from "@fencerow/core/labels/text";
import type { Field } from "@fencerow/core/records/field";
import {
  describeSprayOutlook,
  describeWind,
} from "@fencerow/core/weather/wording";
import type { ReactElement } from "react";
import { Text, View } from "react-native";
import { Card } from "../../components/Card";
import { Icon } from "../../components/Icon";
import { shared } from "../../constants/sharedStyles";
import { palette } from "../../constants/theme";
import { useFormat } from "../../hooks/useFormat";
import { useStack } from "../../navigation/useStack";
import { SkyIcon } from "./SkyIcon";
import { StaleLine } from "./StaleLine";
import { useFieldWeather } from "./useFieldWeather";

const WITHOUT_WEATHER: Record<string, string> = {
  offline: "Needs signal the first time",
  not_set_up: "Not set up on this server",
};

export const WeatherCard = ({
  field,
}: {
  field: Pick<Field, "id">;
}): ReactElement => {
  const stack = useStack();
  const format = useFormat();
  const { weather, error, now } = useFieldWeather(field.id);

  return (
    <Card
      style={shared.row}
      onPress={() => stack.navigate("Weather", { fieldId: field.id })}
    >
      <SkyIcon sky={weather?.current.sky ?? null} size={32} />
      {weather ? (
        <View style={shared.fill}>
          <Text style={shared.strong}>
            {orBlank(weather.current.temperatureC, format.temperature)} · wind{" "}
            {describeWind(weather.current, format)}
          </Text>
          <Text style={shared.detail}>
            {describeSprayOutlook(weather.hourly, now, format)}
          </Text>
          <StaleLine weather={weather} now={now} />
        </View>
      ) : (
        <View style={shared.fill}>
          <Text style={shared.strong}>Forecast</Text>
          <Text style={shared.detail}>
            {error
              ? (WITHOUT_WEATHER[error.code] ?? "Couldn't be loaded")
              : "Loading…"}
          </Text>
        </View>
      )}
      <Icon name="chevron-right" color={palette.textFaint} />
    </Card>
  );
};

import type { Weather } from "@fencerow/core/weather/forecast";
import type { ReactElement } from "react";
import { Text } from "react-native";
import { shared } from "../../constants/sharedStyles";
import { useFormat } from "../../hooks/useFormat";

export const StaleLine = ({
  weather,
  now,
}: {
  weather: Weather;
  now: number;
}): ReactElement | null => {
  const format = useFormat();
  return weather.stale ? (
    <Text style={shared.caption}>
      Stale, from {format.age(weather.fetchedAt, now)}
    </Text>
  ) : null;
};

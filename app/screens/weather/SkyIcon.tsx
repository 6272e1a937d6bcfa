import type { Sky } from "@fencerow/core/weather/forecast";
import { SKY_LABELS } from "@fencerow/core/weather/wording";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Icon, type IconName } from "../../components/Icon";
import { palette } from "../../constants/theme";

const ICONS: Record<Sky, IconName> = {
  clear: "weather-sunny",
  partly_cloudy: "weather-partly-cloudy",
  cloudy: "weather-cloudy",
  fog: "weather-fog",
  drizzle: "weather-rainy",
  rain: "weather-pouring",
  freezing_rain: "weather-snowy-rainy",
  snow: "weather-snowy",
  thunderstorm: "weather-lightning-rainy",
};

export const SkyIcon = ({
  sky,
  size,
}: {
  sky: Sky | null;
  size?: number;
}): ReactElement => (
  <View accessible role="img" aria-label={sky ? SKY_LABELS[sky] : "Weather"}>
    <Icon
      name={sky ? ICONS[sky] : "thermometer"}
      size={size}
      color={palette.primary}
    />
  </View>
);

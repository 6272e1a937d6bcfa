import { describeSprayOutlook } from "@fencerow/core/weather/wording";
import type { ReactElement, ReactNode } from "react";
import { Text } from "react-native";
import { Card } from "../../components/Card";
import { shared } from "../../constants/sharedStyles";
import { useFormat } from "../../hooks/useFormat";
import { SprayStrip } from "./SprayStrip";
import { StaleLine } from "./StaleLine";
import { useFieldWeather } from "./useFieldWeather";

/** Shows nothing until there is a forecast. */
export const SprayCard = ({
  fieldId,
  children,
}: {
  fieldId: string;
  children?: ReactNode;
}): ReactElement | null => {
  const format = useFormat();
  const { weather, now } = useFieldWeather(fieldId);
  if (!weather) return null;

  return (
    <Card
      title="Spray window"
      aside={<StaleLine weather={weather} now={now} />}
    >
      <Text style={shared.body}>
        {describeSprayOutlook(weather.hourly, now, format)}
      </Text>
      {weather.hourly.length > 0 && <SprayStrip hours={weather.hourly} />}
      {children}
    </Card>
  );
};

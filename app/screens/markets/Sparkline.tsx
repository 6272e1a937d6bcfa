import { type Commodity, SPARKLINE_DAYS } from "@fencerow/core/markets/quotes";
import { calendarDaysBetween } from "@fencerow/core/units/dates";
import { extent } from "d3-array";
import { scaleLinear } from "d3-scale";
import { line } from "d3-shape";
import type { ReactElement } from "react";
import Svg, { Circle, Path } from "react-native-svg";
import { palette } from "../../constants/theme";

const WIDTH = 104;
const HEIGHT = 40;
const DOT_RADIUS = 3;

export const Sparkline = ({
  closes,
}: Pick<Commodity, "closes">): ReactElement | null => {
  const last = closes.at(-1);
  if (!last) return null;

  const x = scaleLinear(
    [1 - SPARKLINE_DAYS, 0],
    [DOT_RADIUS, WIDTH - DOT_RADIUS],
  );
  const y = scaleLinear(extent(closes, ({ price }) => price) as number[], [
    HEIGHT - DOT_RADIUS,
    DOT_RADIUS,
  ]);
  const path = line()(
    closes.map(({ date, price }) => [
      x(calendarDaysBetween(last.date, date)),
      y(price),
    ]),
  );

  return (
    <Svg width={WIDTH} height={HEIGHT}>
      <Path
        d={path ?? ""}
        fill="none"
        stroke={palette.primary}
        strokeWidth={2}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
      <Circle
        cx={x(0)}
        cy={y(last.price)}
        r={DOT_RADIUS}
        fill={palette.primary}
      />
    </Svg>
  );
};

import { type ReactElement, useEffect, useState } from "react";
import { View } from "react-native";
import Svg, { Circle, G, Path } from "react-native-svg";
import { palette } from "../../../constants/theme";
import { useDevice } from "../../../device/DeviceContext";

/** Points the way as the phone is held. With no compass, north is up, as on the map. */
export const BearingArrow = ({
  bearingDeg,
}: {
  bearingDeg: number;
}): ReactElement => {
  const { location } = useDevice();
  const [heading, setHeading] = useState(0);
  useEffect(
    () => location.watchHeading((degrees) => setHeading(Math.round(degrees))),
    [location],
  );
  return (
    <View aria-hidden>
      <Svg width={76} height={76} viewBox="-38 -38 76 76">
        <Circle r={37} fill={palette.primaryTint} stroke={palette.border} />
        <G transform={`rotate(${-heading})`}>
          <Path
            d="M-3 -26v-8l6 8v-8"
            fill="none"
            stroke={palette.textSecondary}
            strokeWidth={1.5}
            strokeLinejoin="round"
          />
          <Path
            d="M0 -23 13 17 0 9 -13 17Z"
            transform={`rotate(${bearingDeg})`}
            fill={palette.primary}
          />
        </G>
      </Svg>
    </View>
  );
};

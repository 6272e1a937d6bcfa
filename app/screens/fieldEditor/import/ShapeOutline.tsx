import { type Polygon, polygonBounds } from "@fencerow/core/geometry/shapes";
import { memo, type ReactElement } from "react";
import Svg, { Path } from "react-native-svg";
import { palette, tones } from "../../../constants/theme";
import { frameAround, outlinePath } from "../../../reports/picture/frame";

const SIZE = { width: 48, height: 48 };
const MARGIN = 2;

export const ShapeOutline = memo(
  ({ boundary }: { boundary: Polygon }): ReactElement => (
    <Svg aria-hidden {...SIZE}>
      <Path
        d={outlinePath(
          boundary,
          frameAround(polygonBounds(boundary), SIZE, MARGIN),
        )}
        fill={tones.primary.tint}
        fillRule="evenodd"
        stroke={palette.primary}
        strokeLinejoin="round"
      />
    </Svg>
  ),
);

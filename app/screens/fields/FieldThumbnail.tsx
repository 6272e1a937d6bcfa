import { type Polygon, polygonBounds } from "@fencerow/core/geometry/shapes";
import { INDEX_SCALE } from "@fencerow/core/grid/scales";
import type { Field } from "@fencerow/core/records/field";
import { weakMapMemoize } from "@reduxjs/toolkit";
import { memo, type ReactElement, useEffect, useId, useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { ClipPath, Defs, Image, Path } from "react-native-svg";
import { palette, radius } from "../../constants/theme";
import { useServices } from "../../hooks/useServices";
import { useOffline } from "../../hooks/useSyncState";
import { gridPicture } from "../../layers/gridPicture";
import {
  loadOverview,
  type Overview,
  overviewInMemory,
} from "../../layers/overview";
import { frameAround, outlinePath } from "../../reports/picture/frame";

const SIZE = 60;
const MARGIN = 4;

const pictureOf = weakMapMemoize(gridPicture);

const shapeOf = weakMapMemoize((boundary: Polygon) => {
  const bounds = polygonBounds(boundary);
  const frame = frameAround(bounds, { width: SIZE, height: SIZE }, MARGIN);
  const [x, y] = frame.toPixel([bounds[0], bounds[3]]);
  return {
    outline: outlinePath(boundary, frame),
    box: { x, y, width: SIZE - 2 * x, height: SIZE - 2 * y },
  };
});

/** The field's outline, filled with its latest index. */
export const FieldThumbnail = memo(
  ({ field }: { field: Field }): ReactElement => {
    const services = useServices();
    const offline = useOffline();
    const clip = useId();
    const [, setLoaded] = useState<Overview>();
    // Read from memory, not from state, because the list hands this row to another field as it scrolls.
    const overview = overviewInMemory(services, field);

    useEffect(() => {
      void loadOverview(services, field).then(
        (loaded) => loaded !== overview && setLoaded(loaded),
      );
    }, [services, field, offline, overview]);

    const { outline, box } = shapeOf(field.boundary);
    return (
      <View aria-hidden style={styles.tile}>
        <Svg width={SIZE} height={SIZE}>
          {overview && (
            <>
              <Defs>
                <ClipPath id={clip}>
                  <Path d={outline} clipRule="evenodd" />
                </ClipPath>
              </Defs>
              <Path d={outline} fill={palette.surface} fillRule="evenodd" />
              <Image
                {...box}
                preserveAspectRatio="none"
                clipPath={`url(#${clip})`}
                href={pictureOf(overview.coarse, INDEX_SCALE, field.boundary)}
              />
            </>
          )}
          <Path
            d={outline}
            fill={overview ? "none" : palette.surface}
            fillRule="evenodd"
            stroke={palette.textSecondary}
            strokeLinejoin="round"
          />
        </Svg>
      </View>
    );
  },
);

const styles = StyleSheet.create({
  tile: { borderRadius: radius.control, backgroundColor: palette.ground },
});

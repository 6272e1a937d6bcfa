import type { MapLayer } from "../../components/map/pageLink";
import type { ScaledLayer } from "../../layers/fieldLayer";

export const mapLayerOf = (
  { kind, grid, scale, boundary }: ScaledLayer,
  side?: MapLayer["side"],
): MapLayer | undefined =>
  grid && {
    grid,
    scale,
    clip: kind === "satellite" ? undefined : boundary,
    side,
  };

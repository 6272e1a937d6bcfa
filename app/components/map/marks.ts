import { pointOf } from "@fencerow/core/geometry/shapes";
import type { HealthAlert } from "@fencerow/core/records/alert";
import type { Scene, Zone } from "@fencerow/map/protocol";
import { palette } from "../../constants/theme";
import type { Fix } from "../../device/location";

export const positionMark = (fix: Fix | null): Scene["position"] =>
  fix && { point: pointOf(fix), accuracyM: fix.accuracyM };

export const zoneMark = ({
  zone,
  severity,
}: Pick<HealthAlert, "zone" | "severity">): Zone => ({
  zone,
  colour: severity === "low" ? palette.watch : palette.alert,
});

import { polygonOf } from "@fencerow/core/geometry/rings";
import type { LonLat, Polygon } from "@fencerow/core/geometry/shapes";
import type { DraftRing, RingEdit } from "@fencerow/map/protocol";
import { useCallback, useMemo, useState } from "react";
import { editRing } from "../../components/map/editRing";

export interface RegionDrawing {
  /** Null unless a region is being drawn. */
  ring: DraftRing | null;
  /** Null until it has three corners. */
  region: Polygon | null;
  toggle: () => void;
  addPoint: (point: LonLat) => void;
  edit: (edit: RingEdit) => void;
  /** The selected point, else the last. */
  removePoint: () => void;
}

export const useRegion = (): RegionDrawing => {
  const [ring, setRing] = useState<DraftRing | null>(null);
  const corners = ring?.points;
  const change = (next: (ring: DraftRing) => DraftRing): void =>
    setRing((last) => last && next(last));

  return {
    ring,
    region: useMemo(
      () => (corners && corners.length >= 3 ? polygonOf([corners]) : null),
      [corners],
    ),
    toggle: useCallback(
      () => setRing((last) => (last ? null : { points: [] })),
      [],
    ),
    addPoint: (point) =>
      change(({ points }) => ({ points: [...points, point] })),
    edit: (edit) => change((last) => editRing(last, edit)),
    removePoint: () =>
      change(({ points, selected }) => ({
        points: points.filter(
          (_, index) => index !== (selected ?? points.length - 1),
        ),
      })),
  };
};

import type { DraftRing, RingEdit } from "@fencerow/map/protocol";

/** The ring after a handle on the map was dragged or tapped. */
export const editRing = (ring: DraftRing, edit: RingEdit): DraftRing => {
  if (edit.action === "select")
    return {
      ...ring,
      selected: ring.selected === edit.index ? null : edit.index,
    };
  const points = [...ring.points];
  points.splice(edit.index, edit.action === "move" ? 1 : 0, edit.point);
  return { ...ring, points, selected: null };
};

import { checkBoundary } from "@fencerow/core/geometry/boundary";
import { areaHa } from "@fencerow/core/geometry/measure";
import { polygonOf } from "@fencerow/core/geometry/rings";
import type { LonLat } from "@fencerow/core/geometry/shapes";
import type { DraftRing, RingEdit } from "@fencerow/map/protocol";
import { useMemo, useState } from "react";
import { useController } from "react-hook-form";
import { editRing } from "../../components/map/editRing";
import {
  type FieldForm,
  type FieldValues,
  ringsOf,
  thinned,
} from "./useFieldForm";

type Step = Pick<FieldValues, "boundary" | "midWalk">;

/** The boundary as it is being drawn. */
export interface Sketch {
  ring: Required<DraftRing>;
  areaHa: number | null;
  problem: string | null;
  midWalk: boolean;
  canUndo: boolean;
  undo(): void;
  edit(edit: RingEdit): void;
  /** Puts the points in place of the selected one, or else after the last. */
  place(points: LonLat[]): void;
  removeSelected(): void;
  removeHoles(): void;
  clear(): void;
  beginWalk(): void;
  stepTo(point: LonLat): void;
  endWalk(): void;
}

export const useSketch = ({ control, getValues }: FieldForm): Sketch => {
  const { field, fieldState } = useController({ control, name: "boundary" });
  const walk = useController({ control, name: "midWalk" }).field;
  const [selected, setSelected] = useState<number | null>(null);
  const [history, setHistory] = useState<Step[]>([]);
  const boundary = field.value;
  const midWalk = walk.value;

  const { points, holes, ...measured } = useMemo(() => {
    const [points, ...holes] = ringsOf(boundary);
    if (points.length < 3)
      return { points, holes, areaHa: null, problem: null };
    // Half a walk may well cross its own closing line.
    const { boundary: sound, problem } = midWalk
      ? { boundary: polygonOf([points]), problem: null }
      : checkBoundary(boundary.coordinates);
    return { points, holes, areaHa: sound && areaHa(sound), problem };
  }, [boundary, midWalk]);

  const show = (step: Step): void => {
    setSelected(null);
    walk.onChange(step.midWalk);
    field.onChange(step.boundary);
  };
  const change = (step: Partial<Step>): void => {
    const before = { boundary: getValues("boundary"), midWalk };
    setHistory((steps) => [...steps, before]);
    show({ ...before, ...step });
  };
  const undo = (): void => {
    const last = history.at(-1);
    setHistory(history.slice(0, -1));
    if (last) show(last);
  };
  const outlined = (outline: LonLat[]) => polygonOf([outline, ...holes]);
  const place = (added: LonLat[]): void => {
    // Two quick taps can both arrive before the next render.
    const [outline] = ringsOf(getValues("boundary"));
    outline.splice(selected ?? points.length, 1, ...added);
    change({ boundary: outlined(outline) });
  };

  return {
    ring: { points, holes, selected, invalid: measured.problem !== null },
    areaHa: measured.areaHa,
    problem: measured.problem ?? fieldState.error?.message ?? null,
    midWalk,
    canUndo: history.length > 0,
    undo,
    edit: (edit) => {
      const next = editRing({ points, selected }, edit);
      if (edit.action === "select") setSelected(next.selected ?? null);
      else change({ boundary: outlined(next.points) });
    },
    place,
    removeSelected: () => place([]),
    removeHoles: () => change({ boundary: polygonOf([points]) }),
    clear: () => change({ boundary: outlined([]) }),
    beginWalk: () => change({ boundary: outlined([]), midWalk: true }),
    stepTo: (point) => field.onChange(outlined([...points, point])),
    // A walk that never got going gives back the boundary that it replaced.
    endWalk: () =>
      points.length < 3 && history[0]
        ? undo()
        : change({ boundary: thinned(boundary), midWalk: false }),
  };
};

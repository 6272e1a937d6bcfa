import { polygonOf } from "@fencerow/core/geometry/rings";
import type { LonLat, Polygon } from "@fencerow/core/geometry/shapes";
import { thinTrack } from "@fencerow/core/geometry/walk";
import {
  type FieldInput,
  fieldInputSchema,
} from "@fencerow/core/records/field";
import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect } from "react";
import { type Resolver, useForm, type UseFormReturn } from "react-hook-form";
import { useDraft } from "../../hooks/useKept";
import { useThisYear } from "../../hooks/useToday";

export interface FieldValues extends FieldInput {
  /** The outline is a GPS track that hasn't been thinned yet. */
  midWalk: boolean;
}

export type FieldForm = UseFormReturn<FieldValues, unknown, FieldInput>;

/** The outline's points, then each hole's. */
export const ringsOf = ({
  coordinates: [outline = [], ...holes],
}: Polygon): [LonLat[], ...LonLat[][]] => [
  outline.slice(0, -1),
  ...holes.map((hole) => hole.slice(0, -1)),
];

export const thinned = (walked: Polygon): Polygon => {
  const [track, ...holes] = ringsOf(walked);
  return polygonOf([thinTrack(track), ...holes]);
};

const check = zodResolver(fieldInputSchema) as unknown as Resolver<
  FieldValues,
  unknown,
  FieldInput
>;

const resolver: typeof check = (values, ...rest) =>
  check(
    values.midWalk ? { ...values, boundary: thinned(values.boundary) } : values,
    ...rest,
  );

/** The editor's form. Every change is kept on the phone, so that a walk survives the app being killed. */
export const useFieldForm = (
  fieldId: string | undefined,
  saved: FieldInput | undefined,
): { form: FieldForm; restored: boolean; clearDraft: () => Promise<void> } => {
  const { draft, keep, clear } = useDraft<FieldValues>(
    `field/${fieldId ?? "new"}`,
  );
  const seasonYear = useThisYear();
  const form = useForm({
    resolver,
    defaultValues: draft ?? {
      name: saved?.name ?? "",
      crop: saved?.crop,
      seasonYear: saved?.seasonYear ?? seasonYear,
      boundary: saved?.boundary ?? polygonOf([]),
      midWalk: false,
    },
  });

  useEffect(() => {
    const { unsubscribe } = form.watch((_values, { name }) => {
      if (name) void keep(form.getValues());
    });
    return unsubscribe;
  }, [form, keep]);

  return { form, restored: draft !== undefined, clearDraft: clear };
};

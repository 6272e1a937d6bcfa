import type { ImportedShape } from "@fencerow/core/api/boundaries";
import type { FieldInput } from "@fencerow/core/records/field";
import { createNamer } from "@fencerow/core/records/freeName";
import { useState } from "react";
import { useOutbox } from "../../../hooks/useOutbox";
import { useServices } from "../../../hooks/useServices";
import { newId } from "../../../services/ids";

/** Each batch waits a few seconds for the server, and what is left then goes out behind the screen. */
const SAVED_AT_ONCE = 100;
const SLIVER_HA = 0.01;

const doubtAbout = ({ name, areaHa }: ImportedShape, freeName: string) => {
  if (freeName !== name) return "You have a field of this name";
  return areaHa !== null && areaHa < SLIVER_HA ? "Only a sliver" : null;
};

export interface Candidate extends ImportedShape {
  id: string;
  ticked: boolean;
  /** Why it starts unticked although it could be a field. */
  doubt: string | null;
}

interface Candidates {
  candidates: Candidate[];
  /** With no id it ticks or unticks every shape that can be a field. */
  tick(ticked: boolean, id?: string): void;
  /** Saved shapes leave the list and refused ones stay, with the reason. Returns how many were refused. */
  saveTicked(season: Pick<FieldInput, "crop" | "seasonYear">): Promise<number>;
}

export const useCandidates = (shapes: ImportedShape[]): Candidates => {
  const services = useServices();
  const { save } = useOutbox();
  const [candidates, setCandidates] = useState(() => {
    const freeName = createNamer(
      services
        .records("fields")
        .flatMap(({ name, deletedAt }) => (deletedAt ? [] : name)),
    );
    return shapes.map((shape): Candidate => {
      const name = freeName(shape.name);
      const doubt = doubtAbout(shape, name);
      return {
        ...shape,
        id: newId(),
        name,
        doubt,
        ticked: !shape.problem && !doubt,
      };
    });
  });

  return {
    candidates,
    tick: (ticked, id) =>
      setCandidates((all) =>
        all.map((one) =>
          one.boundary && (id ?? one.id) === one.id ? { ...one, ticked } : one,
        ),
      ),
    saveTicked: async (season) => {
      const waiting = candidates.filter(({ ticked }) => ticked);
      const problems = new Map<string, string | null>();
      while (waiting.length > 0) {
        await Promise.all(
          waiting
            .splice(0, SAVED_AT_ONCE)
            .map(async ({ id, name, boundary }) => {
              const result = await save("fields", id, {
                ...season,
                name,
                boundary: boundary!,
              });
              problems.set(id, result.ok ? null : result.refusal.message);
            }),
        );
        setCandidates((all) =>
          all
            .filter(({ id }) => problems.get(id) !== null)
            .map((one) => ({
              ...one,
              problem: problems.get(one.id) ?? one.problem,
            })),
        );
      }
      return [...problems.values()].filter(Boolean).length;
    },
  };
};

import type { Refusal } from "@fencerow/core/api/envelopes";
import type { Grid } from "@fencerow/core/grid/grid";
import { useEffect, useReducer, useState } from "react";
import { useServices } from "../hooks/useServices";
import { useOffline } from "../hooks/useSyncState";
import { refusalOf } from "../services/failures";
import { gridInMemory, loadGrid } from "./loadGrid";

export interface GridState {
  /** While a new path loads this is still the last one's grid, so that a map doesn't flash. */
  grid: Grid | undefined;
  loading: boolean;
  /** Why there is no grid, in words for the user. */
  problem: string | null;
  retry: () => void;
}

export const layerProblem = ({ code, message }: Refusal): string =>
  code === "offline"
    ? "Not saved on this phone. Open it once with signal to keep it."
    : message;

interface Outcome {
  path: string;
  grid?: Grid;
  problem?: string;
}

export const useGrid = (path: string | null | undefined): GridState => {
  const services = useServices();
  const offline = useOffline();
  const [attempt, retry] = useReducer((count: number) => count + 1, 0);
  const [outcome, setOutcome] = useState<Outcome>();

  // A grid in memory shows in this very render.
  const ready =
    path && outcome?.path !== path ? gridInMemory(services, path) : undefined;
  if (path && ready) setOutcome({ path, grid: ready });
  if (!path && outcome) setOutcome(undefined);
  const settled = outcome?.path === path;
  const loaded = settled && outcome?.grid !== undefined;

  useEffect(() => {
    if (!path || loaded) return;
    let wanted = true;
    loadGrid(services, path).then(
      (grid) => wanted && setOutcome({ path, grid }),
      (error) =>
        wanted && setOutcome({ path, problem: layerProblem(refusalOf(error)) }),
    );
    return () => {
      wanted = false;
    };
  }, [services, path, loaded, offline, attempt]);

  return {
    grid: path ? (ready ?? outcome?.grid) : undefined,
    loading: !!path && !settled && !ready,
    problem: (settled && outcome?.problem) || null,
    retry,
  };
};

import { useCallback, useEffect, useState } from "react";
import type { ServerSwitches, WorkbenchState } from "../../workbenchState";
import { callWorkbench } from "../workbenchClient";

const POLL_MS = 700;

/** The state is null while the dev server doesn't answer. */
export const useWorkbenchState = (): [
  WorkbenchState | null,
  (change: Partial<ServerSwitches>) => void,
] => {
  const [state, setState] = useState<WorkbenchState | null>(null);
  const load = useCallback(
    () =>
      callWorkbench("/state")
        .then((reply) => reply.json())
        .then(setState, () => setState(null)),
    [],
  );

  useEffect(() => {
    void load();
    const timer = setInterval(load, POLL_MS);
    return () => clearInterval(timer);
  }, [load]);

  return [
    state,
    (change) => void callWorkbench("/switches", change).then(load),
  ];
};

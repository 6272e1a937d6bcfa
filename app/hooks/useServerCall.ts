import { useState } from "react";
import type { Api } from "../services/api";
import { refusalOf } from "../services/failures";
import { useServices } from "./useServices";

export interface ServerCall {
  busy: boolean;
  /** Why the last call failed, in words for the user. */
  problem: string | null;
  /** Says whether the work succeeded. */
  run(work: (api: Api) => Promise<void>): Promise<boolean>;
}

/** For what needs the server's answer, and so can't wait in the outbox. */
export const useServerCall = (): ServerCall => {
  const { api } = useServices();
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<string | null>(null);

  const run: ServerCall["run"] = async (work) => {
    setBusy(true);
    setProblem(null);
    try {
      await work(api);
      return true;
    } catch (error) {
      setProblem(refusalOf(error).message);
      return false;
    } finally {
      setBusy(false);
    }
  };
  return { busy, problem, run };
};

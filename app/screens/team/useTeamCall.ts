import { useState } from "react";
import { toast } from "../../components/toast";
import { useOpenFarm } from "../../hooks/useServices";
import type { ApiRequest } from "../../services/api";
import { refusalOf } from "../../services/failures";

interface TeamCall {
  busy: boolean;
  problem: string | null;
  /** Says whether the server accepted it. */
  send(request: ApiRequest, doneMessage: string): Promise<boolean>;
}

/** Who may get in must not wait in an outbox, so these changes go straight to the server. */
export const useTeamCall = (): TeamCall => {
  const { services, sync } = useOpenFarm();
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<string | null>(null);

  const send: TeamCall["send"] = async (request, doneMessage) => {
    setBusy(true);
    setProblem(null);
    try {
      await services.api.call(request);
      await sync.pull(["farm", "members"]);
      toast(doneMessage);
      return true;
    } catch (error) {
      setProblem(refusalOf(error).message);
      return false;
    } finally {
      setBusy(false);
    }
  };

  return { busy, problem, send };
};

import { toast } from "../../components/toast";
import { useServerCall, type ServerCall } from "../../hooks/useServerCall";
import { useOpenFarm } from "../../hooks/useServices";
import type { ApiRequest } from "../../services/api";

interface TeamCall extends Omit<ServerCall, "run"> {
  /** Says whether the server accepted it. */
  send(request: ApiRequest, doneMessage: string): Promise<boolean>;
}

/** Who may get in must not wait in an outbox, so these changes go straight to the server. */
export const useTeamCall = (): TeamCall => {
  const { sync } = useOpenFarm();
  const { run, ...state } = useServerCall();
  return {
    ...state,
    send: (request, doneMessage) =>
      run(async (api) => {
        await api.call(request);
        await sync.pull(["farm", "members"]);
        toast(doneMessage);
      }),
  };
};

import { useEffect } from "react";
import { useDevice } from "../../device/DeviceContext";
import { useServices } from "../../hooks/useServices";
import { useStack } from "../../navigation/useStack";
import { unsavedObservations } from "./editor/drafts";

/** Reopens an observation that the app was killed in the middle of, and the alert of a tapped notification. */
export const useScoutingLinks = (): void => {
  const { notifications } = useDevice();
  const { kept } = useServices();
  const stack = useStack();

  useEffect(() => {
    for (const observationId of Object.keys(unsavedObservations(kept))) {
      stack.push("ObservationEditor", { observationId });
    }
    return notifications.onOpened(({ alertId }) =>
      alertId ? stack.push("AlertDetail", { alertId }) : stack.push("Scouting"),
    );
  }, [notifications, kept, stack]);
};

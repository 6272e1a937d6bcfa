import { type ReactElement, useEffect } from "react";
import { Portal } from "react-native-paper";
import { Deferred } from "./components/Deferred";
import { useSplash } from "./device/useSplash";
import { usePhoneState } from "./hooks/usePhoneState";
import { OpenFarmContext, useClient } from "./hooks/useServices";
import { FarmNavigator } from "./navigation/FarmNavigator";
import { ChooseFarmScreen } from "./screens/entrance/ChooseFarmScreen";
import {
  OpeningScreen,
  ProfileWaitScreen,
  StoreFaultScreen,
} from "./screens/entrance/OpeningScreen";
import { SignInScreen } from "./screens/entrance/SignInScreen";
import { YieldsAhead } from "./screens/yield/YieldsAhead";
import type { OpenFarm } from "./services/openFarm";

const StayCurrent = ({ farm }: { farm: OpenFarm }): null => {
  useEffect(() => farm.stayCurrent(), [farm]);
  return null;
};

const InFarm = ({ farm }: { farm: OpenFarm }): ReactElement => (
  <OpenFarmContext value={farm}>
    {/* Dialogs are drawn by the nearest host, and need the farm too. */}
    <Portal.Host>
      <FarmNavigator />
    </Portal.Host>
    <Deferred>
      <StayCurrent farm={farm} />
      <YieldsAhead />
    </Deferred>
  </OpenFarmContext>
);

export const SignInGate = (): ReactElement | null => {
  const client = useClient();
  const stage = usePhoneState((state) => state.account.stage);
  const farm = usePhoneState(client.farm);
  const role = usePhoneState((state) => state.account.profile?.member?.role);
  // An opening that failed in the background is tried again.
  useEffect(() => void client.open(), [client]);
  const underSplash = useSplash(stage === "opening");

  if (underSplash) return null;
  if (stage === "in_farm" && farm) return <InFarm key={role} farm={farm} />;
  switch (stage) {
    case "signed_out":
    case "access_ended":
      return <SignInScreen accessEnded={stage === "access_ended"} />;
    case "no_profile":
      return <ProfileWaitScreen />;
    case "no_farm":
    case "removed":
      return <ChooseFarmScreen removed={stage === "removed"} />;
    case "unreadable_store":
    case "store_too_new":
      return <StoreFaultScreen tooNew={stage === "store_too_new"} />;
    default:
      return <OpeningScreen />;
  }
};

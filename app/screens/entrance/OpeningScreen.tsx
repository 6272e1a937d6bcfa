import { type ReactElement, useCallback, useEffect, useState } from "react";
import { ActivityIndicator } from "react-native";
import { ActionButton } from "../../components/ActionButton";
import { Notice } from "../../components/Notice";
import { palette } from "../../constants/theme";
import { usePhoneState } from "../../hooks/usePhoneState";
import { useClient } from "../../hooks/useServices";
import { refusalOf } from "../../services/failures";
import { EntranceFrame } from "./EntranceFrame";

export const OpeningScreen = (): ReactElement => (
  <EntranceFrame>
    <ActivityIndicator aria-label="Opening" color={palette.primary} />
  </EntranceFrame>
);

/** Signed in, but the phone has yet to learn which farm to open. */
export const ProfileWaitScreen = (): ReactElement => {
  const client = useClient();
  const hasSignal = usePhoneState((state) => state.connection.hasSignal);
  const [problem, setProblem] = useState<string | null>(null);
  const ask = useCallback(() => {
    setProblem(null);
    client
      .refreshProfile()
      .catch((error: unknown) => setProblem(refusalOf(error).message));
  }, [client]);
  useEffect(ask, [ask, hasSignal]);

  if (!problem) return <OpeningScreen />;
  return (
    <EntranceFrame>
      <Notice tone="alert">{problem}</Notice>
      <ActionButton label="Retry" onPress={ask} />
      <ActionButton look="text" label="Sign out" onPress={client.signOut} />
    </EntranceFrame>
  );
};

export const StoreFaultScreen = ({
  tooNew,
}: {
  tooNew: boolean;
}): ReactElement => {
  const client = useClient();
  return (
    <EntranceFrame>
      <Notice tone="alert">
        {tooNew
          ? "A newer Fencerow saved the data on this phone. Update the app to open it. Nothing has been changed."
          : "Fencerow couldn't read its data. Check that the phone has free space, then try again."}
      </Notice>
      {!tooNew && <ActionButton label="Retry" onPress={client.open} />}
    </EntranceFrame>
  );
};

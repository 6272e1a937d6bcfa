import { StatusBar } from "expo-status-bar";
import { type ReactElement, useEffect } from "react";
import { PaperProvider } from "react-native-paper";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Provider as StoreProvider } from "react-redux";
import { clientOf } from "./clientOf";
import { loadIconFont } from "./components/Icon";
import { ToastHost } from "./components/ToastHost";
import { paperTheme } from "./constants/paperTheme";
import type { Device } from "./device/device";
import { DeviceContext } from "./device/DeviceContext";
import { ClientContext } from "./hooks/useServices";
import { SignInGate } from "./SignInGate";

interface Props {
  device: Device;
  apiUrl: string;
}

export const Fencerow = ({ device, apiUrl }: Props): ReactElement => {
  const client = clientOf(device, apiUrl);
  useEffect(() => void loadIconFont(), []);
  return (
    <DeviceContext value={device}>
      <ClientContext value={client}>
        <StoreProvider store={client.store}>
          <SafeAreaProvider>
            <PaperProvider theme={paperTheme}>
              <StatusBar style="dark" />
              <SignInGate />
              <ToastHost />
            </PaperProvider>
          </SafeAreaProvider>
        </StoreProvider>
      </ClientContext>
    </DeviceContext>
  );
};

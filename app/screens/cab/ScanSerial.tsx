import { type ReactElement, useState } from "react";
import { StyleSheet, Text, View } from "react-native";
import { ActionButton } from "../../components/ActionButton";
import { Notice } from "../../components/Notice";
import { Sheet } from "../../components/Sheet";
import { shared } from "../../constants/sharedStyles";
import { radius } from "../../constants/theme";
import { useDevice } from "../../device/DeviceContext";

export const ScanSerial = ({
  onScanned,
}: {
  onScanned: (serial: string) => void;
}): ReactElement => {
  const { camera, settings } = useDevice();
  const [state, setState] = useState<"scanning" | "denied" | "failed" | null>(
    null,
  );
  const close = (): void => setState(null);
  const open = async (): Promise<void> =>
    setState((await camera.askPermission()) ? "scanning" : "denied");

  return (
    <>
      <ActionButton
        look="outline"
        icon="qrcode-scan"
        label="Scan QR code"
        onPress={open}
      />
      {state === "denied" && (
        <Notice
          tone="watch"
          action={{ label: "Settings", onPress: settings.open }}
        >
          The camera isn't allowed. Type the serial from the device's label.
        </Notice>
      )}
      {state === "failed" && (
        <Notice tone="watch">
          The camera didn't start. Type the serial from the device's label.
        </Notice>
      )}
      {state === "scanning" && (
        <Sheet title="Scan the serial" closeLabel="Cancel" onClose={close}>
          <Text style={shared.detail}>
            Point the camera at the QR code on the device.
          </Text>
          <View style={styles.finder}>
            <camera.View
              onFailure={() => setState("failed")}
              onQrCode={(text) => {
                close();
                onScanned(text.trim());
              }}
            />
          </View>
        </Sheet>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  finder: {
    width: "100%",
    aspectRatio: 1,
    borderRadius: radius.panel,
    overflow: "hidden",
  },
});

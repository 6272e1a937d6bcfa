import { deviceKeySchema } from "@fencerow/core/api/telemetry";
import type { Machine } from "@fencerow/core/records/machine";
import { type ReactElement, useState } from "react";
import { Text } from "react-native";
import { ActionButton } from "../../components/ActionButton";
import { Card } from "../../components/Card";
import { ConfirmSheet } from "../../components/ConfirmSheet";
import { Notice } from "../../components/Notice";
import { shared } from "../../constants/sharedStyles";
import { useServerCall } from "../../hooks/useServerCall";
import { DeviceKeySheet } from "./DeviceKeySheet";

interface Props {
  machine: Machine;
  /** Hides the card once the machine has a key. */
  firstKeyOnly?: boolean;
}

export const DeviceKeyCard = ({
  machine: { id, hasDeviceKey },
  firstKeyOnly,
}: Props): ReactElement => {
  const { busy, problem, run } = useServerCall();
  const [asking, setAsking] = useState(false);
  const [deviceKey, setDeviceKey] = useState<string>();

  const makeKey = (): void =>
    void run(async (api) => {
      const reply = await api.call(
        { method: "POST", path: `/machines/${id}/device-key` },
        deviceKeySchema,
      );
      setDeviceKey(reply.deviceKey);
    });

  return (
    <>
      {!(firstKeyOnly && hasDeviceKey) && (
        <Card title="Device key">
          <Text style={shared.detail}>
            {hasDeviceKey
              ? "This machine has a key. Make a new one if the device is replaced or lost."
              : "A telemetry device needs a key before it can report for this machine."}
          </Text>
          {problem && <Notice tone="alert">{problem}</Notice>}
          <ActionButton
            look="outline"
            icon="key-outline"
            label={hasDeviceKey ? "Make a new key" : "Make a key"}
            busy={busy}
            onPress={hasDeviceKey ? () => setAsking(true) : makeKey}
          />
        </Card>
      )}
      {asking && (
        <ConfirmSheet
          title="Replace the key?"
          message="The device stops reporting until it is given the new one."
          confirmLabel="Replace key"
          onClose={() => setAsking(false)}
          onConfirm={makeKey}
        />
      )}
      {deviceKey !== undefined && (
        <DeviceKeySheet
          deviceKey={deviceKey}
          onClose={() => setDeviceKey(undefined)}
        />
      )}
    </>
  );
};

import { type ReactElement, useState } from "react";
import { Text, View } from "react-native";
import { ActionButton } from "../../components/ActionButton";
import { IconAction } from "../../components/IconAction";
import { Notice } from "../../components/Notice";
import { Sheet } from "../../components/Sheet";
import { shared } from "../../constants/sharedStyles";
import { useDevice } from "../../device/DeviceContext";
import { useServices } from "../../hooks/useServices";

const Setting = ({
  name,
  value,
}: {
  name: string;
  value: string;
}): ReactElement => {
  const { clipboard } = useDevice();
  const [copied, setCopied] = useState(false);
  return (
    <View style={shared.row}>
      <View style={shared.fill}>
        <Text style={shared.caption}>{name}</Text>
        <Text selectable style={shared.strong}>
          {value}
        </Text>
      </View>
      <IconAction
        icon={copied ? "check" : "content-copy"}
        label={`${copied ? "Copied" : "Copy"} ${name.toLowerCase()}`}
        onPress={() => clipboard.copy(value).then(() => setCopied(true))}
      />
    </View>
  );
};

export const DeviceKeySheet = ({
  deviceKey,
  onClose,
}: {
  deviceKey: string;
  onClose: () => void;
}): ReactElement => {
  const { api } = useServices();
  return (
    <Sheet
      title="Set up the device"
      onClose={onClose}
      actions={<ActionButton label="Done" onPress={onClose} />}
    >
      <Text style={shared.detail}>
        Set it to POST a JSON sample to this address every 5 seconds, with the
        key as its bearer token.
      </Text>
      <Setting
        name="Address"
        value={`${api.url.replace(/\/$/, "")}/telemetry`}
      />
      <Setting name="Key" value={deviceKey} />
      <Notice tone="watch">The key is shown only this once.</Notice>
    </Sheet>
  );
};

import { type ReactElement, useState } from "react";
import { StyleSheet, Text, View } from "react-native";
import { ActionButton } from "../../components/ActionButton";
import { Card } from "../../components/Card";
import { ConfirmSheet } from "../../components/ConfirmSheet";
import { Notice } from "../../components/Notice";
import { toast } from "../../components/toast";
import { shared } from "../../constants/sharedStyles";
import { palette, radius } from "../../constants/theme";
import { useDevice } from "../../device/DeviceContext";
import { useFarm } from "../../hooks/useMembership";
import { useOffline } from "../../hooks/useSyncState";
import { useTeamCall } from "./useTeamCall";

export const JoinCodeCard = ({ code }: { code: string }): ReactElement => {
  const { name } = useFarm();
  const { clipboard, share } = useDevice();
  const offline = useOffline();
  const { busy, problem, send } = useTeamCall();
  const [renewing, setRenewing] = useState(false);

  return (
    <Card title="Join code">
      <Text selectable style={[shared.display, shared.centred, styles.code]}>
        {code}
      </Text>
      <Text style={shared.detail}>
        Anyone with this code can join as an operator or a scout.
      </Text>
      {problem && <Notice tone="alert">{problem}</Notice>}
      <View style={shared.wrap}>
        <ActionButton
          label="Share"
          style={styles.even}
          onPress={() =>
            share.text(
              `To join ${name} in Fencerow, sign in, choose Join farm and enter ${code}.`,
            )
          }
        />
        <ActionButton
          look="outline"
          label="Copy"
          style={styles.even}
          onPress={() => clipboard.copy(code).then(() => toast("Code copied"))}
        />
        <ActionButton
          look="outline"
          label="Renew"
          style={styles.even}
          busy={busy}
          disabled={offline}
          onPress={() => setRenewing(true)}
        />
      </View>
      {renewing && (
        <ConfirmSheet
          title="Renew the join code?"
          message="The old code stops working. People who have already joined stay."
          confirmLabel="Renew"
          onClose={() => setRenewing(false)}
          onConfirm={() =>
            void send(
              { method: "POST", path: "/farm/join-code" },
              "Join code renewed",
            )
          }
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  code: {
    paddingVertical: 12,
    letterSpacing: 6,
    borderRadius: radius.control,
    backgroundColor: palette.primaryTint,
  },
  even: { flexGrow: 1 },
});

import { ROLE_LABELS, UNIT_SYSTEM_LABELS } from "@fencerow/core/labels/labels";
import { type ReactElement, useState } from "react";
import { ActionButton } from "../../components/ActionButton";
import { Card } from "../../components/Card";
import { ConfirmSheet } from "../../components/ConfirmSheet";
import { ListRow } from "../../components/ListRow";
import { Screen } from "../../components/Screen";
import { useFormat } from "../../hooks/useFormat";
import { useCan, useFarm, useMember, useUser } from "../../hooks/useMembership";
import { useClient } from "../../hooks/useServices";
import { useUnsentCounts } from "../../hooks/useSyncState";
import { useStack } from "../../navigation/useStack";
import { RoleBadge } from "../team/RoleBadge";

const SignOutSheet = ({ onClose }: { onClose: () => void }): ReactElement => {
  const client = useClient();
  const { email } = useUser();
  const { waitingCount, refusedCount } = useUnsentCounts();
  const format = useFormat();
  const unsent = waitingCount + refusedCount;
  return (
    <ConfirmSheet
      destructive={unsent > 0}
      title={unsent > 0 ? "Sign out with unsent work?" : "Sign out?"}
      message={
        unsent > 0
          ? `This phone holds ${format.count(unsent, "change")} that the server doesn't have. Unsent work is kept, but goes out only when you sign in here again as ${email}.`
          : "The farm's data is removed from this phone. You'll need signal to sign in again."
      }
      confirmLabel="Sign out"
      onConfirm={() => void client.signOut()}
      onClose={onClose}
    />
  );
};

export const MoreScreen = (): ReactElement => {
  const { navigate } = useStack();
  const { email } = useUser();
  const { displayName, role } = useMember();
  const { units } = useFarm();
  const { waitingCount, refusedCount } = useUnsentCounts();
  const [signingOut, setSigningOut] = useState(false);
  const unsent = [
    refusedCount > 0 && `${refusedCount} refused`,
    waitingCount > 0 && `${waitingCount} waiting`,
  ].filter(Boolean);

  return (
    <Screen>
      <Card>
        <ListRow
          leading={<RoleBadge role={role} />}
          title={displayName}
          detail={`${ROLE_LABELS[role]}\n${email}`}
        />
      </Card>
      <Card>
        {role !== "scout" && (
          <ListRow
            icon="binoculars"
            title="Scouting"
            detail="Alerts, observations and reports"
            onPress={() => navigate("Scouting")}
          />
        )}
        {useCan("markets.read") && (
          <ListRow
            icon="chart-line"
            title="Markets"
            detail="Commodity prices"
            onPress={() => navigate("Markets")}
          />
        )}
        {useCan("team.edit") && (
          <ListRow
            icon="account-multiple-outline"
            title="Team"
            detail="Join code, members and roles"
            onPress={() => navigate("Team")}
          />
        )}
        {useCan("farm.edit") && (
          <ListRow
            icon="cog-outline"
            title="Farm settings"
            detail={`${UNIT_SYSTEM_LABELS[units]} units, time zone, moisture`}
            onPress={() => navigate("FarmSettings")}
          />
        )}
        <ListRow
          icon={
            refusedCount > 0 ? "cloud-alert-outline" : "cloud-upload-outline"
          }
          tone={refusedCount > 0 ? "alert" : "primary"}
          title="Unsent work"
          detail={unsent.join(", ") || "Nothing waiting"}
          onPress={() => navigate("UnsentWork")}
        />
      </Card>
      <ActionButton
        look="outline"
        icon="logout"
        label="Sign out"
        onPress={() => setSigningOut(true)}
      />
      {signingOut && <SignOutSheet onClose={() => setSigningOut(false)} />}
    </Screen>
  );
};

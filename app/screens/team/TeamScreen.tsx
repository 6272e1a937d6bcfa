import { ROLE_LABELS } from "@fencerow/core/labels/labels";
import { type ReactElement, useMemo, useState } from "react";
import { Text } from "react-native";
import { Card } from "../../components/Card";
import { ListRow } from "../../components/ListRow";
import { Notice } from "../../components/Notice";
import { RecordList } from "../../components/RecordList";
import { Screen } from "../../components/Screen";
import { shared } from "../../constants/sharedStyles";
import { useFormat } from "../../hooks/useFormat";
import { useFarm, useMember } from "../../hooks/useMembership";
import { useRecords } from "../../hooks/useRecords";
import { useOffline } from "../../hooks/useSyncState";
import { JoinCodeCard } from "./JoinCodeCard";
import { MemberSheet } from "./MemberSheet";
import { RoleBadge } from "./RoleBadge";

export const TeamScreen = (): ReactElement => {
  const { joinCode } = useFarm();
  const me = useMember();
  const members = useRecords("members");
  const offline = useOffline();
  const format = useFormat();
  const [chosenId, setChosenId] = useState<string | null>(null);
  const chosen = members.find(({ id }) => id === chosenId);
  const team = useMemo(
    () =>
      [...members].sort(
        (a, b) =>
          a.role.localeCompare(b.role) ||
          a.displayName.localeCompare(b.displayName),
      ),
    [members],
  );

  return (
    <Screen title="Team" scroll={false}>
      <RecordList
        kinds={["members"]}
        data={team}
        renderItem={({ id, displayName, role }) => (
          <Card>
            <ListRow
              leading={<RoleBadge role={role} />}
              title={id === me.id ? `${displayName} (you)` : displayName}
              detail={ROLE_LABELS[role]}
              onPress={offline ? undefined : () => setChosenId(id)}
            />
          </Card>
        )}
        header={
          <>
            {offline && (
              <Notice tone="watch">Changing the team needs signal.</Notice>
            )}
            {joinCode && <JoinCodeCard code={joinCode} />}
            {team.length > 0 && (
              <Text role="heading" style={shared.strong}>
                {format.count(team.length, "member")}
              </Text>
            )}
          </>
        }
        empty={{
          icon: "account-multiple-outline",
          title: "No members yet",
          message: "Share the join code to bring your team in.",
        }}
      />
      {chosen && (
        <MemberSheet member={chosen} onClose={() => setChosenId(null)} />
      )}
    </Screen>
  );
};

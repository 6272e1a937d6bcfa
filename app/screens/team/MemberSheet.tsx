import { choicesOf, ROLE_LABELS } from "@fencerow/core/labels/labels";
import {
  lastManagerRefusal,
  type Member,
  type Role,
} from "@fencerow/core/records/member";
import { type ReactElement, useState } from "react";
import { Text, View } from "react-native";
import { ActionButton } from "../../components/ActionButton";
import { Notice } from "../../components/Notice";
import { Sheet } from "../../components/Sheet";
import { TickRow } from "../../components/TickRow";
import { shared } from "../../constants/sharedStyles";
import { useRecords } from "../../hooks/useRecords";
import { useTeamCall } from "./useTeamCall";

const ROLE_SUMMARIES: Record<Role, string> = {
  manager: "Everything, including yields and the team",
  operator: "Their own jobs and machine",
  scout: "Alerts and observations",
};

interface Props {
  member: Member;
  onClose: () => void;
}

export const MemberSheet = ({ member, onClose }: Props): ReactElement => {
  const { displayName } = member;
  const path = `/members/${member.id}`;
  const lastManager = lastManagerRefusal(member, useRecords("members"));
  const { busy, problem, send } = useTeamCall();
  const [role, setRole] = useState(member.role);
  const [removing, setRemoving] = useState(false);

  const confirm = async (): Promise<void> => {
    const accepted = removing
      ? await send({ method: "DELETE", path }, `${displayName} was removed`)
      : await send({ method: "PATCH", path, body: { role } }, "Role changed");
    if (accepted) onClose();
  };

  return (
    <Sheet
      title={removing ? `Remove ${displayName}?` : displayName}
      closeLabel="Cancel"
      onClose={onClose}
      actions={
        <ActionButton
          label={removing ? "Remove" : "Save"}
          destructive={removing}
          busy={busy}
          disabled={lastManager !== null || (!removing && role === member.role)}
          onPress={confirm}
        />
      }
    >
      {removing ? (
        <Text style={shared.body}>
          Their access ends at once, and work still waiting on their phone won't
          arrive. Their records stay, and the join code is renewed.
        </Text>
      ) : lastManager ? (
        <Notice>{lastManager.message}</Notice>
      ) : (
        <>
          <View role="radiogroup" aria-label="Role" style={shared.stack}>
            {choicesOf(ROLE_LABELS).map(({ value, label }) => (
              <TickRow
                key={value}
                role="radio"
                title={label}
                detail={ROLE_SUMMARIES[value]}
                ticked={value === role}
                onPress={() => setRole(value)}
              />
            ))}
          </View>
          <ActionButton
            destructive
            look="outline"
            icon="account-remove-outline"
            label="Remove from farm"
            onPress={() => setRemoving(true)}
          />
        </>
      )}
      {problem && <Notice tone="alert">{problem}</Notice>}
    </Sheet>
  );
};

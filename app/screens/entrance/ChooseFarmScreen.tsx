import { type ReactElement, useState } from "react";
import { Text } from "react-native";
import { ActionButton } from "../../components/ActionButton";
import { Card } from "../../components/Card";
import { Notice } from "../../components/Notice";
import { shared } from "../../constants/sharedStyles";
import { usePhoneState } from "../../hooks/usePhoneState";
import { useClient } from "../../hooks/useServices";
import { CreateFarmScreen } from "./CreateFarmScreen";
import { EntranceFrame } from "./EntranceFrame";
import { JoinFarmScreen } from "./JoinFarmScreen";

export const ChooseFarmScreen = ({
  removed,
}: {
  removed: boolean;
}): ReactElement => {
  const client = useClient();
  const email = usePhoneState((state) => state.account.profile?.user.email);
  const [choice, setChoice] = useState<"create" | "join" | null>(null);
  const back = (): void => setChoice(null);

  if (choice === "create") return <CreateFarmScreen onBack={back} />;
  if (choice === "join") return <JoinFarmScreen onBack={back} />;
  return (
    <EntranceFrame>
      {removed && (
        <Notice tone="watch">
          A manager removed you from the farm. Any unsent work is kept, in case
          you join it again.
        </Notice>
      )}
      <Card title="Setting up a farm?">
        <Text style={shared.detail}>
          You'll be its manager, and can invite your team.
        </Text>
        <ActionButton
          icon="barn"
          label="Create farm"
          onPress={() => setChoice("create")}
        />
      </Card>
      <Card title="Working on someone's farm?">
        <Text style={shared.detail}>
          Ask its manager for the six-character join code.
        </Text>
        <ActionButton
          look="outline"
          icon="account-multiple-plus-outline"
          label="Join farm"
          onPress={() => setChoice("join")}
        />
      </Card>
      <Text style={[shared.caption, shared.centred]}>Signed in as {email}</Text>
      <ActionButton look="text" label="Sign out" onPress={client.signOut} />
    </EntranceFrame>
  );
};

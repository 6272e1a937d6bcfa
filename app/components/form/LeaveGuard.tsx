import {
  type NavigationAction,
  usePreventRemove,
} from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useStack } from "../../navigation/useStack";
import { ConfirmSheet } from "../ConfirmSheet";

interface Props {
  unsaved: boolean;
  onDiscard?: () => void;
}

/** Asks before the back arrow, a swipe or Android's back button drops what was typed. */
export const LeaveGuard = ({
  unsaved,
  onDiscard,
}: Props): ReactElement | null => {
  const stack = useStack();
  const [held, setHeld] = useState<NavigationAction | null>(null);
  usePreventRemove(unsaved, ({ data }) => setHeld(data.action));
  return (
    held && (
      <ConfirmSheet
        destructive
        title="Discard changes?"
        message="What you entered here hasn't been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onClose={() => setHeld(null)}
        onConfirm={() => {
          onDiscard?.();
          stack.dispatch(held);
        }}
      />
    )
  );
};

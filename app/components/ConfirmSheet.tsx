import type { ReactElement } from "react";
import { Text } from "react-native";
import { shared } from "../constants/sharedStyles";
import { ActionButton } from "./ActionButton";
import { Sheet } from "./Sheet";

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  onConfirm: () => void;
  /** Called after either answer. */
  onClose: () => void;
}

export const ConfirmSheet = ({
  title,
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  destructive,
  onConfirm,
  onClose,
}: Props): ReactElement => (
  <Sheet
    title={title}
    closeLabel={cancelLabel}
    onClose={onClose}
    actions={
      <ActionButton
        label={confirmLabel}
        destructive={destructive}
        onPress={() => {
          onClose();
          onConfirm();
        }}
      />
    }
  >
    <Text style={shared.body}>{message}</Text>
  </Sheet>
);

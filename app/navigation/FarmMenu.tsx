import { type ReactElement, useState } from "react";
import { IconAction } from "../components/IconAction";
import { ListRow } from "../components/ListRow";
import { Sheet } from "../components/Sheet";
import { useCan } from "../hooks/useMembership";
import { useStack } from "./useStack";

/** What people do in a hurry, two taps from any tab. */
export const FarmMenu = (): ReactElement => {
  const [open, setOpen] = useState(false);
  const stack = useStack();

  const canWeigh = useCan("harvest.edit");
  const close = (): void => setOpen(false);
  const closeAnd = (go: () => void) => (): void => {
    close();
    go();
  };

  return (
    <>
      <IconAction
        icon="dots-vertical"
        label="Menu"
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title="Shortcuts" closeLabel="Close" onClose={close}>
          <ListRow
            icon="camera-plus-outline"
            title="New observation"
            onPress={closeAnd(() => stack.navigate("ObservationEditor", {}))}
          />
          {canWeigh && (
            <ListRow
              icon="truck-plus-outline"
              title="Add load"
              onPress={closeAnd(() => stack.navigate("LoadEditor", {}))}
            />
          )}
          <ListRow
            icon="cloud-upload-outline"
            title="Unsent work"
            onPress={closeAnd(() => stack.navigate("UnsentWork"))}
          />
        </Sheet>
      )}
    </>
  );
};

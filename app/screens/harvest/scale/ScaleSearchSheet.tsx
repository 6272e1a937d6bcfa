import { type ReactElement, useEffect, useState } from "react";
import { ListRow } from "../../../components/ListRow";
import { Notice } from "../../../components/Notice";
import { Sheet } from "../../../components/Sheet";
import type { Peripheral } from "../../../device/bluetooth";
import { useDevice } from "../../../device/DeviceContext";

interface Props {
  onChoose: (scale: Peripheral) => void;
  onClose: () => void;
}

export const ScaleSearchSheet = ({
  onChoose,
  onClose,
}: Props): ReactElement => {
  const { bluetooth } = useDevice();
  const [found, setFound] = useState<Peripheral[]>([]);
  const [failed, setFailed] = useState(false);

  useEffect(
    () =>
      bluetooth.scan(
        (peripheral) =>
          setFound((known) =>
            known.some(({ id }) => id === peripheral.id)
              ? known
              : [...known, peripheral],
          ),
        () => setFailed(true),
      ),
    [bluetooth],
  );

  return (
    <Sheet title="Choose your scale" closeLabel="Cancel" onClose={onClose}>
      {failed ? (
        <Notice tone="watch">
          The search failed. Check that Bluetooth and location are switched on.
        </Notice>
      ) : (
        <Notice tone="neutral" icon="bluetooth-audio">
          Searching. Switch the scale on and stand near it.
        </Notice>
      )}
      {found.map((peripheral) => (
        <ListRow
          key={peripheral.id}
          icon="bluetooth"
          title={peripheral.name}
          onPress={() => onChoose(peripheral)}
        />
      ))}
    </Sheet>
  );
};

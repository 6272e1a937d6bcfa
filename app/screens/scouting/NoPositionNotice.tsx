import { type ReactElement, useState } from "react";
import { Notice } from "../../components/Notice";
import { useDevice } from "../../device/DeviceContext";
import type { Position } from "../../device/usePosition";

interface Props {
  position: Position;
  /** What can still be done. */
  instead: string;
}

export const NoPositionNotice = ({
  position,
  instead,
}: Props): ReactElement => {
  const { settings } = useDevice();
  const [refused, setRefused] = useState(false);
  const ask = (): void =>
    void position.ask().then((given) => setRefused(!given));

  if (position.status === "locating") {
    return (
      <Notice icon="crosshairs-question">Waiting for GPS. {instead}</Notice>
    );
  }
  const denied = position.status === "denied";
  return (
    <Notice
      tone="watch"
      icon="crosshairs-off"
      action={
        denied && refused
          ? { label: "Settings", onPress: () => void settings.open() }
          : { label: denied ? "Allow" : "Retry", onPress: ask }
      }
    >
      {denied ? "Location isn't allowed." : "Location is switched off."}{" "}
      {instead}
    </Notice>
  );
};

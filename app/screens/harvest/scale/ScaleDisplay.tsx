import {
  type CapturedWeights,
  captureWeight,
  type Weight,
} from "@fencerow/core/scale/capture";
import type { ScaleReading } from "@fencerow/core/scale/reading";
import type { ReactElement } from "react";
import { Text, View } from "react-native";
import { ActionButton } from "../../../components/ActionButton";
import { ButtonRow } from "../../../components/ButtonRow";
import { Notice } from "../../../components/Notice";
import { Pill } from "../../../components/Pill";
import { shared } from "../../../constants/sharedStyles";
import type { Peripheral } from "../../../device/bluetooth";
import { useFormat } from "../../../hooks/useFormat";
import { useScale } from "./useScale";

const Reading = ({ reading }: { reading: ScaleReading }): ReactElement => {
  const format = useFormat();
  if (reading.state === "overload")
    return <Notice tone="watch">The scale is overloaded.</Notice>;
  if (reading.state === "unreadable")
    return (
      <Notice tone="watch">
        The scale sent “{reading.line}”, which isn't a weight that Fencerow
        reads.
      </Notice>
    );
  return (
    <View style={shared.spread}>
      <Text style={[shared.display, shared.fill]}>
        {format.weight(reading.kg)}
        {reading.kind !== "gross" && (
          <Text style={shared.detail}> {reading.kind}</Text>
        )}
      </Text>
      {reading.state === "stable" ? (
        <Pill label="Stable" tone="good" />
      ) : (
        <Pill label="Moving" tone="watch" />
      )}
    </View>
  );
};

interface Props {
  scale: Peripheral;
  onCapture: (weights: CapturedWeights) => void;
  onRetry: () => void;
}

export const ScaleDisplay = ({
  scale,
  onCapture,
  onRetry,
}: Props): ReactElement => {
  const link = useScale(scale.id);

  if (link.status === "lost" || link.status === "unreachable") {
    return (
      <Notice tone="watch" action={{ label: "Retry", onPress: onRetry }}>
        {link.status === "lost"
          ? "The connection dropped."
          : "Couldn't connect."}{" "}
        Check that the scale is on and near.
      </Notice>
    );
  }

  const weightsNow = (wanted: Weight): CapturedWeights | null =>
    link.status === "reading"
      ? captureWeight(link.reading, Date.now() - link.receivedAt, wanted)
      : null;
  const captureButton = (wanted: Weight, label: string): ReactElement => (
    <ActionButton
      look="outline"
      label={label}
      disabled={!weightsNow(wanted)}
      onPress={() => onCapture(weightsNow(wanted) ?? {})}
    />
  );

  return (
    <>
      {link.status === "reading" ? (
        <Reading reading={link.reading} />
      ) : (
        <Notice tone="neutral" icon="bluetooth-connect">
          {link.status === "connecting"
            ? "Connecting…"
            : "Waiting for the scale to send a weight."}
        </Notice>
      )}
      <ButtonRow>
        {captureButton("grossKg", "Use as gross")}
        {captureButton("tareKg", "Use as tare")}
      </ButtonRow>
    </>
  );
};

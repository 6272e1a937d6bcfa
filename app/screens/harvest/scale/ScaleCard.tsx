import type { CapturedWeights } from "@fencerow/core/scale/capture";
import { type ReactElement, useState } from "react";
import { ActionButton } from "../../../components/ActionButton";
import { Card } from "../../../components/Card";
import { Notice } from "../../../components/Notice";
import type { BluetoothState, Peripheral } from "../../../device/bluetooth";
import { useDevice } from "../../../device/DeviceContext";
import { usePreference } from "../../../hooks/useKept";
import { ScaleDisplay } from "./ScaleDisplay";
import { ScaleSearchSheet } from "./ScaleSearchSheet";

type Step = "idle" | "preparing" | "searching" | BluetoothState;

const OBSTACLES: Partial<Record<Step, string>> = {
  denied:
    "Fencerow may not use Bluetooth, so the scale can't be read. Type the weights below.",
  off: "Switch Bluetooth on to read the scale, or type the weights below.",
  unsupported:
    "This phone can't read a Bluetooth scale. Type the weights below.",
};

export const ScaleCard = ({
  onCapture,
}: {
  onCapture: (weights: CapturedWeights) => void;
}): ReactElement => {
  const { bluetooth, settings } = useDevice();
  const [scale, rememberScale] = usePreference<Peripheral | null>(
    "scale",
    null,
  );
  const [step, setStep] = useState<Step>("idle");
  const [attempt, setAttempt] = useState(0);

  const connect = async (): Promise<void> => {
    setStep("preparing");
    const state = await bluetooth.prepare();
    setAttempt(attempt + 1);
    setStep(state === "ready" && !scale ? "searching" : state);
  };

  const openSettings = (): void => {
    setStep("idle");
    void settings.open();
  };

  if (step === "ready" && scale) {
    return (
      <Card
        title={scale.name}
        aside={
          <ActionButton
            look="text"
            label="Change scale"
            onPress={() => setStep("searching")}
          />
        }
      >
        <ScaleDisplay
          key={`${scale.id} ${attempt}`}
          scale={scale}
          onCapture={onCapture}
          onRetry={connect}
        />
      </Card>
    );
  }

  return (
    <>
      <ActionButton
        look="outline"
        icon="bluetooth"
        label={scale ? `Connect ${scale.name}` : "Connect a scale"}
        busy={step === "preparing"}
        disabled={step === "denied" || step === "unsupported"}
        onPress={connect}
      />
      {OBSTACLES[step] && (
        <Notice
          tone="neutral"
          action={
            step === "denied"
              ? { label: "Settings", onPress: openSettings }
              : undefined
          }
        >
          {OBSTACLES[step]}
        </Notice>
      )}
      {step === "searching" && (
        <ScaleSearchSheet
          onClose={() => setStep("idle")}
          onChoose={(chosen) => {
            rememberScale(chosen);
            setStep("ready");
          }}
        />
      )}
    </>
  );
};

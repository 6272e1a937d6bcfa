import { type ReactElement, useEffect, useRef, useState } from "react";
import { Text } from "react-native";
import { ConfirmSheet } from "../components/ConfirmSheet";
import { FillBar } from "../components/FillBar";
import { Sheet } from "../components/Sheet";
import { shared } from "../constants/sharedStyles";
import { useDevice } from "../device/DeviceContext";
import { useKeepAwake } from "../device/useKeepAwake";
import { pause } from "../services/pacing";
import {
  type Export,
  type Previewable,
  type Step,
  writeExport,
} from "./exportFile";
import { ReportPreview } from "./ReportPreview";

type Maker<Made> = (step: Step) => Made | Promise<Made>;

interface Exporter {
  share: (make: Maker<Export>) => void;
  preview: (make: Maker<Previewable>) => void;
  /** The progress, the failure and the preview. Render it anywhere in the screen. */
  overlay: ReactElement;
}

/** A timer costs a whole frame on a phone, so quick steps run on without one. */
const DRAW_EVERY_MS = 50;

export const useExport = (): Exporter => {
  const device = useDevice();
  const running = useRef<AbortController>(null);
  const [progress, setProgress] = useState<{ label: string; share: number }>();
  const [failure, setFailure] = useState<{ why: string; retry: () => void }>();
  const [previewed, setPreviewed] = useState<Previewable>();

  useKeepAwake(progress !== undefined);
  useEffect(() => () => running.current?.abort(), []);

  const cancel = (): void => {
    running.current?.abort();
    setProgress(undefined);
  };

  const run = async <Made,>(
    make: Maker<Made>,
    deliver: (made: Made) => void | Promise<void>,
  ): Promise<void> => {
    running.current?.abort();
    const { signal } = (running.current = new AbortController());
    let drawnAt = -Infinity;
    const step: Step = async (label, share) => {
      if (!signal.aborted) setProgress({ label, share });
      if (performance.now() - drawnAt >= DRAW_EVERY_MS) {
        await pause(0);
        drawnAt = performance.now();
      }
      if (signal.aborted) throw new Error("Cancelled.");
    };
    try {
      await step("Getting ready", 0);
      const made = await make(step);
      if (signal.aborted) return;
      setProgress(undefined);
      await deliver(made);
    } catch (error) {
      if (signal.aborted) return;
      setProgress(undefined);
      setFailure({
        why: error instanceof Error ? error.message : String(error),
        retry: () => void run(make, deliver),
      });
    }
  };

  const share: Exporter["share"] = (make) =>
    void run(
      async (step) => writeExport(device, await make(step), step),
      (openSheet) => openSheet(),
    );

  const overlay = (
    <>
      {previewed && (
        <ReportPreview
          made={previewed}
          onShare={() => share(() => previewed)}
          onClose={() => setPreviewed(undefined)}
        />
      )}
      {progress && (
        <Sheet title="Preparing to share" closeLabel="Cancel" onClose={cancel}>
          <FillBar label="Progress" share={progress.share} />
          <Text style={shared.detail}>{progress.label}</Text>
        </Sheet>
      )}
      {failure && (
        <ConfirmSheet
          title="This couldn't be shared"
          message={`${failure.why}\n\nYour records are unchanged. Check that the phone has free space.`}
          confirmLabel="Try again"
          cancelLabel="Close"
          onConfirm={failure.retry}
          onClose={() => setFailure(undefined)}
        />
      )}
    </>
  );

  return { share, preview: (make) => void run(make, setPreviewed), overlay };
};

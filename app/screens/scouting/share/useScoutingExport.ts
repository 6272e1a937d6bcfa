import type { Observation } from "@fencerow/core/records/observation";
import type { PhotoSize } from "@fencerow/core/scouting/photoBudget";
import { summarise } from "@fencerow/core/scouting/summary";
import type { ReactElement } from "react";
import { useDevice } from "../../../device/DeviceContext";
import { useFormat } from "../../../hooks/useFormat";
import { useServices } from "../../../hooks/useServices";
import type { Previewable, Step } from "../../../reports/exportFile";
import {
  scoutingExport,
  type ShareForm,
} from "../../../reports/scouting/scoutingExport";
import { useExport } from "../../../reports/useExport";
import { phonePictures } from "./phonePictures";
import { useSummarySource } from "./useSummarySource";

interface Order {
  observations: readonly Observation[];
  form: ShareForm;
  photoSize?: PhotoSize;
}

interface ScoutingExporter {
  share: (order: Order) => void;
  preview: (order: Order) => void;
  overlay: ReactElement;
}

export const useScoutingExport = (): ScoutingExporter => {
  const { images } = useDevice();
  const services = useServices();
  const format = useFormat();
  const records = useSummarySource();
  const { share, preview, overlay } = useExport();

  const makerOf =
    ({ observations, form, photoSize = "standard" }: Order) =>
    (step: Step): Promise<Previewable> => {
      const summary = summarise(observations, records);
      if (!summary) throw new Error("Nothing to share.");
      const source = phonePictures(services, images);
      const madeAt = services.now();
      return scoutingExport(
        form,
        { summary, format, source, photoSize, madeAt },
        step,
      );
    };

  return {
    share: (order) => share(makerOf(order)),
    preview: (order) => preview(makerOf(order)),
    overlay,
  };
};

import type { ReactElement } from "react";
import { useFormat } from "../../hooks/useFormat";
import { useFarm } from "../../hooks/useMembership";
import { useServices } from "../../hooks/useServices";
import type { ScaledLayer } from "../../layers/fieldLayer";
import { LAYER_LABELS } from "../../layers/selection";
import { useFieldBackdrop } from "../../layers/useBackdrop";
import type { FieldSources } from "../../layers/useFieldSources";
import {
  fieldMapReport,
  type MapFocus,
} from "../../reports/fieldMap/fieldMapReport";
import { fileStem } from "../../reports/fileName";
import { useExport } from "../../reports/useExport";

export const useMapShare = (
  sources: FieldSources,
  shown: ScaledLayer[],
): { share: (focus?: MapFocus) => void; overlay: ReactElement } => {
  const { share, overlay } = useExport();
  const services = useServices();
  const farm = useFarm();
  const format = useFormat();
  const backdrop = useFieldBackdrop(sources.field).layer?.grid;

  return {
    overlay,
    share: (focus) =>
      share(() => {
        const madeAt = services.now();
        return {
          type: "pdf",
          stem: fileStem(
            "map",
            sources.field.name,
            ...new Set(shown.map(({ kind }) => LAYER_LABELS[kind])),
            shown.at(-1)!.image?.date ?? format.calendarDate(madeAt),
          ),
          content: fieldMapReport({
            ...focus,
            farmName: farm.name,
            sources,
            shown,
            backdrop,
            format,
            madeAt,
          }),
        };
      }),
  };
};

import type { Bounds } from "@fencerow/core/geometry/shapes";
import { backdropCreditSchema } from "@fencerow/core/imagery/backdrop";
import type { Scene } from "@fencerow/map/protocol";
import { useMemo, useState } from "react";
import type { MapViewProps } from "../../components/map/MapView";
import { useReply } from "../../hooks/useReply";
import { useServices } from "../../hooks/useServices";
import { useViewBackdrop } from "../../layers/useBackdrop";

interface Ground extends Pick<MapViewProps, "credit" | "onViewChange"> {
  view: Bounds | undefined;
  backdrop: ReturnType<typeof useViewBackdrop>;
  neighbours: Scene["outlines"];
}

/** What a new boundary is drawn over: the satellite picture of the view, and the farm's other fields. */
export const useGround = (fieldId?: string): Ground => {
  // As they were on opening, or an import would redraw the whole farm for each field that it saves.
  const { records } = useServices();
  const [fields] = useState(() => records("fields"));
  const [view, setView] = useState<Bounds>();
  const credit = useReply("/backdrop/credit", backdropCreditSchema).data
    ?.credit;
  return {
    view,
    credit,
    onViewChange: setView,
    backdrop: useViewBackdrop(credit ? view : null),
    neighbours: useMemo(
      () =>
        fields
          .filter(({ id }) => id !== fieldId)
          .map(({ id, name, boundary }) => ({
            id,
            boundary,
            label: name,
            muted: true,
          })),
      [fields, fieldId],
    ),
  };
};

import * as L from "leaflet";
import type { Show } from "./parts";

const MARGIN = 0.04;
const KEY_STEPS: Record<string, number> = { ArrowLeft: -0.1, ArrowRight: 0.1 };

/** The swipe divider. `share` is how far across the map it stands. */
export const addDivider = (
  map: L.Map,
  onMove: () => void,
): { share: () => number; show: Show<"comparing"> } => {
  const bar = L.DomUtil.create("div", "divider", map.getContainer());
  const grip = L.DomUtil.create("div", "grip", bar);
  bar.hidden = true;
  grip.tabIndex = 0;
  grip.setAttribute("role", "slider");
  grip.setAttribute("aria-label", "Divider between the two layers");
  L.DomEvent.disableClickPropagation(grip);

  let share = 0.5;
  const moveTo = (wanted: number): void => {
    share = Math.min(1 - MARGIN, Math.max(MARGIN, wanted));
    bar.style.left = `${share * 100}%`;
    grip.setAttribute("aria-valuenow", String(Math.round(share * 100)));
    onMove();
  };

  grip.addEventListener("pointerdown", ({ pointerId }) =>
    grip.setPointerCapture(pointerId),
  );
  grip.addEventListener("pointermove", ({ pointerId, clientX }) => {
    if (grip.hasPointerCapture(pointerId)) moveTo(clientX / map.getSize().x);
  });
  grip.addEventListener("keydown", ({ key }) =>
    moveTo(share + (KEY_STEPS[key] ?? 0)),
  );

  return {
    share: () => share,
    show: (comparing) => {
      bar.hidden = !comparing;
      if (comparing) moveTo(0.5);
    },
  };
};

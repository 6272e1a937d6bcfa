import { ALL_TOPICS, type Topic } from "@fencerow/core/api/live";
import type { Unsubscribe } from "../device/common";
import { linkChanged, samplesHeard } from "../store/liveSlice";
import type { FarmScope } from "./farmScope";
import { createLiveLink } from "./liveLink";
import { coalesce, pause } from "./pacing";
import type { SyncLoop } from "./syncLoop";

const CHECK_EVERY_MS = 10_000;
const BETWEEN_PULLS_MS = 1000;

/** Keeps the farm in step with the server for as long as the app has a screen. */
export const stayCurrent = (
  { device, dispatch, getState }: FarmScope,
  sync: SyncLoop,
  server: { apiUrl: string; token: string },
): Unsubscribe => {
  // A fleet at work changes its jobs several times a second.
  const announced = new Set<Topic>();
  const pullAnnounced = coalesce(async () => {
    const topics = [...announced];
    announced.clear();
    await sync.pull(topics);
    await pause(BETWEEN_PULLS_MS);
  });

  const link = createLiveLink({
    ...server,
    onEvent: (event) => {
      if (event.type === "subscribed") {
        dispatch(samplesHeard(event.samples));
        dispatch(linkChanged(true));
        void sync.syncNow();
      } else if (event.type === "sample") {
        dispatch(samplesHeard([event.sample]));
      } else if (event.type === "alert") {
        void sync.pull(["alerts", "fields"]);
      } else if (event.type === "changed") {
        for (const topic of event.kinds) announced.add(topic);
        void pullAnnounced();
      }
    },
    // Asking tells a lost server from ended access, and keeps the lists fresh where sockets are blocked.
    onLost: () => {
      dispatch(linkChanged(false));
      void sync.pull(ALL_TOPICS);
    },
  });

  const resume = (): void => {
    if (getState().connection.hasSignal) link.open();
    void sync.syncNow();
  };
  const hangUp = (): void => {
    link.close();
    dispatch(linkChanged(false));
  };

  // One unanswered download marks the phone offline, and nothing else may be asking.
  const check = setInterval(() => {
    const { connection, sync: progress } = getState();
    if (!connection.serverAnswers && !progress.error) void sync.pull(["farm"]);
  }, CHECK_EVERY_MS);

  const stops = [
    device.network.onChange((connected) => (connected ? resume() : hangUp())),
    device.foreground.onChange((active) => active && resume()),
  ];
  sync.setRetrying(true);
  resume();

  return () => {
    for (const stop of stops) stop();
    clearInterval(check);
    sync.setRetrying(false);
    hangUp();
  };
};

import { alertSchema } from "@fencerow/core/records/alert";
import type { Area } from "../area";
import type { BusEvent } from "../events/bus";
import { SAMPLES_CHANNEL } from "../events/events";
import type { Api } from "../http/api";
import { sampleOf } from "../telemetry/samples";
import { type Subscriber, subscriberOn } from "./subscriber";

const HEARTBEAT_MS = 25_000;

const serveLive = (api: Api): void => {
  const { db, bus } = api.context;
  const byFarm = new Map<string, Set<Subscriber>>();
  const on = (farmId: string) => [...(byFarm.get(farmId) ?? [])];
  const everyone = () => [...byFarm.keys()].flatMap(on);

  const pass = async (event: BusEvent) => {
    switch (event.type) {
      case "sample":
        for (const subscriber of on(event.farmId))
          subscriber.sendSample(sampleOf(event.machineId, event.input));
        return;
      case "changed":
        for (const subscriber of on(event.farmId))
          subscriber.sendChanged([event.kind]);
        return;
      case "alert": {
        if (!byFarm.has(event.farmId)) return;
        const alert = await db
          .selectFrom("alerts")
          .selectAll()
          .where("id", "=", event.alertId)
          .executeTakeFirst();
        if (!alert) return;
        for (const subscriber of on(event.farmId))
          subscriber.sendAlert(alertSchema.parse(alert));
        return;
      }
      case "accessEnded":
        for (const { member, sessionId, endAccess } of everyone()) {
          if (
            member.userId === event.userId &&
            (event.sessionId ?? sessionId) === sessionId
          )
            endAccess();
        }
        return;
      case "reconnected":
        for (const subscriber of everyone()) subscriber.catchUp();
    }
  };

  const unsubscribe = bus.subscribe(pass);
  const heartbeat = setInterval(
    () => everyone().forEach(({ beat }) => beat()),
    HEARTBEAT_MS,
  );
  api.addHook("onClose", async () => {
    clearInterval(heartbeat);
    unsubscribe();
  });

  api.get(
    "/live",
    {
      websocket: true,
      config: { permission: "farm.read" },
      schema: {
        summary: "A WebSocket of samples, alerts and news of changed lists",
      },
    },
    (socket, request) => {
      const { farmId } = request.member;
      const channel = SAMPLES_CHANNEL + farmId;
      const subscriber = subscriberOn(socket, request, bus.addChannel(channel));
      const farm = byFarm.get(farmId) ?? new Set();
      byFarm.set(farmId, farm.add(subscriber));
      socket.once("close", () => {
        farm.delete(subscriber);
        if (farm.size > 0) return;
        byFarm.delete(farmId);
        void bus.dropChannel(channel);
      });
    },
  );
};

export const liveArea: Area = { routes: serveLive };

import { alertSchema } from "@fencerow/core/records/alert";
import type { Area } from "../area";
import type { BusEvent } from "../events/bus";
import type { Api } from "../http/api";
import { type Subscriber, subscriberOn } from "./subscriber";

const HEARTBEAT_MS = 25_000;

const serveLive = (api: Api): void => {
  const { db, bus } = api.context;
  const byFarm = new Map<string, Set<Subscriber>>();
  const on = (farmId: string) => [...(byFarm.get(farmId) ?? [])];
  const everyone = () => [...byFarm.keys()].flatMap(on);

  const pass = async (event: BusEvent) => {
    switch (event.type) {
      case "samples":
        for (const { farmId, sample } of event.samples) {
          for (const subscriber of on(farmId)) subscriber.sendSample(sample);
        }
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
      const subscriber = subscriberOn(socket, request);
      const farm = byFarm.get(farmId) ?? new Set();
      byFarm.set(farmId, farm.add(subscriber));
      socket.once("close", () => {
        farm.delete(subscriber);
        if (farm.size === 0) byFarm.delete(farmId);
      });
    },
  );
};

export const liveArea: Area = { routes: serveLive };

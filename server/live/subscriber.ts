import { can, PERMISSION_TO_LIST } from "@fencerow/core/access/roles";
import {
  ACCESS_ENDED_CODE,
  ALL_TOPICS,
  type LiveEvent,
  subscriptionSchema,
  type Topic,
} from "@fencerow/core/api/live";
import type { HealthAlert } from "@fencerow/core/records/alert";
import type { Member } from "@fencerow/core/records/member";
import type { Sample } from "@fencerow/core/records/sample";
import type { WebSocket } from "@fastify/websocket";
import type { FastifyRequest } from "fastify";
import { findSession } from "../accounts/sessions";
import { bearerToken } from "../http/access";
import { forbidden, invalid, notFound, Refused } from "../http/refusals";
import { machineSight, type MachineSight } from "../machines/sight";
import { newestSamples } from "../telemetry/samples";

/** A phone this far behind is cut off. It reconnects and catches up. */
const MAX_UNSENT_BYTES = 512 * 1024;
const MAX_WAITING_STEPS = 2000;
const SERVER_ERROR_CODE = 1011;

export interface Subscriber {
  member: Member;
  sessionId: string;
  sendSample(sample: Sample): void;
  sendAlert(alert: HealthAlert): void;
  sendChanged(kinds: readonly Topic[]): void;
  /** Makes up for events that this process may have missed. */
  catchUp(): void;
  endAccess(): void;
  beat(): void;
}

const parseSubscription = (text: string) => {
  try {
    return subscriptionSchema.parse(JSON.parse(text));
  } catch {
    throw invalid([
      {
        field: "",
        message: 'Send {"type":"subscribe"}, with a machineId for one machine.',
      },
    ]);
  }
};

/** No subscription is confirmed before `samplesFlow` resolves, so that none is missed after it. */
export const subscriberOn = (
  socket: WebSocket,
  request: FastifyRequest,
  samplesFlow: Promise<void>,
): Subscriber => {
  const { member, session } = request;
  const { context } = request.server;
  const reader = { db: context.db, member };
  /** Holds the farm's id for the whole farm, and machines' ids. */
  const followed = new Set<string>();
  let sight: MachineSight;
  let answered = true;

  const send = (event: LiveEvent) => {
    if (socket.bufferedAmount > MAX_UNSENT_BYTES) socket.terminate();
    else socket.send(JSON.stringify(event));
  };

  // Steps take turns, so nothing goes out between a change of access and its check.
  let turn = samplesFlow;
  let waiting = 0;
  const inTurn = (step: () => void | Promise<void>) => {
    if (++waiting > MAX_WAITING_STEPS) return socket.terminate();
    turn = turn.then(async () => {
      try {
        if (socket.readyState === socket.OPEN) await step();
      } catch (error) {
        if (error instanceof Refused)
          return send({ type: "refused", ...error.refusal });
        context.log.warn({ err: error }, "A live link was closed");
        socket.close(SERVER_ERROR_CODE);
      } finally {
        waiting--;
      }
    });
  };

  const endAccess = () => socket.close(ACCESS_ENDED_CODE);
  const checkAccess = async () => {
    const now = (await findSession(context, bearerToken(request)!))?.member;
    if (now?.id !== member.id || now.role !== member.role) endAccess();
    sight = await machineSight(reader);
  };

  const visibleMachines = async () => {
    const rows = await reader.db
      .selectFrom("machines")
      .select("id")
      .where("farmId", "=", member.farmId)
      .where("deletedAt", "is", null)
      .execute();
    return rows.map(({ id }) => id).filter(sight.sees);
  };
  const wants = (machineId: string) =>
    followed.has(member.farmId) || followed.has(machineId);
  const confirm = async (machineIds: string[]) => {
    const newest = await newestSamples(reader.db, machineIds.filter(wants));
    send({
      type: "subscribed",
      samples: [...newest.values()].map(({ sample }) => sight.mask(sample)),
    });
  };

  const subscribe = async (text: string) => {
    const { machineId } = parseSubscription(text);
    if (machineId && !can(member.role, "machines.read")) throw forbidden();
    const machineIds = await visibleMachines();
    if (machineId && !machineIds.includes(machineId)) throw notFound("machine");
    followed.add(machineId ?? member.farmId);
    await confirm(machineIds);
  };

  const sendChanged: Subscriber["sendChanged"] = (changed) =>
    inTurn(async () => {
      if (changed.includes("machines")) sight = await machineSight(reader);
      const kinds = changed.filter(
        (kind) => kind === "farm" || can(member.role, PERMISSION_TO_LIST[kind]),
      );
      if (followed.has(member.farmId) && kinds.length > 0)
        send({ type: "changed", kinds });
    });

  // Access may have ended between the handshake's check and now.
  inTurn(checkAccess);
  socket.on("message", (data) => inTurn(() => subscribe(String(data))));
  socket.on("pong", () => (answered = true));

  return {
    member,
    sessionId: session.id,
    endAccess,
    sendChanged,
    sendSample: (sample) => {
      inTurn(() => {
        if (wants(sample.machineId) && sight.sees(sample.machineId)) {
          send({ type: "sample", sample: sight.mask(sample) });
        }
      });
    },
    sendAlert: (alert) =>
      inTurn(() => {
        if (followed.has(member.farmId) && can(member.role, "alerts.notify"))
          send({ type: "alert", alert });
      }),
    catchUp: () => {
      inTurn(checkAccess);
      if (followed.size > 0)
        inTurn(async () => confirm(await visibleMachines()));
      sendChanged(ALL_TOPICS);
    },
    beat: () => {
      if (!answered) return socket.terminate();
      answered = false;
      socket.ping();
      send({ type: "heartbeat" });
    },
  };
};

import { can, type Permission } from "@fencerow/core/access/roles";
import { LIVE_PROTOCOL } from "@fencerow/core/api/live";
import type { Member } from "@fencerow/core/records/member";
import type { FastifyRequest } from "fastify";
import { RateLimiterMemory } from "rate-limiter-flexible";
import { findSession, type Session } from "../accounts/sessions";
import type { Api } from "./api";
import { forbidden, Refused } from "./refusals";
import { throttle } from "./throttle";

/** A "device" route checks the device's key in an `onRequest` hook of its own. */
type RoutePermission = Permission | "public" | "signedIn" | "device";

declare module "fastify" {
  interface FastifyContextConfig {
    permission?: RoutePermission;
  }
  interface FastifyRequest {
    /** Set unless the route is "public" or "device". */
    session: Session;
    /** Set when the route's permission is one of the role table's. */
    member: Member;
  }
}

export const bearerToken = ({ headers }: FastifyRequest): string | null => {
  const [protocol, offered] =
    headers["sec-websocket-protocol"]?.split(",") ?? [];
  return (
    /^Bearer (\S+)$/i.exec(headers.authorization ?? "")?.[1] ??
    (protocol === LIVE_PROTOCOL && offered ? offered.trim() : null)
  );
};

/** Checks each route's `config.permission` before its body is read. */
export const guardRoutes = (api: Api, requestsPerMinute: number): void => {
  const requests = new RateLimiterMemory({
    points: requestsPerMinute,
    duration: 60,
  });
  api.decorateRequest("session");
  api.decorateRequest("member");

  api.addHook("onRoute", ({ method, url, config, onRequest }) => {
    if (!config?.permission) {
      throw new Error(`${method} ${url} declares no permission.`);
    }
    if (config.permission === "device" && !onRequest) {
      throw new Error(`${method} ${url} checks no device key.`);
    }
  });

  const admit = async (
    request: FastifyRequest,
    permission: Permission | "signedIn",
  ) => {
    const token = bearerToken(request);
    const session = token && (await findSession(api.context, token));
    if (!session) {
      throw new Refused(401, { code: "signed_out", message: "Sign in again." });
    }
    await throttle(requests, session.user.id);
    request.session = session;
    if (permission === "signedIn") return;

    if (!session.member) {
      throw new Refused(403, {
        code: "no_farm",
        message: "You are not a member of a farm.",
      });
    }
    if (!can(session.member.role, permission)) throw forbidden();
    request.member = session.member;
  };

  api.addHook("onRequest", (request, _reply, done) => {
    // Only the "not found" answer has none.
    const { permission = "public" } = request.routeOptions.config;
    if (permission === "public" || permission === "device") done();
    else admit(request, permission).then(() => done(), done);
  });
};

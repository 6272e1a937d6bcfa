import type { FastifyError } from "fastify";
import type { Api } from "./api";
import { invalid, notFound, Refused, tooLarge } from "./refusals";

const asRefused = (error: FastifyError): Refused | null => {
  if (error instanceof Refused) return error;
  if (error.validation) {
    if (error.validationContext === "params") return notFound("address");
    return invalid(
      error.validation.map(({ instancePath, message = "" }) => ({
        field: instancePath.split("/")[1] ?? "",
        message,
      })),
    );
  }
  const status = error.statusCode ?? 500;
  if (status === 413) {
    return tooLarge("That is too large to send.");
  }
  return status >= 400 && status < 500
    ? new Refused(status, { code: "bad_request", message: error.message })
    : null;
};

/** Every failure is answered as `{ code, message }`. */
export const answerErrors = (api: Api): void => {
  api.setNotFoundHandler(() => {
    throw notFound("address");
  });
  api.setErrorHandler<FastifyError>((error, request, reply) => {
    const refused = asRefused(error);
    reply.type("application/json").header("cache-control", "no-store");
    // The route's pattern, since a client may have put a secret in the address.
    const call = {
      method: request.method,
      route: request.routeOptions.url,
      ip: request.ip,
    };
    if (refused) {
      request.log.info(
        { ...call, code: refused.refusal.code },
        "Request refused",
      );
      return reply
        .code(refused.status)
        .headers(refused.headers)
        .send(refused.refusal);
    }
    request.log.error({ ...call, err: error }, "Request failed");
    return reply.code(500).send({
      code: "server_error",
      message: "The server had a problem. Try again in a moment.",
    });
  });
};

import { refusalSchema, type Refusal } from "@fencerow/core/api/envelopes";

/** `unreachable` and `busy` are tried again, `signed_out` opens Sign in, and `refused` is final. */
export type FailureKind = "unreachable" | "busy" | "signed_out" | "refused";

export class RequestError extends Error {
  constructor(
    readonly kind: FailureKind,
    readonly refusal: Refusal,
    readonly status: number | null = null,
  ) {
    super(refusal.message);
    this.name = "RequestError";
  }
}

const OFFLINE: Refusal = {
  code: "offline",
  message: "Can't reach the server. Check your signal and try again.",
};
const BUSY: Refusal = {
  code: "busy",
  message: "The server couldn't answer just now. Try again in a moment.",
};
const TOO_LARGE: Refusal = {
  code: "too_large",
  message: "This is larger than the server accepts.",
};
const REFUSED: Refusal = {
  code: "refused",
  message: "The server didn't accept this.",
};
const UNEXPECTED: Refusal = {
  code: "unexpected",
  message:
    "Something went wrong on this phone. Check that it has free space and try again.",
};

export interface Answer {
  status: number;
  /** False for a reply from a proxy or a captive portal. */
  ours: boolean;
  body: unknown;
}

/** The one place that decides what a failed request means. `answer` is null when none came. */
export const sortFailure = (answer: Answer | null): RequestError => {
  if (answer === null) return new RequestError("unreachable", OFFLINE);
  const { status, ours, body } = answer;
  if (!ours) {
    return status === 413
      ? new RequestError("refused", TOO_LARGE, status)
      : new RequestError("unreachable", OFFLINE);
  }

  const said = refusalSchema.safeParse(body).data;
  if (status < 400 || status >= 500 || status === 408 || status === 429) {
    return new RequestError("busy", said ?? BUSY, status);
  }
  const kind = status === 401 ? "signed_out" : "refused";
  return new RequestError(kind, said ?? REFUSED, status);
};

export const isFailure = (
  error: unknown,
  kind: FailureKind,
): error is RequestError =>
  error instanceof RequestError && error.kind === kind;

/** Words any error for the user. */
export const refusalOf = (error: unknown): Refusal =>
  error instanceof RequestError ? error.refusal : UNEXPECTED;

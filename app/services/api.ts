import { SERVER_TIME_HEADER } from "@fencerow/core/api/envelopes";
import axios, { type AxiosRequestConfig, type AxiosResponse } from "axios";
import type { z } from "zod";
import type { ServerClock } from "./clock";
import { sortFailure } from "./failures";

const REPLY_TIMEOUT_MS = 30_000;
const TRANSFER_TIMEOUT_MS = 180_000;

export interface ApiRequest {
  method: "GET" | "POST" | "PATCH" | "DELETE";
  path: string;
  body?: unknown;
  idempotencyKey?: string;
}

/** Calls throw a `RequestError` when the request fails. */
export interface Api {
  url: string;
  call<Reply = unknown>(
    request: ApiRequest,
    schema?: z.ZodType<Reply>,
  ): Promise<Reply>;
  bytes(path: string): Promise<Uint8Array>;
}

/** A token is fixed to its `Api`, so one person's work can never go out under the next one's name. */
export interface Caller {
  token: string;
  signal?: AbortSignal;
  onSignedOut?: () => void;
}

interface ServerLink {
  apiUrl: string;
  clock: ServerClock;
  hasSignal: () => boolean;
  onReach: (reached: boolean) => void;
}

const bodyOf = ({ data, config, headers }: AxiosResponse): unknown =>
  config.responseType === "arraybuffer" &&
  String(headers["content-type"]).startsWith("application/json")
    ? JSON.parse(new TextDecoder().decode(data))
    : data;

export const connectApi = ({
  apiUrl,
  clock,
  hasSignal,
  onReach,
}: ServerLink): ((caller?: Caller) => Api) => {
  const http = axios.create({
    baseURL: apiUrl,
    allowAbsoluteUrls: false,
    timeout: REPLY_TIMEOUT_MS,
    validateStatus: null,
  });

  return (caller) => {
    const exchange = async (config: AxiosRequestConfig): Promise<unknown> => {
      if (!hasSignal()) throw sortFailure(null);
      const readClock = clock.startReading();
      const response = await http
        .request({
          ...config,
          signal: caller?.signal,
          headers: {
            ...config.headers,
            Authorization: caller && `Bearer ${caller.token}`,
          },
        })
        .catch(() => null);
      if (caller?.signal?.aborted) throw sortFailure(null);

      const serverTime: unknown = response?.headers[SERVER_TIME_HEADER];
      const ours = typeof serverTime === "string";
      onReach(ours);
      // Grids and photos may come from an HTTP cache, with the time of their first sending.
      if (ours && config.responseType !== "arraybuffer") readClock(serverTime);
      if (response && ours && response.status < 300) return response.data;

      const failure = sortFailure(
        response && {
          status: response.status,
          ours,
          body: ours ? bodyOf(response) : null,
        },
      );
      if (failure.kind === "signed_out") caller?.onSignedOut?.();
      throw failure;
    };

    return {
      url: apiUrl,

      call: async <Reply>(
        { method, path, body, idempotencyKey }: ApiRequest,
        schema?: z.ZodType<Reply>,
      ) => {
        const isUpload = body instanceof FormData;
        const reply = await exchange({
          method,
          url: path,
          data: body,
          timeout: isUpload ? TRANSFER_TIMEOUT_MS : undefined,
          headers: {
            "Idempotency-Key": idempotencyKey,
            // Left alone, axios calls an empty POST, and on Android an upload too, a URL-encoded form.
            "Content-Type": isUpload
              ? "multipart/form-data"
              : body !== undefined && "application/json",
          },
        });
        return schema ? schema.parse(reply) : (reply as Reply);
      },

      bytes: async (path) =>
        new Uint8Array(
          (await exchange({
            url: path,
            responseType: "arraybuffer",
            timeout: TRANSFER_TIMEOUT_MS,
          })) as ArrayBuffer,
        ),
    };
  };
};

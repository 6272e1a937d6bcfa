import { SERVER_TIME_HEADER } from "@fencerow/core/api/envelopes";
import type { RecordKind } from "@fencerow/core/records/kinds";
import axios, { type InternalAxiosRequestConfig } from "axios";
import { v4 as newId } from "uuid";
import { RECORDS, REPLIES } from "./testFarm";

/** Answers the app as the server of a farm with one field would. The browser tests use the real server. */
export const scriptServer = () => {
  const token = newId();
  const requests: InternalAxiosRequestConfig[] = [];

  const answer = ({
    url = "",
    method,
    headers,
  }: InternalAxiosRequestConfig): [number, object] => {
    const path = url.replace(/\?.*/, "");
    if (path === "/auth/code") return [200, {}];
    if (path === "/auth/sign-in") return [200, { token }];
    if (headers.Authorization !== `Bearer ${token}`)
      return [401, { code: "signed_out", message: "Sign in." }];
    if (REPLIES[path]) return [200, REPLIES[path]];
    const items = method === "get" && RECORDS[path.slice(1) as RecordKind];
    if (items) return [200, { items, removed: [], cursor: "1", more: false }];
    return [503, { code: "not_set_up", message: "Not set up." }];
  };

  axios.defaults.adapter = async (config) => {
    requests.push(config);
    const [status, data] = answer(config);
    return {
      status,
      statusText: "",
      data,
      config,
      headers: { [SERVER_TIME_HEADER]: new Date().toISOString() },
    };
  };
  Object.assign(globalThis, {
    WebSocket: class {
      close() {}
    },
  });

  return { token, requests };
};

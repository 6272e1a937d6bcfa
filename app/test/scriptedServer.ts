import { SERVER_TIME_HEADER } from "@fencerow/core/api/envelopes";
import { squareField } from "@fencerow/core/test/shapes";
import axios, { type InternalAxiosRequestConfig } from "axios";
import { v4 as newId } from "uuid";

const editedAt = "2026-04-01T00:00:00.000Z";
const [farmId, userId, fieldId, seasonId] = [
  newId(),
  newId(),
  newId(),
  newId(),
];
const planted = { farmId, crop: "Corn", boundary: squareField, areaHa: 79.7 };

const PROFILE = {
  user: { id: userId, email: "someone@example.test" },
  member: {
    id: newId(),
    farmId,
    userId,
    role: "manager",
    displayName: "Farm manager",
    deletedAt: null,
  },
  farm: {
    id: farmId,
    name: "Test farm",
    units: "metric",
    timeZone: "America/Winnipeg",
    standardMoisture: {},
    joinCode: null,
    createdAt: editedAt,
    editedAt,
  },
};

const LISTS: Record<string, object[]> = {
  "/fields": [
    {
      ...planted,
      id: fieldId,
      seasonId,
      name: "Mill Pond",
      seasonYear: 2026,
      healthStatus: "ok",
      lastClearDate: null,
      imageryVersion: null,
      editedAt,
      deletedAt: null,
    },
  ],
  "/seasons": [
    { ...planted, id: seasonId, fieldId, year: 2026, cropNumber: 1 },
  ],
};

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
    if (path === "/me") return [200, PROFILE];
    if (method === "get" && /^\/\w+$/.test(path))
      return [
        200,
        { items: LISTS[path] ?? [], removed: [], cursor: "1", more: false },
      ];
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

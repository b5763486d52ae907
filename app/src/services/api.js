/** REST calls. Each resolves to the answer's body, or fails with an ApiError fit to show. */
import axios from "axios";
import mitt from "mitt";
import { REQUEST_TIMEOUT } from "#protocol/limits";
import { strings } from "@/locales";
import { sessionStore } from "@/store/session";
import { authHeaders } from "./accounts/credentials";

export class ApiError extends Error {
  /** `status` is missing when the server never answered. */
  constructor({ code, message }, status) {
    super(message);
    Object.assign(this, { code, status });
  }
}

/** Emits "refused" when the server no longer accepts this sign-in, and "unanswered" when a read fails on the way. */
export const apiEvents = mitt();

export const api = axios.create({ timeout: REQUEST_TIMEOUT });

function toApiError({ response, code }) {
  if (response?.data?.error)
    return new ApiError(response.data.error, response.status);
  const timedOut = [
    axios.AxiosError.ECONNABORTED,
    axios.AxiosError.ETIMEDOUT,
  ].includes(code);
  return new ApiError(
    timedOut
      ? { code: "timed_out", message: strings.common.timedOut }
      : { code: "unreachable", message: strings.common.unreachable },
  );
}

api.interceptors.request.use((request) => {
  request.baseURL = sessionStore.getState().serverUrl;
  request.headers.set(authHeaders());
  // axios would label a missing body as a form.
  if (request.method === "post") request.data ??= {};
  return request;
});

api.interceptors.response.use(
  (response) => response.data,
  (error) => {
    if (axios.isCancel(error)) throw error;
    const { config, response } = error;
    if (response?.status === 401) apiEvents.emit("refused");
    if (config?.method === "get" && !(response?.status < 500))
      apiEvents.emit("unanswered");
    throw toApiError(error);
  },
);

import { fillPath, type Route, type RouteInput, type RouteReply } from '@eight-bells/contract/core/route';
import { errorReply } from '@eight-bells/contract/core/wire';
import { AxiosError, type AxiosRequestConfig, type AxiosResponse, create, isCancel } from 'axios';
import { CallFailure } from './callFailure';
import type { KeptFiles } from './device';
import { noteServerDate } from './serverClock';

const CALL_TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 180_000;

export interface ApiSettings {
  baseUrl: string;
  keptFiles: Pick<KeptFiles, 'appendTo'>;
  getToken: () => string | null;
  /** The server no longer takes the current token. */
  onSignedOut: () => void;
  /** Asked when no answer came, to tell a missing network from a missing server. */
  hasNetwork: () => Promise<boolean>;
  /** Sees every call but uploads, which show their own progress. */
  watch?: (call: Promise<unknown>) => void;
}

interface CallOptions {
  signal?: AbortSignal;
  idempotencyKey?: string;
}

export interface UploadOptions {
  signal?: AbortSignal;
  /** From 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export interface CallParts {
  params?: object;
  query?: object;
  body?: unknown;
}

export type Api = ReturnType<typeof createApi>;

function readReply({ status, data, headers }: AxiosResponse<unknown>): unknown {
  // A reply that may have come from a cache carries the date on which it was first sent.
  if (!/max-age=[1-9]/.test(String(headers['cache-control']))) noteServerDate(headers.date);

  // A 202 carries an error: the outcome is not known yet.
  const isAccepted = status < 300 && status !== 202;
  if (isAccepted) return status === 204 ? undefined : data;

  const refusal = errorReply.safeParse(data).data?.error;
  // Without our error body, it was a proxy that answered.
  throw refusal ? new CallFailure('refused', { ...refusal, status }) : new CallFailure('unreachable');
}

export function createApi({ baseUrl, keptFiles, getToken, onSignedOut, hasNetwork, watch }: ApiSettings) {
  const http = create({
    baseURL: baseUrl,
    timeout: CALL_TIMEOUT_MS,
    validateStatus: null,
    // A marina's Wi-Fi sign-in page must not pass for a reply.
    transitional: { clarifyTimeoutError: true, silentJSONParsing: false },
  });

  function authHeaders(): Record<string, string> {
    const token = getToken();
    return token ? { Authorization: `Bearer ${token}` } : {};
  }

  async function sendRequest(route: Route, { params, query, body }: CallParts, config: AxiosRequestConfig) {
    const token = getToken();
    const deadlineMs = Date.now() + (config.timeout ?? CALL_TIMEOUT_MS);
    try {
      const response = await http.request<unknown>({
        method: route.method,
        url: fillPath(route, params),
        params: query,
        data: body,
        responseType: 'json',
        ...config,
        headers: { ...authHeaders(), ...config.headers },
      });
      return readReply(response);
    } catch (error) {
      if (error instanceof AxiosError && !isCancel(error as unknown)) {
        // React Native on Android reports an expired `timeout` as a plain network error.
        if (error.code === AxiosError.ETIMEDOUT || Date.now() >= deadlineMs)
          throw new CallFailure('timedOut');
        throw new CallFailure((await hasNetwork()) ? 'unreachable' : 'offline');
      }
      // A late refusal of an earlier token must not end a newer sign-in.
      const isTokenRefused = error instanceof CallFailure && error.code === 'signed_out';
      if (isTokenRefused && token && token === getToken()) onSignedOut();
      throw error;
    }
  }

  return {
    /** Rejects with a `CallFailure`. */
    call: <R extends Route>(route: R, input: RouteInput<R>, { signal, idempotencyKey }: CallOptions = {}) => {
      const parts: CallParts = input as object;
      const reply = sendRequest(route, parts, {
        signal,
        headers: {
          'Idempotency-Key': idempotencyKey,
          // Left to itself, axios labels an empty POST as a form.
          'Content-Type': parts.body !== undefined && 'application/json',
        },
      });
      watch?.(reply);
      return reply as Promise<RouteReply<R>>;
    },

    upload: async <R extends Route & { upload: true }>(
      route: R,
      input: RouteInput<R>,
      keptName: string,
      { signal, onProgress }: UploadOptions = {},
    ) => {
      const form = new FormData();
      await keptFiles.appendTo(form, 'photo', keptName);
      const reply = await sendRequest(route, input as object, {
        data: form,
        // The platform adds the boundary.
        headers: { 'Content-Type': 'multipart/form-data' },
        timeout: UPLOAD_TIMEOUT_MS,
        signal,
        onUploadProgress: ({ progress = 0 }) => onProgress?.(Math.min(progress, 1)),
      });
      return reply as RouteReply<R>;
    },

    /** With `authHeaders`, for what the system fetches by itself: images and downloads. */
    urlOf: (path: string, query?: object): string =>
      http.getUri({ url: path, params: query, allowAbsoluteUrls: false }),
    authHeaders,
  };
}

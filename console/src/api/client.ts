import { fillPath, type Route, type RouteInput, type RouteReply } from '@eight-bells/contract/core/route';
import { errorReply } from '@eight-bells/contract/core/wire';
import { isErrorCode } from '@eight-bells/contract/errors';
import { formatProblem } from './messages';
import { getToken } from './session';

const REQUEST_TIMEOUT_MS = 90_000;
const NO_RESPONSE_MESSAGE = 'The server did not answer. Check your connection, then try again.';

export class ApiError extends Error {
  constructor(
    message: string,
    readonly status = 0,
  ) {
    super(message);
  }
}

interface RequestOptions {
  idempotencyKey?: string;
  photo?: File;
}

interface RequestParts {
  params?: object;
  query?: object;
  body?: unknown;
}

function buildUrl(route: Route, { params, query = {} }: RequestParts): URL {
  const url = new URL(fillPath(route, params), location.origin);
  for (const [name, value] of Object.entries(query)) {
    if (value !== undefined && value !== null) url.searchParams.set(name, String(value));
  }
  return url;
}

function buildPhotoForm(photo: File): FormData {
  const form = new FormData();
  form.append('photo', photo);
  return form;
}

async function parseError(response: Response): Promise<ApiError> {
  // A proxy's error page is not JSON.
  const error = errorReply.safeParse(await response.json().catch(() => null)).data?.error;
  if (!error || !isErrorCode(error.code)) return new ApiError(NO_RESPONSE_MESSAGE, response.status);
  return new ApiError(formatProblem({ code: error.code, limit: error.limit }), response.status);
}

export async function sendRequest(
  route: Route,
  parts: RequestParts,
  options: RequestOptions = {},
): Promise<Response> {
  const headers = new Headers();
  const token = getToken();
  if (token && route.access === 'operator') headers.set('authorization', `Bearer ${token}`);
  if (options.idempotencyKey && route.idempotent) headers.set('idempotency-key', options.idempotencyKey);
  if (parts.body) headers.set('content-type', 'application/json');

  const response = await fetch(buildUrl(route, parts), {
    method: route.method,
    headers,
    body: options.photo ? buildPhotoForm(options.photo) : JSON.stringify(parts.body),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  }).catch(() => {
    throw new ApiError(NO_RESPONSE_MESSAGE);
  });
  if (!response.ok) throw await parseError(response);
  return response;
}

export async function callApi<R extends Route>(
  route: R,
  input: RouteInput<R>,
  options?: RequestOptions,
): Promise<RouteReply<R>> {
  const response = await sendRequest(route, input as RequestParts, options);
  return (route.response ? await response.json() : undefined) as RouteReply<R>;
}

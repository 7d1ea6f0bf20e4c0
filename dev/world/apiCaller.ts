import { fillPath, type Route, type RouteInput, type RouteReply } from '@eight-bells/contract/core/route';
import type { ErrorReply } from '@eight-bells/contract/core/wire';

/** Anything but success, a 202 included. Match it with `rejects.toMatchObject({ status, code })`. */
export class Refused extends Error {
  readonly code: string;
  readonly limit?: string;
  readonly fields?: Record<string, string>;

  constructor(
    readonly status: number,
    { error }: ErrorReply,
  ) {
    super(`${status} ${error.code}: ${error.message}`);
    ({ code: this.code, limit: this.limit, fields: this.fields } = error);
  }
}

interface Extras {
  headers?: Record<string, string>;
  photo?: Buffer;
}

export interface Sent extends Extras {
  params?: object;
  query?: Record<string, string | number | boolean | undefined>;
  body?: unknown;
}

/** Null calls as a visitor. */
type Bearer = { token: string } | null;

function formOf(photo: Buffer) {
  const form = new FormData();
  form.append('photo', new Blob([new Uint8Array(photo)], { type: 'image/jpeg' }), 'photo.jpg');
  return form;
}

export function apiCaller(serverUrl: string) {
  const send = (who: Bearer, route: Route, { params, query = {}, body, photo, headers }: Sent = {}) => {
    const url = new URL(serverUrl + fillPath(route, params));
    for (const [name, value] of Object.entries(query)) {
      if (value !== undefined) url.searchParams.set(name, String(value));
    }
    return fetch(url, {
      method: route.method,
      redirect: 'manual',
      headers: {
        ...(who && { authorization: `Bearer ${who.token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: photo ? formOf(photo) : JSON.stringify(body),
    });
  };

  async function call<R extends Route>(
    who: Bearer,
    route: R,
    input?: RouteInput<R> & Extras,
  ): Promise<RouteReply<R>> {
    const response = await send(who, route, input as Sent);
    const reply: unknown = response.status === 204 ? undefined : await response.json();
    if (!response.ok || response.status === 202) throw new Refused(response.status, reply as ErrorReply);
    return reply as RouteReply<R>;
  }

  return { send, call };
}

export type ApiCaller = ReturnType<typeof apiCaller>;

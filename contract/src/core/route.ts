import type { z } from 'zod';

/**
 * Who may call a route.
 * - `public`: anyone; a token, if sent, must be good.
 * - `user`: anyone signed in, acting on their own account.
 * - `captain`: the same, for someone with a captain's profile.
 * - `party`: only the people whom the named record belongs to. Others get a 404.
 * - `operator`: a console token.
 */
export type Access = 'public' | 'user' | 'captain' | 'party' | 'operator';

export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  access: Access;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Left out where the reply is empty (204) or is not JSON. */
  response?: z.ZodType;
  /** The media type of a reply that is not JSON. */
  produces?: string;
  /** The body is one file, sent as multipart form data. */
  upload?: true;
  /** Honors an `Idempotency-Key` header. */
  idempotent?: true;
}

type RoutePart = 'params' | 'query' | 'body';

/** What a caller sends. */
export type RouteInput<R extends Route> = { [Part in RoutePart & keyof R]: z.input<R[Part]> };

/** What a handler receives, once checked and cleaned. */
export type RouteParsed<R extends Route> = { [Part in RoutePart & keyof R]: z.output<R[Part]> };

export type RouteReply<R extends Route> = R extends { response: z.ZodType }
  ? z.output<R['response']>
  : R extends { produces: `text/${string}` }
    ? string
    : void;

export const defineRoutes = <const Table extends Record<string, Route>>(table: Table): Table => table;

export function fillPath(route: Route, params: object = {}): string {
  const values = new Map<string, unknown>(Object.entries(params));
  return route.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(String(values.get(name))));
}

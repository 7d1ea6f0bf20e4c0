import type { EventName, EventPayload, EventReply } from '@eight-bells/contract/core/live';
import type { Route, RouteParsed, RouteReply } from '@eight-bells/contract/core/route';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { Context, Viewer } from './context';
import type { Job, Sweep } from './jobs';

interface Callers {
  public: { viewer: Viewer | null };
  user: { viewer: Viewer };
  captain: { viewer: Viewer };
  party: { viewer: Viewer };
  operator: { operatorId: string };
}

export type Caller = Callers[keyof Callers];

export type Call<R extends Route> = RouteParsed<R> &
  Callers[R['access']] & { request: FastifyRequest; reply: FastifyReply };

type Answer<R extends Route> = R extends { produces: string } ? string | Buffer : RouteReply<R>;

export interface RouteHandler {
  route: Route;
  answer: (ctx: Context, call: never) => unknown;
}

export const serve = <R extends Route>(
  route: R,
  answer: (ctx: Context, call: Call<R>) => Answer<R> | Promise<Answer<R>>,
): RouteHandler => ({ route, answer });

export interface EventHandler {
  name: EventName;
  answer: (ctx: Context, viewer: Viewer, payload: never) => Promise<unknown>;
}

export const listen = <Name extends EventName>(
  name: Name,
  answer: (ctx: Context, viewer: Viewer, payload: EventPayload<Name>) => Promise<EventReply<Name>>,
): EventHandler => ({ name, answer });

/** All that one part of the product adds to the server. */
export interface Area {
  routes: RouteHandler[];
  events?: EventHandler[];
  jobs?: Job<never>[];
  sweeps?: Sweep[];
  /** Runs at each start-up, after the migrations and before the server listens. Must be idempotent. */
  initialize?: (ctx: Context) => Promise<void>;
  /** For what the route table cannot describe, such as a folder of static files. */
  mount?: (http: FastifyInstance) => PromiseLike<unknown>;
}

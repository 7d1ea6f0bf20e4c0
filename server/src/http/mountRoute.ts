import type { Route } from '@eight-bells/contract/core/route';
import { errorReply } from '@eight-bells/contract/core/wire';
import type { FastifyInstance, FastifySchema } from 'fastify';
import { z } from 'zod';
import type { Caller, RouteHandler } from '../core/area';
import type { Context } from '../core/context';
import { IDEMPOTENCY_HEADER } from '../core/once';
import { admit, bearerToken } from './admit';

export const CALLER = 'caller';

const idempotencyHeaders = z.looseObject({ [IDEMPOTENCY_HEADER]: z.string().min(1).max(200).optional() });

function schemaOf({ params, query, body, response, idempotent }: Route): FastifySchema {
  return {
    ...(params && { params }),
    ...(query && { querystring: query }),
    // A call whose fields are all optional may come with no body.
    ...(body && { body: z.preprocess((sent) => sent ?? {}, body) }),
    ...(idempotent && { headers: idempotencyHeaders }),
    response: { ...(response && { 200: response }), default: errorReply },
  };
}

export function mountRoute(http: FastifyInstance, ctx: Context, { route, answer }: RouteHandler): void {
  http.route({
    method: route.method,
    url: route.path,
    schema: schemaOf(route),
    // Before the body is read, so that a stranger's upload costs nothing.
    onRequest: async (request) => {
      request.setDecorator(CALLER, await admit(ctx, route.access, bearerToken(request)));
    },
    handler: async (request, reply) => {
      const { params, query, body } = request;
      reply.header('cache-control', 'no-store');
      if (!route.response && !route.produces) reply.code(204);
      const call = { params, query, body, request, reply, ...request.getDecorator<Caller>(CALLER) };
      const result: unknown = await answer(ctx, call as never);
      if (route.produces) reply.type(route.produces);
      return result;
    },
  });
}

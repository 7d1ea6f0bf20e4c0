import { user } from '@eight-bells/contract/accounts/user';
import { booking } from '@eight-bells/contract/bookings/booking';
import { conversation } from '@eight-bells/contract/conversations/conversation';
import { message } from '@eight-bells/contract/conversations/message';
import type { Access, Route } from '@eight-bells/contract/core/route';
import { errorReply } from '@eight-bells/contract/core/wire';
import { offer } from '@eight-bells/contract/planning/offer';
import { tripRequest } from '@eight-bells/contract/planning/request';
import { ROUTE_TABLE } from '@eight-bells/contract/routes';
import { order } from '@eight-bells/contract/store/order';
import { product } from '@eight-bells/contract/store/product';
import swagger from '@fastify/swagger';
import { fastify, type FastifySchema } from 'fastify';
import {
  createJsonSchemaTransform,
  createJsonSchemaTransformObject,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import { z } from 'zod';
import manifest from '../../package.json' with { type: 'json' };

/** Schemas that several operations share by `$ref`. */
const schemaRegistry = z
  .registry<{ id: string }>()
  .add(errorReply, { id: 'Error' })
  .add(user, { id: 'User' })
  .add(tripRequest, { id: 'Request' })
  .add(offer, { id: 'Offer' })
  .add(conversation, { id: 'Conversation' })
  .add(message, { id: 'Message' })
  .add(booking, { id: 'Booking' })
  .add(product, { id: 'Product' })
  .add(order, { id: 'Order' });

const ACCESS_DESCRIPTIONS: Record<Access, string> = {
  public: 'Needs no token.',
  user: 'Needs an app token.',
  captain: "Needs a captain's app token.",
  party: 'Needs the app token of a user who owns the record. Other users get 404.',
  operator: 'Needs a console token.',
};

function buildSuccessResponse({ response, produces }: Route) {
  if (response) return { 200: response };
  if (produces) return { 200: { content: { [produces]: { schema: z.string() } } } };
  return { 204: z.null() };
}

function buildOperationSchema(route: Route): FastifySchema {
  return {
    summary: route.summary,
    description: ACCESS_DESCRIPTIONS[route.access],
    tags: route.path.split('/').slice(1, 2),
    security: route.access === 'public' ? [] : [{ bearerToken: [] }],
    ...(route.params && { params: route.params }),
    ...(route.query && { querystring: route.query }),
    ...(route.body && { body: route.body }),
    ...(route.upload && { consumes: ['multipart/form-data'], body: z.object({ photo: z.file() }) }),
    ...(route.idempotent && { headers: z.object({ 'Idempotency-Key': z.string().optional() }) }),
    response: { ...buildSuccessResponse(route), default: errorReply },
  };
}

/** Builds the OpenAPI document from the contract's route table. Needs no database. */
export async function buildOpenApiDocument() {
  const http = fastify();
  http.setValidatorCompiler(validatorCompiler);
  http.setSerializerCompiler(serializerCompiler);
  await http.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Eight Bells', version: manifest.version },
      components: { securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform: createJsonSchemaTransform({ schemaRegistry }),
    transformObject: createJsonSchemaTransformObject({ schemaRegistry }),
  });

  for (const route of ROUTE_TABLE) {
    http.route({
      method: route.method,
      url: route.path,
      schema: buildOperationSchema(route),
      handler: () => null,
    });
  }
  await http.ready();
  return http.swagger();
}

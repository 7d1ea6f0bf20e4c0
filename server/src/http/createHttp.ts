import { LIMITS } from '@eight-bells/contract/core/limits';
import multipart from '@fastify/multipart';
import { fastify, type FastifyError, type FastifyInstance, type FastifyReply } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import type { Logger } from 'pino';
import { convertToRefusal } from '../core/fault';
import { invalidFields, Refusal } from '../core/refusal';
import { CALLER } from './mountRoute';
import { setSchemaCompilers } from './schemaCompilers';
import { addSecurityHeaders } from './securityHeaders';

/** Fastify's own complaints about a request, in our codes. */
function badRequest(error: FastifyError): Refusal | undefined {
  const { code, statusCode = 500 } = error;
  if (hasZodFastifySchemaValidationErrors(error)) {
    return invalidFields(
      error.validation.map(({ instancePath, message = '' }) => ({
        field: instancePath.slice(1).replaceAll('/', '.'),
        problem: message,
      })),
    );
  }
  if (code === 'FST_ERR_CTP_BODY_TOO_LARGE')
    return new Refusal('body_too_large', { limit: LIMITS.bodyKilobytes });
  return statusCode < 500 ? new Refusal('malformed_request') : undefined;
}

const sendRefusal = (reply: FastifyReply, refusal: Refusal) =>
  void reply.code(refusal.status).send(refusal.reply);

/** Many HTTP clients set `Content-Type: application/json` on calls with no body, which Fastify refuses by default. */
function acceptEmptyJsonBodies(http: FastifyInstance): void {
  const parseJson = http.getDefaultJsonParser('error', 'error');
  http.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) => {
    if (body === '') done(null, undefined);
    else void parseJson(request, body, done);
  });
}

export async function createHttp(log: Logger, trustedProxies: string[]): Promise<FastifyInstance> {
  const http = fastify({
    bodyLimit: LIMITS.bodyKilobytes * 1024,
    trustProxy: trustedProxies.length > 0 && trustedProxies,
    requestTimeout: 180_000,
    return503OnClosing: false,
    frameworkErrors: (_error, _request, reply) => sendRefusal(reply, new Refusal('malformed_request')),
  });
  http.decorateRequest(CALLER, null);
  acceptEmptyJsonBodies(http);
  setSchemaCompilers(http);
  addSecurityHeaders(http);

  http.setNotFoundHandler((_request, reply) => sendRefusal(reply, new Refusal('not_found')));
  http.setErrorHandler<FastifyError>((error, { method, routeOptions }, reply) =>
    sendRefusal(reply, badRequest(error) ?? convertToRefusal(error, log, `${method} ${routeOptions.url}`)),
  );
  // The route's pattern and never its URL, which can hold a position or a guest link.
  http.addHook('onResponse', ({ method, routeOptions }, reply, done) => {
    log.info({
      method,
      route: routeOptions.url,
      status: reply.statusCode,
      ms: Math.round(reply.elapsedTime),
    });
    done();
  });

  await http.register(multipart, {
    limits: { fileSize: LIMITS.photoMegabytes * 1024 * 1024, files: 1, parts: 4, fieldSize: 1024 },
  });
  return http;
}

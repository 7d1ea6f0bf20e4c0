import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';

/** JSON is never rendered as a document, so it needs none of helmet's headers for pages. */
const JSON_SECURITY_HEADERS = {
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'cross-origin-resource-policy': 'same-origin',
  'strict-transport-security': 'max-age=31536000; includeSubDomains',
  'x-content-type-options': 'nosniff',
};

export function addSecurityHeaders(http: FastifyInstance): void {
  // Used directly, because @fastify/helmet rebuilds this middleware on every request.
  const setHelmetHeaders = helmet({
    // TLS ends at the proxy in front; upgrading here would break plain HTTP on a local network.
    contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
  });

  http.addHook('onSend', (request, reply, _payload, done) => {
    const isJson = String(reply.getHeader('content-type')).startsWith('application/json');
    if (!isJson) return setHelmetHeaders(request.raw, reply.raw, () => done());
    reply.headers(JSON_SECURITY_HEADERS);
    done();
  });
}

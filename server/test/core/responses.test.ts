import { expect, test } from 'vitest';
import { z } from 'zod';
import { createLog } from '../../src/core/log';
import { createHttp } from '../../src/http/createHttp';

const responseSchema = z.object({ items: z.array(z.object({ name: z.string() })) });

async function injectRequest(handler) {
  const http = await createHttp(createLog('silent'), []);
  http.get('/', { schema: { response: { 200: responseSchema } } }, handler);
  return http.inject('/');
}

test('a response omits fields that its schema does not name, at any depth', async () => {
  const response = await injectRequest(() => ({
    items: [{ name: 'Boat', gateCode: '2718' }],
    token: 'secret',
  }));
  expect(response.json()).toEqual({ items: [{ name: 'Boat' }] });
});

test('a response that violates its schema is a server error', async () => {
  const response = await injectRequest(() => ({ items: [{ name: { gateCode: '2718' } }] }));
  expect(response.statusCode).toBe(500);
});

test('a JSON response forbids content sniffing and framing', async () => {
  const response = await injectRequest(() => ({ items: [] }));
  expect(response.headers).toMatchObject({
    'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
    'x-content-type-options': 'nosniff',
  });
});

test("an HTML response has helmet's headers", async () => {
  const response = await injectRequest((_request, reply) => reply.type('text/html').send('<p>Page</p>'));
  expect(response.headers).toMatchObject({
    'content-security-policy': expect.stringContaining("script-src 'self'"),
    'referrer-policy': 'no-referrer',
  });
});

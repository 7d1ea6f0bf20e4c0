import { EVENT_TABLE } from '@eight-bells/contract/core/live';
import { fillPath } from '@eight-bells/contract/core/route';
import { storeRoutes } from '@eight-bells/contract/store/routes';
import { afterEach, expect, test } from 'vitest';
import { z } from 'zod';
import { connectSocket } from '../conversations/socketClient';
import { worldForFile } from '../worldForFile';
import { ROUTE_ROWS, seedCase } from './cases';
import { EVENT_PAYLOAD_BUILDERS } from './cases/planning';
import { listFields, replaceField } from './fields';
import { createFixtures } from './fixtures';
import { sampleValues } from './generators';

const MULTIPART_TYPE = 'multipart/form-data; boundary=x';
const FILE_PART = '--x\r\nContent-Disposition: form-data; name="photo"; filename="a.jpg"\r\n\r\nabc';
const MALFORMED_BODIES = [
  ['application/json', '{"a":'],
  ['application/json', '{"__proto__":{"isCaptain":true}}'],
  ['application/json', '['.repeat(20_000) + ']'.repeat(20_000)],
  ['application/json', new Uint8Array([0xff, 0xfe, 0x7b, 0x00])],
  ['application/x-www-form-urlencoded', 'a=1'],
  ['text/plain', '{}'],
  [';', '{}'],
  ['multipart/form-data', 'no boundary'],
  [MULTIPART_TYPE, FILE_PART],
  [MULTIPART_TYPE, `${FILE_PART}\r\n${FILE_PART}\r\n--x--`],
];

const world = await worldForFile();
const fixtures = await createFixtures(world);

// Covers failures that no response shows, such as those of a charge that continues in the background.
afterEach(() => {
  const errorLines = world.logLines.splice(0).filter((line) => JSON.parse(line).level >= 50);
  expect(errorLines).toEqual([]);
});

function listSchemaPaths(schema, path) {
  const variants = schema.anyOf ?? schema.oneOf;
  if (variants) return variants.flatMap((variant) => listSchemaPaths(variant, path));
  if (schema.items) return listSchemaPaths(schema.items, `${path}.0`);
  if (!schema.properties) return [path];
  return Object.entries(schema.properties).flatMap(([key, child]) =>
    listSchemaPaths(child, `${path}.${key}`),
  );
}

function listInputFields(route, { params, query, body }) {
  const paging = route.query?.shape.cursor && { cursor: '', limit: 20 };
  return [
    ...listFields(params, 'params.'),
    ...listFields({ ...query, ...paging }, 'query.'),
    ...listFields({ body }),
  ];
}

const listInputParts = (route) => ['params', 'query', 'body'].filter((part) => route[part]);

const inputRouteRows = ROUTE_ROWS.filter(([, route]) => listInputParts(route).length > 0);
const writeRouteRows = ROUTE_ROWS.filter(([, route]) => route.method !== 'GET');

test.each(inputRouteRows)('%s responds below 500 to generated values in each field', async (title, route) => {
  let input = await seedCase(fixtures, route);
  const fields = listInputFields(route, input);
  const schemaPaths = listInputParts(route).flatMap((part) =>
    listSchemaPaths(z.toJSONSchema(route[part], { io: 'input', unrepresentable: 'any' }), part),
  );
  expect(fields.map(({ path }) => path)).toEqual(expect.arrayContaining(schemaPaths));

  for (const field of fields) {
    for (const value of sampleValues(title, field)) {
      const isInUrl = !field.path.startsWith('body');
      const urlText = typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value);
      const mutated = replaceField(input, field.path, isInUrl ? urlText : value);
      const response = await world.send(input.owner, route, mutated);
      await response.arrayBuffer();
      expect.soft(response.status, `${field.path} = ${JSON.stringify(value)}`).toBeLessThan(500);

      // After a successful write or a 429, further calls would be refused before their input is used.
      const isExhausted = (response.ok && route.method !== 'GET') || response.status === 429;
      if (isExhausted) input = await seedCase(fixtures, route);
    }
  }
});

test.each(writeRouteRows)('%s responds below 500 to malformed bodies', async (_title, route) => {
  const { owner, params, query } = await seedCase(fixtures, route);
  const url = `${world.url}${fillPath(route, params)}?${new URLSearchParams(query)}`;
  for (const [contentType, body] of MALFORMED_BODIES) {
    const headers = { 'content-type': contentType, ...(owner && { authorization: `Bearer ${owner.token}` }) };
    const response = await fetch(url, { method: route.method, headers, body });
    expect(response.status, `${contentType}: ${await response.text()}`).toBeLessThan(500);
  }
});

test('a cursor whose timestamp has more digits than PostgreSQL parses is refused', async () => {
  const cursor = Buffer.from(`2030-01-01T00:00:00.${'9'.repeat(200)}Z ${fixtures.product.id}`).toString(
    'base64url',
  );
  await expect(world.call(null, storeRoutes.listProducts, { query: { cursor } })).rejects.toMatchObject({
    fields: { cursor: 'invalid' },
  });
});

test.each(Object.keys(EVENT_TABLE))('socket event %s acknowledges generated payloads', async (name) => {
  const { captain, conversationId } = await fixtures.seedRequest();
  const { emitEvent } = await connectSocket(world.url, captain);
  const input = { payload: EVENT_PAYLOAD_BUILDERS[name](conversationId) };

  for (const field of listFields(input)) {
    for (const value of sampleValues(name, field)) {
      const reply = await emitEvent(name, replaceField(input, field.path, value).payload);
      expect(reply.error?.code, `${field.path} = ${JSON.stringify(value)}`).not.toBe('server_fault');
    }
  }
});

test('a socket stays usable after unknown events, binary payloads and missing arguments', async () => {
  const { family, conversationId } = await fixtures.seedRequest();
  const { socket, emitEvent } = await connectSocket(world.url, family);
  for (const name of [...Object.keys(EVENT_TABLE), 'error', '__proto__', 'message:new', 7]) {
    socket.emit(name);
    socket.emit(name, Buffer.from([0, 255]));
    socket.emit(name, conversationId, 'not a callback');
  }
  expect(await emitEvent('join', conversationId)).toEqual({ lastSeq: 1 });
});

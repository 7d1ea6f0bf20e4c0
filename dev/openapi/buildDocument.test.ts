import { expect, test } from 'vitest';
import committedDocument from '../../docs/openapi.json';
import { buildOpenApiDocument } from './buildDocument';

test('docs/openapi.json matches the route table (regenerate it with `npm run docs:api`)', async () => {
  expect(committedDocument).toEqual(await buildOpenApiDocument());
});

import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { PROJECT_ROOT } from '../run/programs';
import { buildOpenApiDocument } from './buildDocument';

const document = await buildOpenApiDocument();
await writeFile(join(PROJECT_ROOT, 'docs', 'openapi.json'), `${JSON.stringify(document, null, 1)}\n`);

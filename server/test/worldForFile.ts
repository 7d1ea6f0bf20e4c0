import { afterAll } from 'vitest';
import { openWorld } from '../../dev/world/openWorld';

/** One world for a test file: `const world = await worldForFile()`. Tests make their own people in it. */
export async function worldForFile(options?: Parameters<typeof openWorld>[0]) {
  const world = await openWorld(options);
  afterAll(world.close);
  return world;
}

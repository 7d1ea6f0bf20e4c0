import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { expo, ROOT } from './expo';

const LIMIT_BYTES = 7_500_000;
const PLATFORMS = ['ios', 'android'] as const;
const NOT_FOR_PHONES = /^\/(dev|e2e|bench|__tests__|server|console)\//;
// Hermes publishes no compiler for Linux on Arm.
const HAS_HERMES = !(process.platform === 'linux' && process.arch === 'arm64');

const readJson = <Shape>(file: string) => JSON.parse(readFileSync(file, 'utf8')) as Shape;

export function checkBundles(output: string) {
  const command = [
    'export',
    '--source-maps',
    '--output-dir',
    output,
    ...(HAS_HERMES ? [] : ['--no-bytecode']),
  ];
  assert.throws(
    () => expo(ROOT, command, { EXPO_PUBLIC_API_URL: 'http://api.example.com' }),
    /EXPO_PUBLIC_API_URL must start with https/,
  );

  expo(ROOT, command);
  const { fileMetadata } = readJson<{ fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }> }>(
    path.join(output, 'metadata.json'),
  );

  for (const platform of PLATFORMS) {
    const bundle = path.join(output, fileMetadata[platform].bundle);
    const { sources } = readJson<{ sources: string[] }>(`${bundle}.map`);
    assert(sources.includes('/src/device/GoogleMap.tsx'), 'Source maps no longer name files from the root.');
    const strays = sources.filter((source) => NOT_FOR_PHONES.test(source));
    assert(strays.length === 0, `The ${platform} bundle holds ${strays.join(', ')}.`);

    const { size } = statSync(bundle);
    const weight = HAS_HERMES ? `${(size / 1e6).toFixed(2)} MB` : 'not weighed, since Hermes cannot run here';
    console.log(`${platform} bundle: ${sources.length} files, none from dev/, ${weight}`);
    assert(!HAS_HERMES || size <= LIMIT_BYTES, `The ${platform} bundle is over ${LIMIT_BYTES / 1e6} MB.`);
  }
}

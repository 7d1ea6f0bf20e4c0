import { build } from 'esbuild';
import contract from '../contract/package.json' with { type: 'json' };
import server from './package.json' with { type: 'json' };

await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: { main: 'src/main.ts', operator: 'src/operator.ts' },
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  // The contract is TypeScript source, so it goes into the bundle; published packages stay outside.
  external: Object.keys({ ...server.dependencies, ...contract.dependencies }).filter(
    (name) => name !== contract.name,
  ),
});

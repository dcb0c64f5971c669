import { readFile } from 'node:fs/promises';
import { build } from 'esbuild';

const { dependencies } = JSON.parse(await readFile('package.json', 'utf8'));

await build({
  entryPoints: ['src/main.ts'],
  outfile: 'dist/main.js',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  // The domain workspace is TypeScript source, which Node cannot import.
  external: Object.keys(dependencies).filter(
    name => name !== '@noticebook/domain',
  ),
  logLevel: 'warning',
});

import { defineConfig } from 'tsdown';

// What `dependencies` lists stays outside the bundle. Core, with the libraries that only it uses,
// goes in.
export default defineConfig({
  entry: { api: 'src/main.ts', worker: 'src/worker.ts', cli: 'src/cli/main.ts' },
  tsconfig: '../tsconfig.json',
  target: 'node24',
  sourcemap: true,
  dts: false,
  deps: { onlyBundle: false },
  banner: ({ fileName }) => (fileName === 'api.mjs' ? '#!/usr/bin/env node' : undefined),
});

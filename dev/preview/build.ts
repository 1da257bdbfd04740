import { rm } from 'node:fs/promises';
import path from 'node:path';
import { build, type Rolldown } from 'vite';
import { workletsPlugin } from './worklets-plugin.ts';

const EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js'];

/** SQLite's worker holds this lock for as long as it lives, and the next page waits for it. */
function holdDatabaseLock({ name }: Rolldown.RenderedChunk): string {
  return name.startsWith('opsqlite')
    ? "navigator.locks.request('database', () => new Promise(() => {}));"
    : '';
}

/** Bundles the phone app's own source for a browser. With `watch`, it does so on every change. */
export async function buildPreview(outDir: string, { watch = false } = {}): Promise<void> {
  await rm(outDir, { recursive: true, force: true });
  const result = await build({
    configFile: false,
    envDir: false,
    logLevel: 'error',
    root: path.join(import.meta.dirname, '../app'),
    plugins: [workletsPlugin()],
    define: { __DEV__: 'false', global: 'globalThis', 'process.env.NODE_ENV': '"production"' },
    oxc: { jsx: { runtime: 'automatic', development: false } },
    resolve: {
      alias: [
        { find: /^react-native$/, replacement: 'react-native-web' },
        { find: /^(@sqlite.org.+\.wasm)$/, replacement: '$1?url' },
      ],
      extensions: [...EXTENSIONS.map(extension => `.web${extension}`), ...EXTENSIONS, '.json'],
    },
    worker: { format: 'es', rolldownOptions: { output: { banner: holdDatabaseLock } } },
    build: {
      outDir,
      // A rebuild that fails leaves the last good one to be served.
      emptyOutDir: false,
      minify: false,
      reportCompressedSize: false,
      watch: watch ? {} : null,
      rolldownOptions: { moduleTypes: { '.js': 'jsx' } },
    },
  });
  if (watch) {
    await new Promise<void>((resolve, reject) => {
      (result as Rolldown.RolldownWatcher).on('event', event => {
        if (event.code === 'END') {
          resolve();
        } else if (event.code === 'ERROR') {
          reject(event.error);
        }
      });
    });
  }
}

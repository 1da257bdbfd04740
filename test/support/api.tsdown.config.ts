import path from 'node:path';
import release from '../../backend/tsdown.config.ts';

/** The release's own build, from the development entry point. */
export default {
  ...release,
  cwd: path.join(import.meta.dirname, '../../backend'),
  entry: { api: '../dev/api/main.ts', worker: 'src/worker.ts' },
  sourcemap: false,
  // Node saves its compile cache on a clean exit, which a killed process never reaches.
  footer: "process.getBuiltinModule('node:module').flushCompileCache();",
};

import path from 'node:path';
import { mapValues } from 'es-toolkit';
import release from '../../backend/tsdown.config.ts';
import { BACKEND_PROGRAMS } from './backend.ts';

/** The release's own build, with the development entry point. The release tests run it as it ships. */
export default {
  ...release,
  cwd: path.join(import.meta.dirname, '../../backend'),
  entry: mapValues(BACKEND_PROGRAMS, file => `../${file}`),
  // Finding these libraries' files one by one is half of a start.
  deps: {
    onlyBundle: false,
    alwaysBundle: [
      /^(@nestjs|nestjs-|@?fastify|rxjs|zod|pg$|pino|nodemailer|rate-limiter|es-toolkit)/,
    ],
  },
  shims: true,
  sourcemap: false,
  logLevel: 'error',
  // Node saves its compile cache on a clean exit, which a killed process never reaches.
  footer: "process.getBuiltinModule('node:module').flushCompileCache();",
};

import { Logger, PinoLogger, type Params } from 'nestjs-pino';
import type { Settings } from '../settings/settings.ts';

interface ErrorFacts {
  type: string;
  code?: unknown;
  frames?: string[];
}

/**
 * An error without its message: those of pg, SMTP servers and routers quote addresses,
 * coordinates and users' text.
 */
export function errorFacts(error: unknown): ErrorFacts {
  if (!(error instanceof Error)) {
    return { type: typeof error };
  }
  const messageLines = error.message.split('\n').length;
  return {
    type: error.constructor.name,
    code: (error as NodeJS.ErrnoException).code,
    frames: error.stack
      ?.split('\n')
      .slice(messageLines)
      .map(line => line.trim())
      .filter(line => line.startsWith('at ')),
  };
}

/** JSON lines on standard output. Whoever logs an error, only its `errorFacts` are written. */
export function createLogger(level: Settings['LOG_LEVEL']): Logger {
  const params: Params = {
    pinoHttp: {
      level,
      hooks: {
        // A serializer would not do: pino also copies `err.message` into `msg`.
        logMethod(args, write) {
          const [entry, message] = args;
          if (entry instanceof Object && 'err' in entry) {
            const { err, ...rest } = entry;
            return write.call(this, { ...rest, error: errorFacts(err) }, message);
          }
          return write.apply(this, args);
        },
      },
    },
  };
  // LoggerModule is not used, as its middleware and hooks would run for every tile.
  return new Logger(new PinoLogger(params), params);
}

import { isListening, LOOPBACK } from './ports.ts';
import { startProgram, typescript, type Program, type ProgramOptions } from './program.ts';

export const LOCAL_SETTINGS = {
  MAIL_FROM: 'Sulear <no-reply@sulear.test>',
  // All local traffic has one client address, so the limits counted per address are lifted.
  REQUESTS_PER_ADDRESS_PER_MINUTE: '0',
  SIGN_INS_PER_ADDRESS_PER_HOUR: '0',
};

interface ApiServerOptions extends ProgramOptions {
  command?: string[];
}

/** Runs the API's development entry point with the settings in `env`, and waits until it listens. */
export async function startApiServer(
  port: number,
  { command: real = typescript('dev/api/main.ts'), ...options }: ApiServerOptions,
  host = LOOPBACK,
): Promise<Program> {
  const command = options.env?.API === 'fake' ? typescript('dev/fake-server/main.ts') : real;
  const api = startProgram('The API', command, {
    ...options,
    env: { ...options.env, HOST: host, PORT: String(port) },
  });
  await api.until(() => isListening(port));
  return api;
}

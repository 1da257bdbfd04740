import path from 'node:path';
import { ROOT } from '../../dev/stack/paths.ts';
import { startProgram, type ProgramOptions } from '../../dev/stack/program.ts';

/** Runs a command to its end, and gives what it printed. A failure quotes its last lines. */
export async function run(command: string[], options?: ProgramOptions) {
  const program = startProgram(command.join(' '), command, options);
  if ((await program.exited) !== 0) {
    throw program.failure();
  }
  return program.logs();
}

export function reactNative(...args: string[]) {
  return run([path.join(ROOT, 'node_modules/.bin/react-native'), ...args], {
    cwd: path.join(ROOT, 'mobile'),
    env: { NODE_ENV: 'production' },
  });
}

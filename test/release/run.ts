import { startProgram, type ProgramOptions } from '../../dev/stack/program.ts';

/** Runs a command to its end, and gives what it printed. A failure quotes its last lines. */
export async function run(command: string[], options?: ProgramOptions) {
  const program = startProgram(command.join(' '), command, options);
  if ((await program.exited) !== 0) {
    throw program.failure();
  }
  return program.logs();
}

import { execFileSync } from 'node:child_process';
import { realpathSync } from 'node:fs';
import path from 'node:path';
import { startProgram, type Environment } from '../../dev/stack/program.ts';
import { setUp } from '../../dev/stack/setup.ts';
import { backendCommand } from './backend.ts';

/** The operator's command. */
export async function runSulear(command: string, env: Environment) {
  const cli = backendCommand('cli', ...command.split(' '));
  const program = startProgram('sulear', cli, { env });
  return { exit: await program.exited, output: program.logs() };
}

function postgres(program: string, url: string, options: string[], input?: Buffer) {
  const server = realpathSync(path.join(setUp('postgres-dir'), 'postgres'));
  return execFileSync(path.join(server, '..', program), [...options, `--dbname=${url}`], { input });
}

// With the options that docs/operators.md gives.
export const pgDump = (url: string) => postgres('pg_dump', url, ['--format=custom']);
export const pgRestore = (url: string, dump: Buffer, ...more: string[]) =>
  postgres('pg_restore', url, ['--single-transaction', '--no-owner', ...more], dump);

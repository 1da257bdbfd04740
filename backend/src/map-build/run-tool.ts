import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

const LINES_IN_ERRORS = 5;

/** Runs a program to its end. A failure quotes its last lines, or says that memory ran out. */
export async function runTool(
  program: string,
  args: string[],
  { cwd, onLine }: { cwd?: string; onLine?: (line: string) => void } = {},
): Promise<void> {
  const child = spawn(program, args, { cwd, stdio: ['ignore', 'pipe', 'pipe'] });
  let lastLines: string[] = [];
  for (const output of [child.stdout, child.stderr]) {
    createInterface(output).on('line', line => {
      lastLines = [...lastLines, line.trim()].slice(-LINES_IN_ERRORS);
      onLine?.(line);
    });
  }
  const [code, signal] = await once(child, 'close');
  if (code !== 0) {
    const cause = signal === 'SIGKILL' ? ['It may have run out of memory.'] : lastLines;
    throw new Error(
      [`${path.basename(program)} stopped with ${signal ?? code}.`, ...cause].join('\n'),
    );
  }
}

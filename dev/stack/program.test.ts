import { expect, test } from 'vitest';
import { freePort, isListening } from './ports.ts';
import { startProgram } from './program.ts';

const node = (source: string) => [process.execPath, '--eval', source];
const listener = (port: number) => node(`net.createServer().listen(${port}, '127.0.0.1')`);
/** Runs a command as a child of a shell, as a build runs its tools. */
const underShell = (command: string[]) => ['sh', '-c', '"$@" & wait', 'sh', ...command];

test('a failed start quotes the last words of the program', async () => {
  const program = startProgram('The thing', node('console.error("no fuel"); process.exit(3)'));

  await expect(program.until(() => false)).rejects.toThrow('The thing ended (3).\nno fuel');
});

test('stopping a program stops its own children', async () => {
  const port = await freePort();
  const program = startProgram('The shell', underShell(listener(port)));
  await program.until(() => isListening(port));

  await program.stop();

  await expect.poll(() => isListening(port)).toBe(false);
});

test('a program and its children end when their parent is killed', async () => {
  const port = await freePort();
  const command = JSON.stringify(underShell(listener(port)));
  const parent = startProgram(
    'The parent',
    node(`import('./dev/stack/program.ts').then(it => it.startProgram('The child', ${command}))`),
  );
  await parent.until(() => isListening(port));

  await parent.kill();

  await expect.poll(() => isListening(port)).toBe(false);
});

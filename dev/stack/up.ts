import { localUrl, portsFrom, requireFree } from './addresses.ts';
import { stopAllPrograms } from './program.ts';
import { startStack } from './stack.ts';
import { lockState, recordLauncher, settings, STATE_DIR } from './state.ts';

/** Serves until one of the programs fails. */
async function serve(): Promise<never> {
  const ports = portsFrom(settings.PORT_BASE);
  const url = localUrl(ports.app);
  await lockState(running => {
    console.log(`Sulear is already running at ${running.url}. "make down" stops it.`);
    process.exit();
  });
  recordLauncher({ pid: process.pid, url });
  await requireFree(ports);
  const programs = await startStack(ports);
  console.log(`
Sulear is ready (${Math.round(process.uptime())} s). Open ${url}

  API            ${localUrl(ports.api)}
  Mail inbox     ${localUrl(ports.inbox)}
  Data and logs  ${STATE_DIR}

Ctrl-C or "make down" stops it.`);
  const ended = await Promise.race(programs.map(program => program.exited.then(() => program)));
  throw ended.failure();
}

const interrupted = new Promise<string>(resolve => {
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => resolve('\nStopping Sulear. Its data is kept.'));
  }
});

try {
  console.log(await Promise.race([interrupted, serve()]));
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
await stopAllPrograms();
process.exit();

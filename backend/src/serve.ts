import { createApp, type AppOptions } from './create-app.ts';
import { readComposeValues } from './settings/compose.ts';
import { SettingsError, type Environment, type Settings } from './settings/settings.ts';

/** Runs the API as this process. On a signal, it finishes the requests in hand and exits. */
export async function serve(
  read: (environment: Environment) => Settings,
  modules?: AppOptions['modules'],
): Promise<void> {
  try {
    const settings = read({ ...process.env, ...readComposeValues(process.env) });
    const app = await createApp({ settings, modules });
    app.enableShutdownHooks(['SIGTERM', 'SIGINT'], { useProcessExit: true });
    await app.listen(settings.PORT, settings.HOST);
  } catch (error) {
    console.error('The API cannot start.');
    console.error(error instanceof SettingsError ? error.message : error);
    process.exit(1);
  }
}

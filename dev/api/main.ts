import { createApp, readSettings, SettingsError } from '@sulear/backend';

try {
  const settings = readSettings(process.env);
  const app = await createApp({ settings, modules: [] });
  await app.listen(settings.PORT, settings.HOST);
} catch (error) {
  console.error(error instanceof SettingsError ? error.message : error);
  process.exit(1);
}

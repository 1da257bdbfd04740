export { createApp, type AppOptions } from './create-app.ts';
export { serve } from './serve.ts';
export { readSettings, SettingsError, type Settings } from './settings/settings.ts';

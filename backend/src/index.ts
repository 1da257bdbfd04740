export { createApp } from './create-app.ts';
export { serve } from './serve.ts';
export { readSettings } from './settings/settings.ts';

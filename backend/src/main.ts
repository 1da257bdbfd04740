import { readProductionSettings } from './settings/production-settings.ts';
import { serve } from './serve.ts';

await serve(readProductionSettings);

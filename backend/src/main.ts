import { readProductionSettings } from './production-settings.ts';
import { serve } from './serve.ts';

await serve(readProductionSettings);

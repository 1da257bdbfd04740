import { readSettings, serve } from '@sulear/backend';
import { LocalBillingModule } from './local-billing.module.ts';

await serve(readSettings, [LocalBillingModule]);

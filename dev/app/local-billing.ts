import { entitlementSchema, NO_ENTITLEMENT, type Entitlement } from '@sulear/core/contract';
import { request } from '@sulear/mobile/src/data/api/client';
import { workspace } from '@sulear/mobile/src/data/workspace';
import { refreshAccount } from '@sulear/mobile/src/features/account';
import type { Billing } from '@sulear/mobile/src/platform/billing';
import { preference, type Preference } from '@sulear/mobile/src/platform/preferences';
import { TRIAL_DAYS } from '../api/trial.ts';

function receipt(): Preference<Entitlement> {
  return preference(`local-billing.${workspace().userId}`, entitlementSchema);
}

async function keep(entitlement: Entitlement): Promise<Entitlement> {
  await receipt().save(entitlement);
  return entitlement;
}

/** A store that charges nothing: each purchase is a trial, which the local API hears of too. */
export const localBilling: Billing = {
  getPlans: async () => [
    { plan: 'annual', price: '149.90', currency: 'BRL', trialDays: TRIAL_DAYS },
    { plan: 'monthly', price: '19.90', currency: 'BRL', trialDays: TRIAL_DAYS },
  ],
  purchase: async plan =>
    keep(
      await request(entitlementSchema, { method: 'POST', url: '/dev/purchase', data: { plan } }),
    ),
  restore: async () => keep(await refreshAccount()),
  getEntitlement: async () => (await receipt().read()) ?? NO_ENTITLEMENT,
};

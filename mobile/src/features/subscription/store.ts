import { entitlementSchema, NO_ENTITLEMENT, type Entitlement } from '@sulear/core/contract';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { z } from 'zod';
import { create } from 'zustand';
import type { Billing, PlanOffer } from '../../platform/billing';

export type PaidFeature = 'trips' | 'maps' | 'drafts';

export const grantsSchema = z.object({ billing: entitlementSchema, server: entitlementSchema });
export type Grants = z.infer<typeof grantsSchema>;

export const NO_GRANTS: Grants = { billing: NO_ENTITLEMENT, server: NO_ENTITLEMENT };

interface SubscriptionState {
  billing: Billing | null;
  grants: Grants;
  /** The action that waits behind the Paywall. */
  waiting: { feature: PaidFeature; resume: (entitled: boolean) => void } | null;
}

export const useSubscription = create<SubscriptionState>(() => ({
  billing: null,
  grants: NO_GRANTS,
  waiting: null,
}));

/** The plan in force, from either source. A saved one still runs out with no signal. */
export function activeEntitlement({ grants }: SubscriptionState): Entitlement | undefined {
  return [grants.billing, grants.server].find(
    ({ active, expiresAt }) => active && (!expiresAt || Date.parse(expiresAt) > Date.now()),
  );
}

/** When the last plan ran out, for one who has had a plan. */
export function planEndedAt({ grants }: SubscriptionState): string | undefined {
  return [grants.billing, grants.server]
    .flatMap(({ expiresAt }) => (expiresAt && Date.parse(expiresAt) <= Date.now() ? expiresAt : []))
    .sort()
    .at(-1);
}

export function usePlanOffers(): UseQueryResult<PlanOffer[]> {
  const billing = useSubscription(state => state.billing);
  return useQuery({ queryKey: ['plans'], queryFn: billing ? () => billing.getPlans() : skipToken });
}

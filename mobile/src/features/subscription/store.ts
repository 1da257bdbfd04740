import {
  entitlementSchema,
  NO_ENTITLEMENT,
  type Entitlement,
  type Plan,
} from '@sulear/core/contract';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { z } from 'zod';
import { create } from 'zustand';
import { startNetworkJob } from '../../data/network-job';
import { workspace, type Attach } from '../../data/workspace';
import type { Billing, PlanOffer } from '../../platform/billing';
import { preference, type Preference } from '../../platform/preferences';
import { fetchAccount } from '../account/api';

export type PaidFeature = 'trips' | 'maps' | 'drafts';

const grantsSchema = z.object({ billing: entitlementSchema, server: entitlementSchema });
type Grants = z.infer<typeof grantsSchema>;

const NO_GRANTS: Grants = { billing: NO_ENTITLEMENT, server: NO_ENTITLEMENT };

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

function savedGrants(userId: string): Preference<Grants> {
  return preference(`entitlement.${userId}`, grantsSchema);
}

/** The plan in force, from either source. A saved one still runs out with no signal. */
export function activeEntitlement({ grants }: SubscriptionState): Entitlement | undefined {
  return [grants.billing, grants.server].find(
    ({ active, expiresAt }) => active && (!expiresAt || Date.parse(expiresAt) > Date.now()),
  );
}

async function recordGrant(
  source: keyof Grants,
  answer: Promise<Entitlement> | undefined,
): Promise<void> {
  const asker = workspace();
  const entitlement = (await answer) ?? NO_ENTITLEMENT;
  if (workspace() === asker) {
    const grants = { ...useSubscription.getState().grants, [source]: entitlement };
    useSubscription.setState({ grants });
    await savedGrants(asker.userId).save(grants);
  }
}

function askServer(): Promise<void> {
  return recordGrant(
    'server',
    fetchAccount().then(account => account.entitlement),
  );
}

export const attachSubscription: Attach = async ({ userId }) => {
  useSubscription.setState({ grants: (await savedGrants(userId).read()) ?? NO_GRANTS });
  const job = startNetworkJob(async () => {
    await Promise.all([
      recordGrant('billing', useSubscription.getState().billing?.getEntitlement()),
      askServer(),
    ]);
  });
  return () => {
    void job.stop();
    useSubscription.setState({ grants: NO_GRANTS });
  };
};

function isEntitled(): boolean {
  return activeEntitlement(useSubscription.getState()) !== undefined;
}

/** True with a plan. Without one it opens the Paywall, and tells how the traveller left it. */
export async function requirePlan(feature: PaidFeature): Promise<boolean> {
  if (isEntitled()) {
    return true;
  }
  leavePaywall();
  return new Promise(resume => useSubscription.setState({ waiting: { feature, resume } }));
}

export function leavePaywall(): void {
  useSubscription.getState().waiting?.resume(isEntitled());
  useSubscription.setState({ waiting: null });
}

export async function purchasePlan(plan: Plan): Promise<boolean> {
  await recordGrant('billing', useSubscription.getState().billing?.purchase(plan));
  return isEntitled();
}

export async function restorePlan(): Promise<boolean> {
  await recordGrant('billing', useSubscription.getState().billing?.restore());
  if (!isEntitled()) {
    await askServer();
  }
  return isEntitled();
}

export function usePlanOffers(): UseQueryResult<PlanOffer[]> {
  const billing = useSubscription(state => state.billing);
  return useQuery({ queryKey: ['plans'], queryFn: billing ? () => billing.getPlans() : skipToken });
}

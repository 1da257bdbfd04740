import type { Plan } from '@sulear/core/contract';
import { askServer, recordGrant } from './job';
import { activeEntitlement, useSubscription, type PaidFeature } from './store';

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

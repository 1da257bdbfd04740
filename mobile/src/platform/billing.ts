import type { Entitlement, Plan } from '@sulear/core/contract';
import type { Decimal } from '@sulear/core/records';

export interface PlanOffer {
  plan: Plan;
  price: Decimal;
  currency: string;
  /** 0 once this traveller has had the trial. */
  trialDays: number;
}

/** A store's subscriptions. The app is handed one, and works without. */
export interface Billing {
  getPlans(): Promise<PlanOffer[]>;
  /** A purchase that the traveller cancels resolves with the entitlement unchanged. */
  purchase(plan: Plan): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
}

export { requirePlan } from './actions';
export { attachSubscription, refreshPlan } from './job';
export { activeEntitlement, useSubscription } from './store';
export { PaywallScreen } from './screens/PaywallScreen';

import { NO_ENTITLEMENT, type Entitlement } from '@sulear/core/contract';
import { startNetworkJob, type NetworkJob } from '../../data/network-job';
import { workspace, type Attach } from '../../data/workspace';
import { preference, type Preference } from '../../platform/preferences';
import { refreshAccount } from '../account';
import { grantsSchema, NO_GRANTS, useSubscription, type Grants } from './store';

function savedGrants(userId: string): Preference<Grants> {
  return preference(`entitlement.${userId}`, grantsSchema);
}

export async function recordGrant(
  source: keyof Grants,
  answer: Promise<Entitlement> | undefined,
): Promise<void> {
  const asker = workspace();
  const before = useSubscription.getState().grants[source];
  const entitlement = (await answer) ?? NO_ENTITLEMENT;
  // A slow "no plan" must not undo a purchase that was made while it was on its way.
  const isOutdated = !entitlement.active && useSubscription.getState().grants[source] !== before;
  if (workspace() === asker && !isOutdated) {
    const grants = { ...useSubscription.getState().grants, [source]: entitlement };
    useSubscription.setState({ grants });
    await savedGrants(asker.userId).save(grants);
  }
}

export function askServer(): Promise<void> {
  return recordGrant('server', refreshAccount());
}

let job: NetworkJob | undefined;

/** Looks for a plan that was bought, renewed or ended elsewhere, and for a new name. It never rejects. */
export async function refreshPlan(): Promise<void> {
  await job?.wake();
}

export const attachSubscription: Attach = async ({ userId }) => {
  useSubscription.setState({ grants: (await savedGrants(userId).read()) ?? NO_GRANTS });
  const { stop } = (job = startNetworkJob(async () => {
    await Promise.all([
      recordGrant('billing', useSubscription.getState().billing?.getEntitlement()),
      askServer(),
    ]);
  }));
  return () => {
    void stop();
    useSubscription.setState({ grants: NO_GRANTS });
  };
};

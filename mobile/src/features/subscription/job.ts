import { NO_ENTITLEMENT, type Entitlement } from '@sulear/core/contract';
import { startNetworkJob } from '../../data/network-job';
import { workspace, type Attach } from '../../data/workspace';
import { preference, type Preference } from '../../platform/preferences';
import { fetchAccount } from '../account';
import { grantsSchema, NO_GRANTS, useSubscription, type Grants } from './store';

function savedGrants(userId: string): Preference<Grants> {
  return preference(`entitlement.${userId}`, grantsSchema);
}

export async function recordGrant(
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

export function askServer(): Promise<void> {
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

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/ui/Card';
import { Notice } from '../../../components/ui/Notice';
import { Screen } from '../../../components/ui/Screen';
import { ScrollContent } from '../../../components/ui/ScrollContent';
import { Text } from '../../../components/ui/Text';
import { activeEntitlement, useSubscription } from '../../subscription';
import { usePlanStatus } from './use-plan-status';

export function SubscriptionScreen(): ReactNode {
  const { t } = useTranslation();
  const { paid, title, detail } = usePlanStatus();
  const bought = useSubscription(state => activeEntitlement(state) === state.grants.billing);
  return (
    <Screen title={t('settings.plan.title')} leave="close">
      <ScrollContent>
        <Card>
          <Text variant="button">{title}</Text>
          <Text variant="strong">{detail}</Text>
          {paid && <Text>{t(bought ? 'settings.plan.byStore' : 'settings.plan.byAccount')}</Text>}
        </Card>
        <Notice message={t('paywall.neverLocked')} />
      </ScrollContent>
    </Screen>
  );
}

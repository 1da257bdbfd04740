import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../i18n/format';
import { activeEntitlement, useSubscription } from '../../subscription';

interface PlanStatus {
  paid: boolean;
  title: string;
  detail: string;
}

export function usePlanStatus(): PlanStatus {
  const { t } = useTranslation();
  const format = useFormat();
  const entitlement = useSubscription(activeEntitlement);
  if (!entitlement) {
    return { paid: false, title: t('settings.plan.free'), detail: t('settings.plan.freeDetail') };
  }
  const { plan, inTrial, expiresAt } = entitlement;
  return {
    paid: true,
    title: plan
      ? t('settings.plan.named', { plan: t(`paywall.plans.${plan}`) })
      : t('paywall.title'),
    detail: expiresAt
      ? t(`settings.plan.${inTrial ? 'trialUntil' : 'activeUntil'}`, {
          date: format.date(expiresAt),
        })
      : t('settings.plan.active'),
  };
}

import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui/Button';
import { describeFailure, showToast } from '../../../components/ui/feedback';
import { Icon } from '../../../components/ui/Icon';
import { Notice } from '../../../components/ui/Notice';
import { Row } from '../../../components/ui/Row';
import { Screen } from '../../../components/ui/Screen';
import { ScrollContent } from '../../../components/ui/ScrollContent';
import { Text } from '../../../components/ui/Text';
import { useFormat } from '../../../i18n/format';
import { leavePaywall, purchasePlan, restorePlan } from '../actions';
import { refreshPlan } from '../job';
import { activeEntitlement, planEndedAt, useSubscription } from '../store';
import { PlanOffers } from './PlanOffers';

const BENEFITS = [
  { feature: 'trips', icon: 'map-marker-path' },
  { feature: 'maps', icon: 'download-outline' },
  { feature: 'drafts', icon: 'creation' },
] as const;

export function PaywallScreen(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const hasStore = useSubscription(state => state.billing !== null);
  const wanted = useSubscription(state => state.waiting?.feature);
  const endedAt = useSubscription(planEndedAt);
  const entitled = useSubscription(state => activeEntitlement(state) !== undefined);

  useEffect(() => {
    void refreshPlan();
    // The waiting action goes on only once this screen is gone, since it may navigate.
    return leavePaywall;
  }, []);

  // However the plan came: bought here, restored, or bought on another phone.
  useEffect(() => {
    if (entitled && navigation.isFocused()) {
      showToast({ message: t('paywall.active') });
      navigation.goBack();
    }
  }, [entitled, navigation, t]);

  const finish = (
    nothing: string,
  ): { onSuccess(hasPlan: boolean): void; onError(error: Error): void } => ({
    onSuccess: (hasPlan: boolean) => hasPlan || showToast({ message: nothing }),
    onError: (error: Error) => showToast({ message: describeFailure(error), tone: 'error' }),
  });
  const purchase = useMutation({ mutationFn: purchasePlan, ...finish(t('paywall.notBought')) });
  const restore = useMutation({
    mutationFn: restorePlan,
    ...finish(t('paywall.nothingToRestore')),
  });

  return (
    <Screen title={t('paywall.title')} leave="close">
      <ScrollContent>
        <Text variant="drawerTitle">{t(`paywall.reasons.${wanted ?? 'none'}`)}</Text>
        {endedAt && <Text>{t('paywall.ended', { date: format.date(endedAt) })}</Text>}
        {BENEFITS.map(({ feature, icon }) => (
          <Row key={feature} gap="m">
            <Icon name={icon} />
            <Text variant="field" grow>
              {t(`paywall.benefits.${feature}`)}
            </Text>
          </Row>
        ))}
        {hasStore ? (
          <PlanOffers busy={purchase.isPending} onPurchase={purchase.mutate} />
        ) : (
          <Notice message={t('paywall.noStore')} />
        )}
        <Button
          small
          look="plain"
          label={t('paywall.restore')}
          busy={restore.isPending}
          onPress={() => restore.mutate()}
        />
        <Text variant="caption" centered>
          {t('paywall.neverLocked')}
        </Text>
      </ScrollContent>
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui/Button';
import { showToast } from '../../../components/ui/feedback';
import { Icon } from '../../../components/ui/Icon';
import { Notice } from '../../../components/ui/Notice';
import { Row } from '../../../components/ui/Row';
import { Screen } from '../../../components/ui/Screen';
import { ScrollContent } from '../../../components/ui/ScrollContent';
import { Text } from '../../../components/ui/Text';
import { useBusy } from '../../../components/ui/use-busy';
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
  const [buying, whileBuying] = useBusy();
  const [restoring, whileRestoring] = useBusy();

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

  const sayIfNoPlan = async (asked: Promise<boolean>, message: string): Promise<unknown> =>
    (await asked) || showToast({ message });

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
          <PlanOffers
            busy={buying}
            onPurchase={plan =>
              whileBuying(sayIfNoPlan(purchasePlan(plan), t('paywall.notBought')))
            }
          />
        ) : (
          <Notice message={t('paywall.noStore')} />
        )}
        <Button
          small
          look="plain"
          label={t('paywall.restore')}
          busy={restoring}
          onPress={() => whileRestoring(sayIfNoPlan(restorePlan(), t('paywall.nothingToRestore')))}
        />
        <Text variant="caption" centered>
          {t('paywall.neverLocked')}
        </Text>
      </ScrollContent>
    </Screen>
  );
}

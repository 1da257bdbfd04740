import type { Plan } from '@sulear/core/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Column } from '../../../components/ui/Column';
import { ErrorState } from '../../../components/ui/ErrorState';
import { Icon } from '../../../components/ui/Icon';
import { Row } from '../../../components/ui/Row';
import { Skeleton } from '../../../components/ui/Skeleton';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { useFormat } from '../../../i18n/format';
import type { PlanOffer } from '../../../platform/billing';
import { colors, radius, space } from '../../../theme';
import { usePlanOffers } from '../store';

interface PlanOffersProps {
  busy: boolean;
  onPurchase: (plan: Plan) => void;
}

export function PlanOffers({ busy, onPurchase }: PlanOffersProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { data: offers, error, refetch } = usePlanOffers();
  const [picked, setPicked] = useState<Plan>();
  const chosen = offers?.find(offer => offer.plan === picked) ?? offers?.[0];

  if (!offers) {
    return error ? <ErrorState error={error} onRetry={refetch} /> : <Skeleton cards={2} />;
  }
  if (!chosen) {
    return <Text>{t('paywall.noStore')}</Text>;
  }
  const priceOf = ({ plan, price, currency }: PlanOffer): string =>
    t(`paywall.prices.${plan}`, { price: format.money(price, currency) });
  const terms = { days: chosen.trialDays, price: priceOf(chosen) };

  return (
    <>
      <Column role="radiogroup" aria-label={t('paywall.title')} gap="s" style={styles.offers}>
        {offers.map(offer => (
          <Touchable
            key={offer.plan}
            role="radio"
            aria-checked={offer === chosen}
            onPress={() => setPicked(offer.plan)}
            style={[styles.offer, offer === chosen && styles.chosen]}>
            <Icon
              name={offer === chosen ? 'check-circle' : 'circle-outline'}
              color={offer === chosen ? 'shell' : 'muted'}
            />
            <Row wrap spread style={styles.words}>
              <Text variant="button">{t(`paywall.plans.${offer.plan}`)}</Text>
              <Text variant="strong">{priceOf(offer)}</Text>
            </Row>
          </Touchable>
        ))}
      </Column>
      <Button
        label={t(chosen.trialDays ? 'paywall.startTrial' : 'paywall.subscribe')}
        busy={busy}
        onPress={() => onPurchase(chosen.plan)}
      />
      <Text centered>
        {t(chosen.trialDays ? 'paywall.trialNote' : 'paywall.renewalNote', terms)}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  offers: { marginTop: space.s },
  offer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    padding: space.l,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.shell },
  words: { flex: 1 },
});

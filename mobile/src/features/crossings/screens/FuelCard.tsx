import { useNavigation } from '@react-navigation/native';
import { fuelAcross } from '@sulear/core/estimate';
import type { Sides } from '@sulear/core/itinerary';
import type { Trip } from '@sulear/core/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../../../components/ui/Badge';
import { Card } from '../../../components/ui/Card';
import { Column } from '../../../components/ui/Column';
import { Icon } from '../../../components/ui/Icon';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { useFormat } from '../../../i18n/format';
import { useRates } from '../../money';

interface FuelCardProps {
  trip: Trip;
  sides: Sides;
  /** It has been crossed, so advice comes too late. */
  behind: boolean;
}

export function FuelCard({ trip, sides, behind }: FuelCardProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const rates = useRates(cached => cached?.rates ?? null);
  const { prices, dryKm, advice } = fuelAcross(trip, sides, rates);
  if (prices.length === 0 && dryKm === null) {
    return null;
  }
  return (
    <Card testID="fuel">
      <Text role="heading" variant="section">
        {t('crossings.fuel.title')}
      </Text>
      {advice && !behind && (
        <Column>
          <Text variant="cardTitle">{t(`crossings.fuel.${advice.fill}`)}</Text>
          {advice.tankSavesBRL !== null && (
            <Text variant="caption">
              {t('crossings.fuel.saves', { amount: format.roundMoney(advice.tankSavesBRL) })}
            </Text>
          )}
        </Column>
      )}
      <Row style={styles.prices}>
        {prices.map(({ countryCode, perLitreBRL, referenceDate, localPlatesOnly }) => (
          <Touchable
            key={countryCode}
            onPress={() => navigation.navigate('FuelPrice', { tripId: trip.id, countryCode })}
            style={styles.price}>
            <Text>{format.country(countryCode)}</Text>
            <Row gap="xs">
              <Text variant="strong">
                {t('crossings.fuel.perLitre', { price: format.money(perLitreBRL) })}
              </Text>
              <Icon name="pencil-outline" size={14} color="muted" />
            </Row>
            <Text variant="caption">
              {referenceDate
                ? t('crossings.fuel.reference', { month: format.month(referenceDate) })
                : t('crossings.fuel.own')}
            </Text>
            {localPlatesOnly && (
              <Text variant="caption" color="warning">
                {t('fuel.caveats.BO')}
              </Text>
            )}
          </Touchable>
        ))}
      </Row>
      {dryKm !== null && (
        <Row>
          <Badge
            tone="warning"
            icon="gas-station-outline"
            label={t('crossings.fuel.dry', { km: format.km(dryKm) })}
          />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ prices: { alignItems: 'flex-start' }, price: { flex: 1 } });

import { useNavigation } from '@react-navigation/native';
import { lodgingCostBRL, type Payable } from '@sulear/core/estimate';
import { straightLineKm } from '@sulear/core/geo';
import type { Dated, Stay } from '@sulear/core/itinerary';
import { HOME_CURRENCY } from '@sulear/core/money';
import type { Decimal } from '@sulear/core/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LODGING_ICONS } from '../../../components/trips/lodging-icons';
import { stopName } from '../../../components/trips/stop-name';
import { Badge } from '../../../components/ui/Badge';
import { Column } from '../../../components/ui/Column';
import { Icon } from '../../../components/ui/Icon';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { useFormat } from '../../../i18n/format';
import { facts, useRouteWords } from '../../../i18n/route-words';
import { colors, radius, space } from '../../../theme';

interface StaySummaryProps {
  stay: Stay;
  from: Dated | null;
  payable?: Payable;
  /** What the expenses hold for it, if it was logged. */
  loggedBRL: Decimal | null;
}

/** What an entry is, when and for how much. It opens the entry's form. */
export function StaySummary({
  stay: { lodging, stop, nearestStop, roadNight, isSkipped },
  from,
  payable,
  loggedBRL,
}: StaySummaryProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useRouteWords();
  const navigation = useNavigation();
  const { id, tripId, type, name, nights, cost, currency, notes } = lodging;
  const costBRL = lodgingCostBRL(lodging);
  const free = Number(cost) === 0;

  return (
    <Touchable
      onPress={() => navigation.navigate('LodgingForm', { tripId, lodgingId: id })}
      style={styles.summary}>
      <View style={styles.emblem}>
        <Icon name={LODGING_ICONS[type]} size={18} color="onShell" />
      </View>
      <Column grow style={styles.lines}>
        <Text variant="cardTitle">{name}</Text>
        <Text variant="caption">
          {facts(
            t(`lodging.types.${type}`),
            nights > 0 ? t('common.nights', { count: nights }) : t('lodging.option'),
            stop ? stopName(stop) !== name && stopName(stop) : roadNight && t('lodging.onTheRoad'),
            from && words.when(from),
          )}
        </Text>
        {cost !== null && (
          <Row wrap>
            <Text variant="strong">
              {free ? t('lodging.free') : format.roundMoney(cost, currency)}
            </Text>
            {!free && costBRL !== null && currency !== HOME_CURRENCY && (
              <Text variant="caption">{format.money(costBRL)}</Text>
            )}
          </Row>
        )}
        {loggedBRL !== null && (
          <Row>
            <Badge
              icon={payable ? undefined : 'check'}
              label={
                loggedBRL === costBRL
                  ? t('lodging.logged')
                  : t('lodging.loggedOther', { amount: format.money(loggedBRL) })
              }
            />
          </Row>
        )}
        {loggedBRL !== null && payable?.owed ? (
          <Text variant="caption" color="warning">
            {t('lodging.owed', { amount: format.roundMoney(payable.owed, currency) })}
          </Text>
        ) : null}
        {!stop && nearestStop && (
          <Text variant="caption" color={roadNight ? 'muted' : 'warning'}>
            {isSkipped
              ? t('lodging.skipped')
              : t('lodging.far', { km: format.km(straightLineKm(lodging, nearestStop.stop)) })}
          </Text>
        )}
        {notes ? <Text numberOfLines={3}>{notes}</Text> : null}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, flexDirection: 'row', alignItems: 'flex-start', gap: space.m },
  emblem: { padding: 5, borderRadius: radius.badge, backgroundColor: colors.shell },
  lines: { gap: 2 },
});

import { useNavigation } from '@react-navigation/native';
import { dayOfPayment, type Payable } from '@sulear/core/estimate';
import type { Dated, Stay } from '@sulear/core/itinerary';
import { sumBRL } from '@sulear/core/money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { NavigateButton } from '../../../components/trips/NavigateButton';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { attempt } from '../../../components/ui/feedback';
import type { IconName } from '../../../components/ui/Icon';
import { IconButton } from '../../../components/ui/IconButton';
import { Row } from '../../../components/ui/Row';
import { useToday } from '../../../platform/today';
import { space } from '../../../theme';
import type { TripView } from '../../trips';
import { logAsExpense, makeStopOf } from '../actions';
import { StaySummary } from './StaySummary';

interface StayCardProps extends TripView {
  stay: Stay;
  from: Dated | null;
  /** Set while something is owed on it. */
  payable?: Payable;
  onShowOnMap: () => void;
}

export function StayCard({
  content,
  itinerary,
  stay,
  from,
  payable,
  onShowOnMap,
}: StayCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { lodging } = stay;
  const logged = content.expenses.filter(({ lodgingId }) => lodgingId === lodging.id);
  const loggedBRL = logged.length > 0 ? sumBRL(logged.map(({ amountBRL }) => amountBRL)) : null;
  const isWhollyOwed = Boolean(payable?.owed) && loggedBRL === null;
  const isAhead = !stay.stop?.behind && (!from?.date || from.date > today);
  const log = (): Promise<boolean> =>
    attempt(logAsExpense(lodging, dayOfPayment(itinerary, lodging.id, today)));
  const pay = (deposit: boolean): void =>
    navigation.navigate('ExpenseForm', { tripId: lodging.tripId, paysFor: lodging.id, deposit });

  const action = (icon: IconName, label: string, onPress: () => unknown): ReactNode => (
    <Button
      small
      look="outline"
      icon={icon}
      label={label}
      onPress={onPress}
      style={styles.action}
    />
  );

  return (
    <Card testID="stay" style={styles.card}>
      <Row gap="xs" style={styles.top}>
        <StaySummary stay={stay} from={from} payable={payable} loggedBRL={loggedBRL} />
        <IconButton
          icon="map-marker-outline"
          label={t('lodging.showOnMap', { name: lodging.name })}
          onPress={onShowOnMap}
          style={styles.corner}
        />
      </Row>
      <Row wrap style={styles.actions}>
        <NavigateButton place={lodging} style={styles.action} />
        {payable &&
          action(
            'cash-plus',
            t(loggedBRL ? 'lodging.payBalance' : 'lodging.logExpense'),
            isWhollyOwed ? log : () => pay(false),
          )}
        {isWhollyOwed && isAhead && action('cash-clock', t('lodging.payDeposit'), () => pay(true))}
        {!stay.stop &&
          !stay.isSkipped &&
          action('map-marker-plus-outline', t('lodging.makeStop'), () =>
            attempt(makeStopOf(lodging, itinerary)),
          )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: space.s, gap: space.m },
  top: { alignItems: 'flex-start' },
  corner: { marginTop: -space.s, marginRight: -space.s },
  actions: { rowGap: space.s },
  action: { flexGrow: 1, paddingHorizontal: space.s },
});

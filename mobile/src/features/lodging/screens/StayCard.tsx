import { lodgingCostBRL } from '@sulear/core/estimate';
import type { Stay } from '@sulear/core/itinerary';
import { sumBRL } from '@sulear/core/money';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { NavigateButton } from '../../../components/trips/NavigateButton';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { attempt } from '../../../components/ui/feedback';
import type { IconName } from '../../../components/ui/Icon';
import { IconButton } from '../../../components/ui/IconButton';
import { Row } from '../../../components/ui/Row';
import { space } from '../../../theme';
import type { TripView } from '../../trips';
import { logAsExpense, makeStopOf } from '../actions';
import { StaySummary } from './StaySummary';

interface StayCardProps extends TripView {
  stay: Stay;
  onShowOnMap: () => void;
}

export function StayCard({ content, itinerary, stay, onShowOnMap }: StayCardProps): ReactNode {
  const { t } = useTranslation();
  const underWay = useRef(false);
  const { lodging } = stay;
  const logged = content.expenses.filter(({ lodgingId }) => lodgingId === lodging.id);
  const loggedBRL = logged.length > 0 ? sumBRL(logged.map(({ amountBRL }) => amountBRL)) : null;
  const payable = loggedBRL === null && Number(lodgingCostBRL(lodging)) > 0;

  async function runOnce(run: () => Promise<unknown>): Promise<void> {
    if (!underWay.current) {
      underWay.current = true;
      await attempt(run());
      underWay.current = false;
    }
  }

  const action = (icon: IconName, label: string, run: () => Promise<unknown>): ReactNode => (
    <Button
      small
      look="outline"
      icon={icon}
      label={label}
      onPress={() => runOnce(run)}
      style={styles.action}
    />
  );

  return (
    <Card testID="stay" style={styles.card}>
      <Row gap="xs" style={styles.top}>
        <StaySummary stay={stay} loggedBRL={loggedBRL} />
        <IconButton
          icon="map-marker-outline"
          label={t('lodging.showOnMap', { name: lodging.name })}
          onPress={onShowOnMap}
          style={styles.corner}
        />
      </Row>
      <Row wrap style={styles.actions}>
        <NavigateButton place={lodging} style={styles.action} />
        {payable && action('cash-plus', t('lodging.logExpense'), () => logAsExpense(lodging))}
        {!stay.stop &&
          action('map-marker-plus-outline', t('lodging.makeStop'), () =>
            makeStopOf(lodging, itinerary),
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

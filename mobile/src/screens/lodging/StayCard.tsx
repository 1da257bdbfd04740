import { lodgingCostBRL } from '@sulear/core/estimate';
import type { Stay } from '@sulear/core/itinerary';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { NavigateButton } from '../../components/trips/NavigateButton';
import type { TripView } from '../../components/trips/WithTrip';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { IconButton } from '../../components/ui/IconButton';
import { Row } from '../../components/ui/Row';
import { attempt } from '../../stores/feedback';
import { logAsExpense } from '../../stores/lodgings';
import { radius, space } from '../../theme';
import { FarStayOffer } from './FarStayOffer';
import { StaySummary } from './StaySummary';

interface StayCardProps extends TripView {
  stay: Stay;
  onShowOnMap: () => void;
}

export function StayCard({ content, plan, stay, onShowOnMap }: StayCardProps): ReactNode {
  const { t } = useTranslation();
  const { lodging } = stay;
  const logged = content.expenses.some(({ lodgingId }) => lodgingId === lodging.id);
  const payable = !logged && Number(lodgingCostBRL(lodging)) > 0;
  return (
    <Card testID="stay" style={styles.card}>
      <StaySummary stay={stay} logged={logged} />
      {!stay.stop && <FarStayOffer stay={stay} plan={plan} />}
      <Row wrap style={styles.actions}>
        <IconButton
          look="outline"
          icon="map-marker-outline"
          label={t('lodging.showOnMap', { name: lodging.name })}
          onPress={onShowOnMap}
          style={styles.square}
        />
        <NavigateButton place={lodging} style={styles.action} />
        {payable && (
          <Button
            small
            look="outline"
            icon="cash-plus"
            label={t('lodging.logExpense')}
            onPress={() => attempt(logAsExpense(lodging))}
            style={styles.action}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: space.s, gap: space.m },
  actions: { rowGap: space.s },
  action: { flexGrow: 1 },
  square: { borderRadius: radius.field },
});

import { localDay } from '@sulear/core/calendar';
import { readiness } from '@sulear/core/checklist';
import { statusOf, todayOf } from '@sulear/core/itinerary';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { TripMap } from '../../../components/map/TripMap';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { useBottomClearance } from '../../../components/ui/use-content-padding';
import { colors, radius, space } from '../../../theme';
import { BudgetBar } from '../../costs';
import { showOfflineMaps, useMapsStatus } from '../../offline-maps';
import { showTrip, type TripView } from '../../trips';
import { NextStop } from './NextStop';
import { ReadinessLink } from './ReadinessLink';

// The map takes the height that the rest of Home leaves, so that its buttons stay in sight.
const BESIDE_THE_MAP = 480;
const LEAST_MAP = 140;

export function ActiveTripCard(view: TripView): ReactNode {
  const { t } = useTranslation();
  const { trip, checklist } = view.content;
  const { percent } = readiness(checklist);
  const { top } = useSafeAreaInsets();
  const maps = useMapsStatus(view);
  const mapHeight = useSafeAreaFrame().height - top - useBottomClearance() - BESIDE_THE_MAP;

  return (
    <View style={styles.card}>
      <Touchable onPress={() => showTrip(trip.id)}>
        {mapHeight >= LEAST_MAP && (
          <View aria-hidden style={[styles.map, { height: mapHeight }]}>
            <TripMap itinerary={view.itinerary} />
          </View>
        )}
        <View style={styles.heading}>
          <TripStage {...view} />
          <Text variant="drawerTitle">{trip.name}</Text>
          {view.itinerary.legs.length === 0 && <Text>{t('home.addStops')}</Text>}
        </View>
      </Touchable>
      <NextStop
        itinerary={view.itinerary}
        underWay={statusOf(view.content, localDay()) === 'active'}
      />
      <Touchable onPress={() => showTrip(trip.id, 'costs')} style={styles.budget}>
        <BudgetBar {...view} />
      </Touchable>
      <Row spread wrap style={styles.links}>
        <ReadinessLink
          icon="car-wrench"
          label={t('home.vehicle', { percent })}
          ready={percent === 100}
          onPress={() => showTrip(trip.id, 'vehicle')}
        />
        <ReadinessLink
          icon="download-outline"
          label={t(`offlineMaps.status.${maps}`)}
          ready={maps === 'ready'}
          onPress={() => showOfflineMaps(trip.id)}
        />
      </Row>
    </View>
  );
}

/** "Day 2 of 9", "Leaves in 12 days", or else the status. */
function TripStage(view: TripView): ReactNode {
  const { t } = useTranslation();
  const status = statusOf(view.content, localDay());
  const { day, startsIn: count } = todayOf(view, localDay());
  const underWay = status === 'active' && day && { day: day.day, of: view.itinerary.totals.days };
  const waiting =
    count > 0 && status !== 'done' ? t('home.leavesIn', { count }) : t(`trips.statuses.${status}`);
  return <Text variant="section">{underWay ? t('home.dayOf', underWay) : waiting}</Text>;
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    borderRadius: radius.drawer,
    borderWidth: 1,
    borderColor: colors.shellHairline,
    backgroundColor: colors.sheet,
  },
  map: { margin: -1, pointerEvents: 'none' },
  heading: { gap: space.xs, padding: space.l, paddingBottom: space.m },
  budget: { justifyContent: 'center', paddingHorizontal: space.l },
  links: { paddingHorizontal: space.l, paddingBottom: space.xs },
});

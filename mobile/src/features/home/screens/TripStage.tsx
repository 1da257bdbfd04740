import { daysBetween, localDay } from '@sulear/core/calendar';
import { dayOfTrip } from '@sulear/core/itinerary';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../../components/ui/Text';
import type { TripView } from '../../trips/trip-view';

/** "Day 2 of 9", "Leaves in 12 days", or else the status. */
export function TripStage({ content: { trip }, plan }: TripView): ReactNode {
  const { t } = useTranslation();
  const today = localDay();
  const underWay = trip.status === 'active' && dayOfTrip(plan, today);
  const count = trip.status === 'planning' ? daysBetween(today, trip.startDate ?? today) : 0;
  const waiting = count > 0 ? t('home.leavesIn', { count }) : t(`trips.statuses.${trip.status}`);
  return <Text variant="section">{underWay ? t('home.dayOf', underWay) : waiting}</Text>;
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { dayName } from '../../../components/trips/stop-name';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Screen } from '../../../components/ui/Screen';
import { RoadDetail } from '../../leg-detail';
import { tripScreen, type TripView } from '../../trips';

export const DayScreen = tripScreen(OpenedDay);

function OpenedDay({ day: number, itinerary }: TripView & { day: number }): ReactNode {
  const { t } = useTranslation();
  const day = itinerary.days[number - 1];
  if (day?.slices.length) {
    return (
      <RoadDetail title={dayName(day)} itinerary={itinerary} slices={day.slices} travel={day} />
    );
  }
  return (
    <Screen title={t('routeWords.day', { day: number })} leave="back">
      <EmptyState icon="calendar-blank-outline" message={day ? dayName(day) : t('days.gone')} />
    </Screen>
  );
}

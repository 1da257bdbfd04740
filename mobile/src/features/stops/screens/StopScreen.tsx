import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Screen } from '../../../components/ui/Screen';
import { tripScreen, type TripView } from '../../trips';
import { StopForm } from './StopForm';

export const StopScreen = tripScreen(OpenedStop);

function OpenedStop({ itinerary, stopId }: TripView & { stopId: string }): ReactNode {
  const { t } = useTranslation();
  // As it was when opened, so that what is typed outlives a deletion on another phone.
  const [planned] = useState(() => itinerary.stops.find(({ stop }) => stop.id === stopId));
  return planned ? (
    <StopForm planned={planned} itinerary={itinerary} />
  ) : (
    <Screen title={t('trips.segments.route')} leave="close">
      <EmptyState icon="trash-can-outline" message={t('stopForm.gone')} />
    </Screen>
  );
}

import type { PlannedStop } from '@sulear/core/itinerary';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Screen } from '../../../components/ui/Screen';
import { tripScreen, type TripView } from '../../trips';
import { NightsForm } from './NightsForm';
import { StopForm } from './StopForm';

interface StopParams extends TripView {
  stopId: string;
}

export const StopScreen = tripScreen((props: StopParams & { focus?: 'note' }) => (
  <OpenedStop {...props}>{planned => <StopForm {...props} planned={planned} />}</OpenedStop>
));

export const NightsScreen = tripScreen((props: StopParams) => (
  <OpenedStop {...props}>{planned => <NightsForm planned={planned} />}</OpenedStop>
));

function OpenedStop({
  itinerary,
  stopId,
  children,
}: StopParams & { children: (planned: PlannedStop) => ReactNode }): ReactNode {
  const { t } = useTranslation();
  // As it was when opened, so that what is typed outlives a deletion on another phone.
  const [planned] = useState(() => itinerary.stops.find(({ stop }) => stop.id === stopId));
  return planned ? (
    children(planned)
  ) : (
    <Screen title={t('trips.segments.route')} leave="close">
      <EmptyState icon="trash-can-outline" message={t('stopForm.gone')} />
    </Screen>
  );
}

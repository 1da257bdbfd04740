import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Screen } from '../../../components/ui/Screen';
import { ScrollContent } from '../../../components/ui/ScrollContent';
import { tripScreen, type TripView } from '../../trips';
import { OfflineMaps } from './OfflineMaps';

function MapsOrHint(trip: TripView): ReactNode {
  const { t } = useTranslation();
  if (trip.itinerary.stops.length > 0) {
    return <OfflineMaps {...trip} />;
  }
  return (
    <Screen title={t('offlineMaps.title')} leave="back">
      <ScrollContent>
        <EmptyState icon="map-marker-path" message={t('offlineMaps.noStops')} />
      </ScrollContent>
    </Screen>
  );
}

export const OfflineMapsScreen = tripScreen(MapsOrHint);

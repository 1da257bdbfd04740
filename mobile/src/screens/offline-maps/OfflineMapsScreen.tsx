import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { WithTrip } from '../../components/trips/WithTrip';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { OfflineMaps } from './OfflineMaps';

export function OfflineMapsScreen({ route }: StaticScreenProps<{ tripId: string }>): ReactNode {
  const { t } = useTranslation();
  return (
    <WithTrip tripId={route.params.tripId}>
      {trip =>
        trip.plan.stops.length > 0 ? (
          <OfflineMaps {...trip} />
        ) : (
          <Screen title={t('offlineMaps.title')} leave="back">
            <ScrollContent>
              <EmptyState icon="map-marker-path" message={t('offlineMaps.noStops')} />
            </ScrollContent>
          </Screen>
        )
      }
    </WithTrip>
  );
}

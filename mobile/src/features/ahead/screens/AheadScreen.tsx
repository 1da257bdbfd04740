import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Screen } from '../../../components/ui/Screen';
import { ScrollContent } from '../../../components/ui/ScrollContent';
import { showTrip, tripScreen } from '../../trips';
import { AheadList, type AheadListProps } from './AheadList';

function Ahead(view: AheadListProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('ahead.title')} leave="back">
      {view.itinerary.stops.length > 0 ? (
        <AheadList {...view} />
      ) : (
        <ScrollContent>
          <EmptyState icon="map-marker-path" message={t('ahead.noStops')}>
            <Button label={t('ahead.openRoute')} onPress={() => showTrip(view.content.trip.id)} />
          </EmptyState>
        </ScrollContent>
      )}
    </Screen>
  );
}

export const AheadScreen = tripScreen(Ahead);

import type { StaticScreenProps } from '@react-navigation/native';
import type { Leg } from '@sulear/core/itinerary';
import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Screen } from '../../../components/ui/Screen';
import { showTrip, tripScreen, type TripView } from '../../trips';

export interface LegView extends TripView {
  leg: Leg;
}

/** Makes a screen about the leg that leaves a stop, which another phone may take away. */
export function legScreen(
  Content: ComponentType<LegView>,
): (props: StaticScreenProps<{ tripId: string; stopId: string }>) => ReactNode {
  return tripScreen(function WithLeg({ stopId, ...view }: TripView & { stopId: string }) {
    const { t } = useTranslation();
    const leg = view.itinerary.legs.find(({ from }) => from.stop.id === stopId);
    if (leg) {
      return <Content key={`${stopId} ${leg.to.stop.id}`} {...view} leg={leg} />;
    }
    return (
      <Screen title={t('legDetail.title')} leave="back">
        <EmptyState icon="map-marker-path" message={t('legDetail.gone')}>
          <Button
            look="plain"
            label={t('legDetail.backToRoute')}
            onPress={() => showTrip(view.content.trip.id)}
          />
        </EmptyState>
      </Screen>
    );
  });
}

import type { Place } from '@sulear/core/contract';
import { bestInsertion } from '@sulear/core/itinerary';
import type { Point } from '@sulear/core/records';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { stopName } from '../../../components/trips/stop-name';
import { Button } from '../../../components/ui/Button';
import { Column } from '../../../components/ui/Column';
import { useFormat } from '../../../i18n/format';
import { PlaceCard, type PickedPlace } from '../../places';
import type { TripView } from '../../trips';
import { PlacementButton } from './PlacementButton';
import { addAndAnnounce } from './stop-actions';

interface AddStopCardProps extends TripView {
  spot: Place | Point;
  onClose: () => void;
  onCover: (height: number) => void;
}

const LEAST_DETOUR_KM = 20;

export function AddStopCard({ content, itinerary, spot, ...card }: AddStopCardProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { stops } = itinerary;
  const { index: best, addedKm } = useMemo(() => bestInsertion(itinerary, spot), [itinerary, spot]);

  function add(place: PickedPlace, index?: number): void {
    card.onClose();
    void addAndAnnounce(content.trip.id, place, index);
  }

  return (
    <PlaceCard spot={spot} stops={stops} {...card}>
      {place =>
        best === stops.length ? (
          <Button icon="plus" label={t('stops.addStop')} onPress={() => add(place)} />
        ) : (
          <Column gap="s">
            <PlacementButton
              leading
              icon="map-marker-plus-outline"
              label={t('stops.addOnTheWay')}
              detail={t('stops.between', {
                from: stopName(stops[best - 1]!),
                to: stopName(stops[best]!),
              })}
              note={
                addedKm >= LEAST_DETOUR_KM
                  ? t('stops.detour', { km: format.km(addedKm) })
                  : undefined
              }
              onPress={() => add(place, best)}
            />
            <PlacementButton
              icon="flag-checkered"
              label={t('stops.addAtEnd')}
              detail={t('stops.after', { name: stopName(stops.at(-1)!) })}
              onPress={() => add(place)}
            />
          </Column>
        )
      }
    </PlaceCard>
  );
}

import type { Place } from '@sulear/core/contract';
import { slotsFor } from '@sulear/core/itinerary';
import type { Point } from '@sulear/core/records';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { stopName } from '../../../components/trips/stop-name';
import { Button } from '../../../components/ui/Button';
import { Column } from '../../../components/ui/Column';
import { useFormat } from '../../../i18n/format';
import { space } from '../../../theme';
import { PlaceCard, type PickedPlace } from '../../places';
import type { TripView } from '../../trips';
import { PlacementButton } from './PlacementButton';
import { SlotPicker } from './SlotPicker';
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
  const slots = useMemo(() => slotsFor(itinerary, spot), [itinerary, spot]);
  const { index: best, addedKm } = slots[0]!;
  const [picked, setPicked] = useState<{ spot: Point; index: number }>();
  const pick = (index: number): void => setPicked({ spot, index });

  function add(place: PickedPlace, index?: number): void {
    card.onClose();
    void addAndAnnounce(content.trip.id, place, index);
  }

  const renderOffers = (place: PickedPlace): ReactNode =>
    best === stops.length ? (
      <Button icon="plus" label={t('stops.addStop')} onPress={() => add(place)} />
    ) : (
      <>
        <PlacementButton
          leading
          icon="map-marker-plus-outline"
          label={t('stops.addOnTheWay')}
          detail={t('stops.between', {
            from: stopName(stops[best - 1]!),
            to: stopName(stops[best]!),
          })}
          note={
            addedKm >= LEAST_DETOUR_KM ? t('stops.detour', { km: format.km(addedKm) }) : undefined
          }
          onPress={() => add(place, best)}
        />
        <PlacementButton
          icon="flag-checkered"
          label={t('stops.addAtEnd')}
          detail={t('stops.after', { name: stopName(stops.at(-1)!) })}
          onPress={() => add(place)}
        />
      </>
    );

  return (
    <PlaceCard spot={spot} stops={stops} {...card}>
      {place =>
        picked?.spot === spot ? (
          <Column gap="s">
            <SlotPicker itinerary={itinerary} slots={slots} index={picked.index} onChange={pick} />
            <Button
              icon="plus"
              label={t('stops.addStop')}
              onPress={() => add(place, picked.index)}
            />
          </Column>
        ) : (
          <Column gap="s">
            {renderOffers(place)}
            {stops.length > 1 && (
              <Button
                small
                look="plain"
                icon="swap-vertical"
                label={t('stops.pickSlot')}
                onPress={() => pick(best)}
                style={styles.pick}
              />
            )}
          </Column>
        )
      }
    </PlaceCard>
  );
}

const styles = StyleSheet.create({ pick: { marginTop: -space.s, marginBottom: -space.l } });

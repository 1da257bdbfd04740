import { useNavigation } from '@react-navigation/native';
import type { Place } from '@sulear/core/contract';
import type { Point } from '@sulear/core/records';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { frameAround } from '../../../components/map/camera';
import { NO_ROUTE } from '../../../components/map/route-shapes';
import { TripMap } from '../../../components/map/TripMap';
import { Button } from '../../../components/ui/Button';
import { Column } from '../../../components/ui/Column';
import { useBottomClearance } from '../../../components/ui/use-content-padding';
import { useSceneryInSight } from '../../offline-maps';
import { usePlaceRequest } from './pick-place';
import { PlaceCard } from './PlaceCard';
import { SearchPill, usePillClearance } from './SearchPill';

export function PlacePickerScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { title, itinerary = NO_ROUTE, around, near, among, resolve } = usePlaceRequest()!;
  const [focus, setFocus] = useState(around ? frameAround(around) : null);
  const [spot, setSpot] = useState<Place | Point | null>(null);
  const [cardCover, setCardCover] = useState(0);
  const { underlay, onView } = useSceneryInSight();
  const covered = {
    top: usePillClearance(),
    bottom: Math.max(useBottomClearance(), spot ? cardCover : 0),
  };

  useEffect(
    () => navigation.addListener('beforeRemove', () => resolve(null)),
    [navigation, resolve],
  );

  return (
    <Column grow role="dialog" aria-label={title}>
      <TripMap
        itinerary={itinerary}
        covered={covered}
        focus={focus}
        spot={spot}
        underlays={[underlay]}
        onFocus={setFocus}
        onView={onView}
        onPress={point => setSpot(point)}
      />
      {spot && (
        <PlaceCard
          spot={spot}
          stops={itinerary.stops}
          onClose={() => setSpot(null)}
          onCover={setCardCover}>
          {place => (
            <Button
              label={t('places.use')}
              onPress={() => {
                resolve(place);
                navigation.goBack();
              }}
            />
          )}
        </PlaceCard>
      )}
      <SearchPill
        near={around ?? near}
        among={among ?? itinerary.stops.map(({ stop }) => stop)}
        onBack={() => navigation.goBack()}
        onChoose={chosen => {
          setSpot(chosen);
          setFocus(frameAround(chosen));
        }}
      />
    </Column>
  );
}

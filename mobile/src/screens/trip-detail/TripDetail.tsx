import type { Bbox } from '@sulear/core/geo';
import { useState, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { DrawerRest } from '../../components/map/Drawer';
import { MapWithDrawer } from '../../components/map/MapWithDrawer';
import { TripMap } from '../../components/map/TripMap';
import type { TripView } from '../../components/trips/WithTrip';
import { CapsuleBar } from '../../components/ui/CapsuleBar';
import { Text } from '../../components/ui/Text';
import { TRIP_SEGMENTS, type TripSegment } from '../../navigation/show-trip';
import { CostsSegment } from '../costs/CostsSegment';
import { LodgingSegment } from '../lodging/LodgingSegment';
import { RouteSegment } from '../route/RouteSegment';
import { VehicleSegment } from '../vehicle/VehicleSegment';
import type { SegmentProps } from './segment-props';

interface TripDetailProps extends TripView {
  segment: TripSegment;
  onSegment: (segment: TripSegment) => void;
}

const SEGMENTS: Record<TripSegment, { Content: ComponentType<SegmentProps>; rest: DrawerRest }> = {
  route: { Content: RouteSegment, rest: 'middle' },
  costs: { Content: CostsSegment, rest: 'full' },
  lodging: { Content: LodgingSegment, rest: 'middle' },
  vehicle: { Content: VehicleSegment, rest: 'full' },
};

export function TripDetail({ content, plan, segment, onSegment }: TripDetailProps): ReactNode {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const [rests, setRests] = useState<Partial<Record<TripSegment, DrawerRest>>>({});
  const [focus, setFocus] = useState<Bbox | null>(null);
  const { Content } = SEGMENTS[segment];
  const rest = rests[segment] ?? SEGMENTS[segment].rest;
  const setRest = (next: DrawerRest): void => setRests({ ...rests, [segment]: next });

  function showOnMap(place: Bbox): void {
    setFocus(place);
    setRest(rest === 'full' ? 'middle' : rest);
  }

  return (
    <MapWithDrawer
      rest={rest}
      onRest={setRest}
      renderMap={bottom => (
        <TripMap plan={plan} covered={{ top, bottom }} focus={focus} onFocus={setFocus} />
      )}
      header={
        <>
          <Text role="heading" variant="drawerTitle" numberOfLines={1}>
            {content.trip.name}
          </Text>
          <CapsuleBar
            items={TRIP_SEGMENTS.map(key => ({ key, label: t(`trips.segments.${key}`) }))}
            selected={segment}
            onSelect={onSegment}
          />
        </>
      }>
      <Content content={content} plan={plan} onShowOnMap={showOnMap} />
    </MapWithDrawer>
  );
}

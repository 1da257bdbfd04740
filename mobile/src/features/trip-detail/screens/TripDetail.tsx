import { useNavigation } from '@react-navigation/native';
import type { Bbox } from '@sulear/core/geo';
import type { Point } from '@sulear/core/records';
import type { Feature } from 'geojson';
import {
  Fragment,
  useCallback,
  useMemo,
  useState,
  type ComponentType,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import type { DrawerRest } from '../../../components/map/Drawer';
import { FloatingBack } from '../../../components/map/FloatingBack';
import { MapWithDrawer } from '../../../components/map/MapWithDrawer';
import { TripMap } from '../../../components/map/TripMap';
import { CapsuleBar } from '../../../components/ui/CapsuleBar';
import { Column } from '../../../components/ui/Column';
import { space } from '../../../theme';
import { CostsSegment } from '../../costs';
import { useSampleRoads } from '../../legs';
import { LodgingSegment, useLodgingPins } from '../../lodging';
import { useSavedScenery } from '../../offline-maps';
import { SearchPill, usePillClearance } from '../../places';
import { useMyPosition } from '../../position';
import { RouteSegment, SampleRoadsBadge } from '../../route';
import { addAndAnnounce, AddStopCard, useStopOffer, useStopPinTaps } from '../../stops';
import {
  TRIP_SEGMENTS,
  type MapContext,
  type MapExtra,
  type SegmentProps,
  type TripSegment,
  type TripView,
} from '../../trips';
import { VehicleSegment } from '../../vehicle';
import { TripHeader } from './TripHeader';
import { TripMenu } from './TripMenu';

interface TripDetailProps extends TripView {
  segment: TripSegment;
  onSegment: (segment: TripSegment) => void;
}

const ROOM_FOR_MAP_AND_LIST = 700;

interface Segment {
  Content: ComponentType<SegmentProps>;
  rest: DrawerRest;
  /** On a screen with no room for both the map and the list. */
  crampedRest: DrawerRest;
}

const SEGMENTS: Record<TripSegment, Segment> = {
  route: { Content: RouteSegment, rest: 'middle', crampedRest: 'low' },
  costs: { Content: CostsSegment, rest: 'full', crampedRest: 'full' },
  lodging: { Content: LodgingSegment, rest: 'middle', crampedRest: 'full' },
  vehicle: { Content: VehicleSegment, rest: 'full', crampedRest: 'full' },
};

/** They are drawn from the first up, and offered a tap in the same order. */
function useMapExtras(context: MapContext): MapExtra[] {
  return [
    useSavedScenery(context),
    useLodgingPins(context),
    useStopPinTaps(context),
    useMyPosition(context),
  ];
}

export function TripDetail({ segment, onSegment, ...view }: TripDetailProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const top = usePillClearance();
  const [rests, setRests] = useState<Partial<Record<TripSegment, DrawerRest>>>({});
  const [focus, setFocus] = useState<Bbox | null>(null);
  const offer = useStopOffer(view.itinerary, setFocus);
  const [cardCover, setCardCover] = useState(0);
  const [menuOpen, setMenuOpen] = useState(false);
  const planning = segment === 'route';
  const { Content, ...usual } = SEGMENTS[segment];
  const cramped = useWindowDimensions().height < ROOM_FOR_MAP_AND_LIST;
  // With no leg to list yet, the map is where the work is.
  const starting = planning && view.itinerary.legs.length === 0;
  const rest = rests[segment] ?? (starting ? 'low' : cramped ? usual.crampedRest : usual.rest);
  const setRest = (next: DrawerRest): void => setRests({ ...rests, [segment]: next });
  const sampleRoads = useSampleRoads(view.itinerary.legs) && planning;
  const offered = planning ? offer.spot : null;

  const showOnMap = useCallback(
    (place: Bbox) => {
      setFocus(place);
      setRests(all => ({ ...all, [segment]: rest === 'full' ? 'middle' : rest }));
    },
    [segment, rest],
  );
  const extras = useMapExtras({ ...view, segment, onShowOnMap: showOnMap });

  function pressMap(point: Point, features: Feature[]): void {
    if (extras.some(extra => extra.onPress?.(features))) {
      offer.close();
    } else if (planning) {
      offer.offerTapped(extras.map(extra => extra.placeAt?.(features)).find(Boolean) ?? point);
    }
  }

  const renderMap = (bottom: number): ReactNode => (
    <>
      <TripMap
        itinerary={view.itinerary}
        covered={{ top: top + (sampleRoads ? space.xl : 0), bottom: offered ? cardCover : bottom }}
        focus={focus}
        spot={offered}
        overlays={extras.flatMap(extra => extra.overlays)}
        underlays={extras.flatMap(extra => extra.underlays ?? [])}
        onView={settled => extras.forEach(extra => extra.onView?.(settled))}
        buttons={extras.map(({ button }, index) => (
          <Fragment key={index}>{button}</Fragment>
        ))}
        onFocus={setFocus}
        onPress={pressMap}
      />
      {sampleRoads && <SampleRoadsBadge top={top} />}
      {!planning && rest !== 'full' && <FloatingBack />}
    </>
  );

  const { trip } = view.content;
  const header = useMemo(
    () => (
      <>
        <TripHeader trip={trip} onMore={() => setMenuOpen(true)} />
        <CapsuleBar
          items={TRIP_SEGMENTS.map(key => ({ key, label: t(`trips.segments.${key}`) }))}
          selected={segment}
          onSelect={onSegment}
        />
      </>
    ),
    [t, trip, segment, onSegment],
  );

  return (
    <Column grow>
      <MapWithDrawer
        rest={rest}
        onRest={setRest}
        stowed={offered !== null}
        renderMap={renderMap}
        header={header}>
        <Content {...view} onShowOnMap={showOnMap} />
      </MapWithDrawer>
      {offered && (
        <AddStopCard {...view} spot={offered} onClose={offer.close} onCover={setCardCover} />
      )}
      {planning && rest !== 'full' && (
        <SearchPill
          near={view.content.stops.at(-1)}
          among={view.content.stops}
          onBack={() => navigation.goBack()}
          onChoose={offer.offerFound}
          tripId={view.content.trip.id}
          onQuickAdd={place => addAndAnnounce(view.content.trip.id, place)}
        />
      )}
      {menuOpen && <TripMenu {...view} onClose={() => setMenuOpen(false)} />}
    </Column>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { Bbox } from '@sulear/core/geo';
import {
  courseOf,
  factsOf,
  gapsOn,
  milestonesOf,
  pointOnCourse,
  type Course,
  type FuelGap,
  type Slice,
  type Travel,
} from '@sulear/core/itinerary';
import { partition } from 'es-toolkit/array/partition';
import { useMemo, useState, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { tripBounds } from '../../../components/map/camera';
import type { DrawerRest } from '../../../components/map/Drawer';
import { FloatingBack } from '../../../components/map/FloatingBack';
import { MapWithDrawer } from '../../../components/map/MapWithDrawer';
import type { DrawnRoute } from '../../../components/map/route-shapes';
import { TripMap } from '../../../components/map/TripMap';
import { Notice } from '../../../components/ui/Notice';
import { Row } from '../../../components/ui/Row';
import { TextLink } from '../../../components/ui/TextLink';
import { useContentPadding } from '../../../components/ui/use-content-padding';
import { size, space } from '../../../theme';
import { useSceneryInSight } from '../../offline-maps';
import type { TripView } from '../../trips';
import { useFillUps } from '../fuel';
import { AlongTheWay } from './AlongTheWay';
import { ApproximateReason } from './ApproximateReason';
import { FuelGapCard } from './FuelGapCard';
import { gapBands, gapEnds } from './gap-overlays';
import { HeightProfile } from './HeightProfile';
import { RoadHeader } from './RoadHeader';
import { RoadSummary } from './RoadSummary';

interface RoadDetailProps extends TripView {
  title: string;
  /** Stands over the title. */
  when?: string;
  /** The length of the route to show. Keep it the same array between renders. */
  slices: readonly Slice[];
  travel: Travel;
  map?: Pick<ComponentProps<typeof TripMap>, 'bounds' | 'overlays' | 'underlays' | 'onPress'>;
  /** More badges for the summary. */
  warnings?: ReactNode;
  /** They go between the summary and the profile. */
  children?: ReactNode;
}

function drawnRoute(slices: readonly Slice[]): DrawnRoute {
  const stops = slices.flatMap(({ leg, fromKm, toKm }) => [
    ...(fromKm === 0 ? [leg.from] : []),
    ...(toKm >= leg.course.lengthKm ? [leg.to] : []),
  ]);
  return { stops, slices };
}

/** The screen of a leg, a day or any other length of the route: its map, over what it is like. */
export function RoadDetail({
  title,
  when,
  content,
  itinerary,
  slices,
  travel,
  map,
  warnings,
  children,
}: RoadDetailProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const top = useSafeAreaInsets().top + size.target + space.xs;
  const padding = useContentPadding();
  const [rest, setRest] = useState<DrawerRest>('middle');
  const [focus, setFocus] = useState<Bbox | null>(null);
  const [picked, setPicked] = useState<{ course: Course; atKm: number } | null>(null);
  const course = useMemo(() => courseOf(slices), [slices]);
  const route = useMemo(() => drawnRoute(slices), [slices]);
  const fillUps = useFillUps({ content, itinerary });
  const milestones = useMemo(
    () => milestonesOf(itinerary, slices, [...fillUps.values()].flat()),
    [itinerary, slices, fillUps],
  );
  const gaps = useMemo(() => gapsOn(itinerary, slices), [itinerary, slices]);
  const [strainingGaps, otherGaps] = partition(gaps, gap => gap.spareLitres !== null);
  const drawnGaps = useMemo(() => ({ bands: gapBands(gaps), ends: gapEnds(gaps) }), [gaps]);
  const pickedKm = picked?.course === course ? picked.atKm : null;
  const spot = useMemo(
    () => (pickedKm === null ? null : pointOnCourse(course, pickedKm)),
    [course, pickedKm],
  );
  const scenery = useSceneryInSight();
  const facts = factsOf(course);
  const unanswered = slices.find(({ leg }) => leg.approximate)?.leg;

  function pick(atKm: number): void {
    setPicked(atKm === pickedKm && rest !== 'full' ? null : { course, atKm });
    setRest(rest === 'full' ? 'middle' : rest);
  }

  function frame(length: readonly Slice[]): void {
    setFocus(tripBounds({ stops: [], slices: length }));
    setRest(rest === 'full' ? 'middle' : rest);
  }

  const renderGap = (gap: FuelGap, index: number): ReactNode => (
    <FuelGapCard key={index} gap={gap} onShowOnMap={() => frame(gap.slices)} />
  );

  const renderMap = (bottom: number): ReactNode => (
    <>
      <TripMap
        {...map}
        itinerary={route}
        underlays={[scenery.underlay, ...(map?.underlays ?? []), drawnGaps.bands]}
        overlays={[...(map?.overlays ?? []), drawnGaps.ends]}
        hasFuelGap={gaps.length > 0}
        covered={{ top, bottom }}
        focus={focus}
        spot={spot}
        onFocus={setFocus}
        onView={scenery.onView}
        onPress={(point, features) => {
          setPicked(null);
          map?.onPress?.(point, features);
        }}
      />
      {rest !== 'full' && <FloatingBack />}
    </>
  );

  const header = (
    <RoadHeader
      title={title}
      when={when}
      travel={travel}
      approximate={unanswered !== undefined}
      roads={facts?.mainRoads}
    />
  );

  return (
    <MapWithDrawer rest={rest} onRest={setRest} renderMap={renderMap} header={header}>
      <ScrollView contentContainerStyle={[padding, styles.content]}>
        {unanswered && <ApproximateReason leg={unanswered} />}
        <Row wrap testID="road-summary">
          {facts && <RoadSummary travel={travel} tolls={facts.tolls} />}
          {warnings}
        </Row>
        {!facts && !unanswered && <Notice message={t('legDetail.noFacts')} />}
        {children}
        {strainingGaps.map(renderGap)}
        <HeightProfile course={course} pickedKm={pickedKm} />
        {otherGaps.map(renderGap)}
        <AlongTheWay milestones={milestones} pickedKm={pickedKm} onPick={pick} />
        {itinerary.rangeKm === null && !unanswered && (
          <TextLink
            label={t(content.trip.tankLitres ? 'legDetail.giveConsumption' : 'legDetail.giveTank')}
            onPress={() =>
              navigation.navigate('RouteOptions', { tripId: content.trip.id, only: 'range' })
            }
            style={styles.tank}
          />
        )}
      </ScrollView>
    </MapWithDrawer>
  );
}

const styles = StyleSheet.create({
  tank: { marginTop: 0 },
  content: { gap: space.xs, paddingTop: space.xs },
});

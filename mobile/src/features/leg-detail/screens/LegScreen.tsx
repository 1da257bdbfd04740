import { wholeLeg } from '@sulear/core/itinerary';
import { useMemo, type ReactNode } from 'react';
import { tripBounds } from '../../../components/map/camera';
import { legName } from '../../../components/trips/stop-name';
import { ClosureNotice, closuresOf } from '../../crossings';
import { RoadDetail } from './RoadDetail';
import { useWayChoices } from './use-way-choices';
import { wayAt, wayLines, wayNames } from './way-overlays';
import { WayPicker } from './WayPicker';
import { legScreen, type LegView } from './WithLeg';

export const LegScreen = legScreen(LegDetail);

function LegDetail({ content, itinerary, leg }: LegView): ReactNode {
  const ways = useWayChoices(content, leg);
  const { choices } = ways;
  const slices = useMemo(() => [wholeLeg(leg)], [leg]);
  const drawn = useMemo(() => {
    const others = choices?.filter(choice => !choice.taken) ?? [];
    const legs = [leg, ...others.map(other => other.leg)];
    return {
      underlays: [wayLines(others)],
      overlays: [wayNames(others)],
      bounds: tripBounds({ stops: [leg.from, leg.to], legs }),
    };
  }, [choices, leg]);

  return (
    <RoadDetail
      title={legName(leg)}
      content={content}
      itinerary={itinerary}
      slices={slices}
      travel={leg}
      map={{ ...drawn, onPress: (_, features) => choices?.[wayAt(features)]?.take() }}>
      {closuresOf(leg).map(closure => (
        <ClosureNotice key={closure.id} closure={closure} leg={leg} />
      ))}
      {leg.approximate !== 'noRoad' && <WayPicker trip={content.trip} leg={leg} {...ways} />}
    </RoadDetail>
  );
}

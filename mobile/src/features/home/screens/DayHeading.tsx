import { daysOffPlan, factsOfDay, gapsOn, type Day } from '@sulear/core/itinerary';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DistanceBadge } from '../../../components/trips/DistanceBadge';
import { RoadWarnings } from '../../../components/trips/RoadWarnings';
import { dayName, haltName, stopName } from '../../../components/trips/stop-name';
import { Badge } from '../../../components/ui/Badge';
import { Column } from '../../../components/ui/Column';
import { Icon } from '../../../components/ui/Icon';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { useFormat } from '../../../i18n/format';
import { useRouteWords } from '../../../i18n/route-words';
import { space } from '../../../theme';
import { showDay } from '../../days';
import { useLegs } from '../../legs';
import type { TripView } from '../../trips';

interface DayHeadingProps extends TripView {
  day: Day;
  /** When its drive is. Null when it has none, or that is over. */
  drives: 'today' | 'firstDay' | null;
}

/** Where a day leads, or is spent. It opens the day. */
export function DayHeading({ content, itinerary, day, drives }: DayHeadingProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useRouteWords();
  // New legs come with a new itinerary. Watched here, they would plan a covered Home's old stops too.
  const daysBehind = useMemo(
    () => itinerary && daysOffPlan(content, useLegs.getState()),
    [content, itinerary],
  );
  const { to } = day;
  const via = day.stops.filter(stop => stop !== to && !stop.behind).map(stopName);
  const straining = gapsOn(itinerary, day.slices).filter(gap => gap.spareLitres !== null);
  const goal =
    to.kind === 'stop' || to.town || to.stay
      ? t('home.to', { name: haltName(to) })
      : t('home.towards', { name: stopName(to.leg.to) });

  return (
    <Touchable onPress={() => showDay(content.trip.id, day.day)} style={styles.heading}>
      <Column grow gap="xs">
        <Text variant="button">
          {drives ? `${t(`home.${drives}`)}: ${goal}` : dayName({ ...day, slices: [] })}
        </Text>
        {drives && via.length > 0 && (
          <Text variant="caption" numberOfLines={2}>
            {t('home.via', { names: via.join(', ') })}
          </Text>
        )}
        <Row wrap>
          {drives ? (
            <>
              <DistanceBadge km={day.km} approximate={day.approximate} />
              <Text variant="caption">{format.duration(day.minutes)}</Text>
              <RoadWarnings travel={day} facts={factsOfDay(day)} />
              {straining.map((gap, index) => (
                <Badge
                  key={index}
                  tone="warning"
                  icon="gas-station-outline"
                  label={words.fuelGap(gap)}
                />
              ))}
            </>
          ) : (
            <Text variant="caption">
              {t(day.slices.length > 0 ? 'home.arrivedToday' : 'home.restDay')}
            </Text>
          )}
          {daysBehind !== 0 && (
            <Badge
              icon="clock-outline"
              tone={daysBehind > 0 ? 'warning' : 'neutral'}
              label={t(daysBehind > 0 ? 'home.late' : 'home.early', {
                count: Math.abs(daysBehind),
              })}
            />
          )}
        </Row>
      </Column>
      <Icon name="chevron-right" size={20} color="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.s, paddingBottom: space.m },
});

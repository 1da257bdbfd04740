import { factsOfDay, gapsOn, type Itinerary } from '@sulear/core/itinerary';
import { maxBy } from 'es-toolkit/array/maxBy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DistanceBadge } from '../../../components/trips/DistanceBadge';
import { RoadWarnings } from '../../../components/trips/RoadWarnings';
import { Badge } from '../../../components/ui/Badge';
import { Flag } from '../../../components/ui/Flag';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { useFormat } from '../../../i18n/format';
import { facts, unbroken, useRouteWords } from '../../../i18n/route-words';
import type { DayRow } from '../day-rows';
import { DayWarnings } from './DayWarnings';

interface DayFactsProps {
  itinerary: Itinerary;
  row: DayRow;
}

/** Below this, a town's height matters to nobody. */
const NOTABLE_METRES = 2000;

/** A day's km, hours, roads, borders and warnings. A day behind keeps only the first two. */
export function DayFacts({
  itinerary,
  row: { first: day, last, behind },
}: DayFactsProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useRouteWords();
  const time = format.duration(day.minutes);

  if (day.slices.length === 0) {
    const metres = day.to.metres ?? 0;
    const rest = t('days.rest', { count: last.day - day.day + 1 });
    return (
      <Text variant="caption">
        {facts(rest, metres >= NOTABLE_METRES && format.metres(metres))}
      </Text>
    );
  }
  if (behind) {
    return <Text variant="caption">{facts(words.distance(day.km, day), time)}</Text>;
  }

  const road = factsOfDay(day);
  const gap = maxBy(gapsOn(itinerary, day.slices), ({ km }) => km);
  const isWithinRange = itinerary.rangeKm !== null && gap?.spareLitres === null && !gap.atLeast;
  const borders = day.crossings.filter(crossing => crossing.kind === 'border');
  return (
    <Row wrap>
      <DistanceBadge km={day.km} approximate={day.approximate} />
      <Text variant="caption">{facts(time, road?.mainRoads.map(unbroken).join(', '))}</Text>
      {borders.map(crossing => (
        <Row
          key={crossing.key}
          gap="xs"
          role="img"
          aria-label={t('legDetail.into', { country: words.country(crossing.to) })}>
          <Flag country={crossing.from} />
          <Text variant="caption">→</Text>
          <Flag country={crossing.to} />
        </Row>
      ))}
      <RoadWarnings travel={day} facts={road} />
      <DayWarnings itinerary={itinerary} day={day} />
      {gap && (
        <Row accessible role="img" aria-label={words.fuelGap(gap)} style={styles.gap}>
          <Badge
            tone="warning"
            icon="gas-station-off-outline"
            label={isWithinRange ? format.km(gap.km) : words.fuelGap(gap)}
          />
        </Row>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ gap: { maxWidth: '100%' } });

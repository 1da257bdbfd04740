import type { Leg } from '@sulear/core/itinerary';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DistanceBadge } from '../../../../components/trips/DistanceBadge';
import { Rail } from '../../../../components/trips/Rail';
import { RoadWarnings } from '../../../../components/trips/RoadWarnings';
import { Badge } from '../../../../components/ui/Badge';
import { Row } from '../../../../components/ui/Row';
import { Text } from '../../../../components/ui/Text';
import { useFormat } from '../../../../i18n/format';
import { facts, useRouteWords } from '../../../../i18n/route-words';
import { ApproximateReason, showLeg } from '../../../leg-detail';
import { BeyondSampleRoads } from './BeyondSampleRoads';

interface LegRowProps {
  leg: Leg;
}

/** With no range to strain, a shorter gap is not worth a warning. */
const NOTABLE_GAP_KM = 100;

export function LegRow({ leg }: LegRowProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useRouteWords();
  const countries = leg.through.map(words.country).join(', ');
  const gaps = leg.fuelGaps.filter(gap => gap.spareLitres !== null || gap.km >= NOTABLE_GAP_KM);

  const describeGap = (gap: Leg['fuelGaps'][number]): string =>
    facts(
      t('route.fuelGap', { km: words.atLeast(format.km(gap.km), gap.atLeast) }),
      gap.kmOnLeg < gap.km && t('route.onThisLeg', { km: format.km(gap.kmOnLeg) }),
      gap.spareLitres !== null &&
        t('route.spareLitres', { litres: format.number(gap.spareLitres) }),
    );

  return (
    <>
      <Rail testID="leg" onPress={() => showLeg(leg)}>
        <Row wrap>
          <DistanceBadge km={leg.km} approximate={Boolean(leg.approximate)} />
          <Text variant="caption">
            {facts(format.duration(leg.minutes), countries && t('route.through', { countries }))}
          </Text>
          {leg.longDayMinutes !== null && (
            <Badge
              tone="warning"
              icon="clock-alert-outline"
              label={t('route.longDay', { time: format.duration(leg.longDayMinutes) })}
            />
          )}
          <RoadWarnings travel={leg} facts={leg.facts} />
          {gaps.map((gap, index) => (
            <Badge
              key={index}
              tone="warning"
              icon={gap.spareLitres ? 'alert-outline' : 'gas-station-outline'}
              label={describeGap(gap)}
            />
          ))}
          {leg.shorterKm !== null && (
            <Badge
              icon="directions-fork"
              label={t('ways.shorter', { km: format.km(leg.course.lengthKm - leg.shorterKm) })}
            />
          )}
        </Row>
      </Rail>
      {leg.approximate && (
        <Rail testID="leg-note">
          <ApproximateReason leg={leg} />
        </Rail>
      )}
      <BeyondSampleRoads leg={leg} />
    </>
  );
}

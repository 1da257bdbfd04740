import type { Leg, Drive } from '@sulear/core/itinerary';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DistanceBadge } from '../../../../components/trips/DistanceBadge';
import { Rail } from '../../../../components/trips/Rail';
import { Badge } from '../../../../components/ui/Badge';
import { Row } from '../../../../components/ui/Row';
import { Text } from '../../../../components/ui/Text';
import { useFormat } from '../../../../i18n/format';
import { facts, useRouteWords } from '../../../../i18n/route-words';
import { ApproximateReason } from './ApproximateReason';
import { BeyondSampleRoads } from './BeyondSampleRoads';

interface LegRowProps {
  leg: Leg;
  /** The run that this leg ends, if it ends one. */
  drive?: Drive;
}

export function LegRow({ leg, drive }: LegRowProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useRouteWords();
  const countries = leg.through.map(words.country).join(', ');

  const describeGap = (gap: Leg['fuelGaps'][number]): string =>
    facts(
      t('route.fuelGap', { km: words.atLeast(format.km(gap.km), gap.atLeast) }),
      gap.kmOnLeg < gap.km && t('route.onThisLeg', { km: format.km(gap.kmOnLeg) }),
      gap.spareLitres !== null &&
        t('route.spareLitres', { litres: format.number(gap.spareLitres) }),
    );

  return (
    <Rail testID="leg">
      <Row wrap>
        <DistanceBadge km={leg.km} approximate={Boolean(leg.approximate)} />
        <Text variant="caption">
          {facts(format.duration(leg.minutes), countries && t('route.through', { countries }))}
        </Text>
        {drive?.long && (
          <Badge
            tone="warning"
            icon="clock-alert-outline"
            label={t('route.longDay', { time: format.duration(drive.minutesPerDay) })}
          />
        )}
      </Row>
      {leg.approximate && <ApproximateReason leg={leg} />}
      <BeyondSampleRoads leg={leg} />
      {leg.fuelGaps.map((gap, index) => (
        <Row key={index}>
          <Badge
            tone="warning"
            icon={gap.spareLitres ? 'alert-outline' : 'gas-station-outline'}
            label={describeGap(gap)}
          />
        </Row>
      ))}
    </Rail>
  );
}

import type { Leg } from '@sulear/core/itinerary';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DistanceBadge } from '../../../../components/trips/DistanceBadge';
import { FuelGapWarnings } from '../../../../components/trips/FuelGapWarnings';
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

export function LegRow({ leg }: LegRowProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useRouteWords();
  const countries = leg.through.map(words.country).join(', ');
  const caption = facts(
    // A leg that is one long day has its time in that warning.
    leg.longDayMinutes !== leg.minutes && format.duration(leg.minutes),
    countries && t('route.through', { countries }),
  );

  return (
    <>
      <Rail testID="leg" onPress={() => showLeg(leg)}>
        <Row wrap gap="xs">
          <DistanceBadge km={leg.km} approximate={Boolean(leg.approximate)} />
          {caption !== '' && <Text variant="caption">{caption}</Text>}
          {leg.longDayMinutes !== null && (
            <Badge
              tone="warning"
              icon="clock-alert-outline"
              label={t('route.longDay', { time: format.duration(leg.longDayMinutes) })}
            />
          )}
          <RoadWarnings travel={leg} facts={leg.facts} />
          <FuelGapWarnings leg={leg} />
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

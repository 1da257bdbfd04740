import type { Day, Leg } from '@sulear/core/itinerary';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DistanceBadge } from '../../../components/trips/DistanceBadge';
import { Rail } from '../../../components/trips/Rail';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { useFormat } from '../../../i18n/format';
import { facts } from '../../../i18n/route-words';

interface DraftLegProps {
  leg: Leg;
  /** All of the draft's. */
  days: Day[];
}

export function DraftLeg({ leg, days }: DraftLegProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const driven = [...leg.roadNights, leg.to].map(({ day }) => days[day - 1]!);
  const inOneDay = driven.length === 1;

  return (
    <Rail testID="draft-leg">
      <Row wrap>
        <DistanceBadge km={leg.km} approximate={Boolean(leg.approximate)} />
        <Text variant="caption">
          {facts(
            format.duration(leg.minutes),
            inOneDay && t('routeWords.day', { day: leg.to.day }),
          )}
        </Text>
      </Row>
      {!inOneDay &&
        driven.map(({ day, km, to }) => (
          <Text key={day} variant="caption">
            {facts(
              t('routeWords.day', { day }),
              format.km(km),
              to.kind === 'night' &&
                (to.town ? t('drafts.nightIn', { town: to.town.name }) : t('route.roadNight')),
            )}
          </Text>
        ))}
    </Rail>
  );
}

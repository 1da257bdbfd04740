import type { Leg } from '@sulear/core/itinerary';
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
}

export function DraftLeg({ leg }: DraftLegProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { roadNights } = leg;
  const dayEnds = [
    ...roadNights.map(({ day, atKm, town }) => ({
      day,
      atKm,
      night: town ? t('drafts.nightIn', { town: town.name }) : t('route.roadNight'),
    })),
    { day: leg.to.day, atKm: leg.km, night: null },
  ];
  const inOneDay = roadNights.length === 0;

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
        dayEnds.map(({ day, atKm, night }, index) => (
          <Text key={day} variant="caption">
            {facts(
              t('routeWords.day', { day }),
              format.km(atKm - (dayEnds[index - 1]?.atKm ?? 0)),
              night,
            )}
          </Text>
        ))}
    </Rail>
  );
}

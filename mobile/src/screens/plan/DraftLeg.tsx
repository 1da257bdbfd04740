import type { Leg } from '@sulear/core/itinerary';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/ui/Badge';
import { Row } from '../../components/ui/Row';
import { Text } from '../../components/ui/Text';
import { useFormat } from '../../i18n/format';
import { Rail } from '../../components/trips/Rail';

interface DraftLegProps {
  leg: Leg;
}

export function DraftLeg({ leg }: DraftLegProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const km = format.km(leg.km);
  return (
    <Rail testID="draft-leg">
      <Row>
        {leg.approximate ? (
          <Badge tone="warning" label={t('route.approx', { km })} />
        ) : (
          <Badge tone="distance" label={km} />
        )}
        <Text variant="caption">{format.duration(leg.minutes)}</Text>
      </Row>
      {leg.roadNights.map(({ day, town }) => (
        <Text key={day} variant="caption">
          {[t('drafts.roadNight', { day }), town?.name].filter(Boolean).join(' · ')}
        </Text>
      ))}
    </Rail>
  );
}

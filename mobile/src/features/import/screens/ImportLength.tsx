import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DistanceBadge } from '../../../components/trips/DistanceBadge';
import { Column } from '../../../components/ui/Column';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { facts } from '../../../i18n/route-words';
import type { ImportRoads } from '../roads';

export function ImportLength({ itinerary: { stops, totals }, state }: ImportRoads): ReactNode {
  const { t } = useTranslation();
  const hasLegs = stops.length > 1;
  return (
    <Column gap="xs">
      <Row spread>
        <Text variant="button" grow>
          {facts(
            t('common.stops', { count: stops.length }),
            hasLegs && state === 'success' && t('common.days', { count: totals.days }),
          )}
        </Text>
        {hasLegs && <DistanceBadge km={totals.km} approximate={totals.approximate} />}
      </Row>
      {hasLegs && (state === 'pending' || state === 'error') && (
        <Text variant="caption">
          {t(state === 'pending' ? 'routeFiles.findingRoads' : 'routeFiles.roadsLater')}
        </Text>
      )}
    </Column>
  );
}

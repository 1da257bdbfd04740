import type { ImportedRoute } from '@sulear/core/route-file';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/ui/Badge';
import { Column } from '../../../components/ui/Column';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { useFormat } from '../../../i18n/format';

interface ImportSummaryProps {
  route: ImportedRoute;
}

export function ImportSummary({
  route: { stops, lodgings, trackKm, summary },
}: ImportSummaryProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { waypoints, journey, skipped } = summary;
  const sentences = [
    waypoints && t('routeFiles.waypoints', { count: waypoints }),
    journey &&
      t(`routeFiles.${journey.kept < journey.points ? 'thinned' : 'whole'}.${journey.kind}`, {
        points: format.number(journey.points),
        kept: journey.kept,
      }),
    lodgings.length && t('routeFiles.lodgings', { count: lodgings.length }),
    skipped && t('routeFiles.skipped', { count: skipped }),
  ];

  return (
    <Column gap="xs">
      <Row spread>
        <Text variant="button">{t('common.stops', { count: stops.length })}</Text>
        {trackKm ? <Badge tone="distance" label={format.km(trackKm)} /> : null}
      </Row>
      <Text>{sentences.filter(Boolean).join(' ')}</Text>
    </Column>
  );
}

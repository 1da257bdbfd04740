import type { ImportedRoute } from '@sulear/core/route-file';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../../components/ui/Text';
import { useFormat } from '../../../i18n/format';

interface ImportSummaryProps {
  route: ImportedRoute;
}

export function ImportSummary({ route: { lodgings, summary } }: ImportSummaryProps): ReactNode {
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

  return <Text>{sentences.filter(Boolean).join(' ')}</Text>;
}

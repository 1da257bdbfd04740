import type { ImportedRoute } from '@sulear/core/route-file';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../../components/ui/Text';

interface ImportSummaryProps {
  route: ImportedRoute;
}

export function ImportSummary({
  route: { stops, lodgings, summary },
}: ImportSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { waypoints, journey, shaping, sideLines, skipped } = summary;
  const sentences = [
    waypoints && !skipped && t('routeFiles.waypoints', { count: waypoints }),
    waypoints > stops.length && t('routeFiles.listedOnce'),
    journey === 'longRoute' && t('routeFiles.longRoute'),
    stops.some(stop => stop.line) && t('routeFiles.followsLine'),
    shaping && t('routeFiles.shaping', { count: shaping }),
    sideLines && t('routeFiles.sideLines', { count: sideLines }),
    lodgings.length && t('routeFiles.lodgings', { count: lodgings.length }),
    skipped && t('routeFiles.skipped', { count: skipped }),
  ].filter(Boolean);

  return sentences.length > 0 && <Text>{sentences.join(' ')}</Text>;
}

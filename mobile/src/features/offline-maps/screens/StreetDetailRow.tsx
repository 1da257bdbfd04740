import { hasStreets } from '@sulear/core/offline-maps';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckRow } from '../../../components/ui/CheckRow';
import { attempt } from '../../../components/ui/feedback';
import { Text } from '../../../components/ui/Text';
import { useDeepestZoom } from '../map-sizes';
import { setStreetDetail } from '../store';
import { useStreetDetail } from '../trip-maps';

interface StreetDetailRowProps {
  tripId: string;
}

export function StreetDetailRow({ tripId }: StreetDetailRowProps): ReactNode {
  const { t } = useTranslation();
  const deepestZoom = useDeepestZoom();
  const isWanted = useStreetDetail(tripId);
  if (deepestZoom === undefined) {
    return null;
  }
  if (!hasStreets(deepestZoom)) {
    return <Text variant="caption">{t('offlineMaps.noStreets')}</Text>;
  }
  return (
    <CheckRow
      label={t('offlineMaps.streetDetail')}
      detail={t('offlineMaps.streetDetailHint')}
      checked={isWanted}
      onChange={wanted => attempt(setStreetDetail(tripId, wanted))}
    />
  );
}

import { hasStreets } from '@sulear/core/offline-maps';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckRow } from '../../../components/ui/CheckRow';
import { attempt } from '../../../components/ui/feedback';
import { useDeepestZoom } from '../map-sizes';
import { setStreetDetail } from '../store';
import { useStreetDetail } from '../trip-maps';

interface StreetDetailRowProps {
  tripId: string;
}

export function StreetDetailRow({ tripId }: StreetDetailRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <CheckRow
      label={t('offlineMaps.streetDetail')}
      detail={t(
        hasStreets(useDeepestZoom()) ? 'offlineMaps.streetDetailHint' : 'offlineMaps.noStreets',
      )}
      checked={useStreetDetail(tripId)}
      onChange={wanted => attempt(setStreetDetail(tripId, wanted))}
    />
  );
}

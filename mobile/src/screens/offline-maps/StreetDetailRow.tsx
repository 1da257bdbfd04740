import { hasStreets } from '@sulear/core/map-regions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckRow } from '../../components/ui/CheckRow';
import { attempt } from '../../stores/feedback';
import { setStreetDetail } from '../../stores/map-regions';
import { useDeepestZoom } from '../../stores/map-sizes';
import { useStreetDetail } from '../../stores/trip-maps';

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

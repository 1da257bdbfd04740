import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReadinessLink } from '../../../components/trips/ReadinessLink';
import type { TripView } from '../../trips';
import { useMapsStatus } from '../trip-maps';
import { showOfflineMaps } from './show-offline-maps';
import { STATUS_LOOKS } from './status-looks';

/** Says how a trip's maps stand, and opens them. */
export function MapsLink(view: TripView): ReactNode {
  const { t } = useTranslation();
  const status = useMapsStatus(view);
  return (
    <ReadinessLink
      {...STATUS_LOOKS[status]}
      label={t(`offlineMaps.status.${status}`)}
      ready={status === 'ready'}
      onPress={() => showOfflineMaps(view.content.trip.id)}
    />
  );
}

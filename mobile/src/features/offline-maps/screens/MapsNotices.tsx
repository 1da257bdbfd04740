import type { Itinerary } from '@sulear/core/itinerary';
import { canDownload, type TripMaps } from '@sulear/core/offline-maps';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/ui/Notice';
import { useNetwork } from '../../../data/network';
import { nameBetween } from './region-name';

interface MapsNoticesProps {
  itinerary: Itinerary;
  maps: TripMaps;
}

/** What keeps the route from being covered that no download can mend. */
export function MapsNotices({ itinerary, maps }: MapsNoticesProps): ReactNode {
  const { t } = useTranslation();
  const online = useNetwork(network => network.online);
  const unknown = itinerary.legs.filter(leg => !leg.onRoad);
  return (
    <>
      {!online && maps.stretches.some(canDownload) && (
        <Notice icon="cloud-off-outline" message={t('offlineMaps.noSignal')} />
      )}
      {unknown[0] && (
        <Notice
          tone="warning"
          message={t('offlineMaps.approximate', {
            count: unknown.length,
            leg: nameBetween(unknown[0].from, unknown[0].to),
          })}
        />
      )}
    </>
  );
}

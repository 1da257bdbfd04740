import { canDownload, isAllSaved, isUnderWay, type TripMaps } from '@sulear/core/offline-maps';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DrawerTitle } from '../../../components/map/DrawerTitle';
import { Button } from '../../../components/ui/Button';
import { attempt } from '../../../components/ui/feedback';
import { Text } from '../../../components/ui/Text';
import { useFormat } from '../../../i18n/format';
import { facts } from '../../../i18n/route-words';
import type { TripView } from '../../trips';
import { downloadMaps, pauseMaps } from '../actions';
import { useDownloadBytes } from '../map-sizes';
import { useDownload } from './use-download';
import { useMapsSpace } from './use-maps-space';

interface MapsSummaryProps {
  trip: TripView;
  maps: TripMaps;
  uncoveredKm: number;
  serverHasMap: boolean;
}

/** The answer to "am I covered?", and the one button that mends it. */
export function MapsSummary({
  trip,
  maps,
  uncoveredKm,
  serverHasMap,
}: MapsSummaryProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { stretches } = maps;
  const wanted = serverHasMap ? stretches.filter(canDownload) : [];
  const saved = stretches.filter(({ status }) => status === 'ready').length;
  const begun = stretches.some(({ region }) => region);
  const bytes = useDownloadBytes(wanted);
  const used = useMapsSpace();
  const { busy, download } = useDownload(() => downloadMaps(trip));
  const count = begun
    ? t('offlineMaps.saved', { saved, count: stretches.length })
    : t('offlineMaps.status.none');

  return (
    <>
      <DrawerTitle>
        <Text role="heading" aria-live="polite" variant="drawerTitle">
          {isAllSaved(trip.itinerary, maps) ? t('offlineMaps.allSaved') : count}
        </Text>
        <Text variant="caption">
          {facts(
            uncoveredKm > 0 && t('offlineMaps.uncovered', { km: format.km(uncoveredKm) }),
            used.words,
          )}
        </Text>
      </DrawerTitle>
      {wanted.length > 0 ? (
        <Button
          icon={begun ? undefined : 'tray-arrow-down'}
          label={facts(
            t(begun ? 'offlineMaps.downloadRest' : 'offlineMaps.downloadAll'),
            bytes !== undefined && format.bytes(bytes),
          )}
          busy={busy}
          onPress={download}
        />
      ) : (
        maps.regions.some(isUnderWay) && (
          <Button
            look="outline"
            icon="pause"
            label={t('offlineMaps.pauseAll')}
            onPress={() => attempt(pauseMaps(trip))}
          />
        )
      )}
    </>
  );
}

import type { StretchMap } from '@sulear/core/offline-maps';
import { useTranslation } from 'react-i18next';
import { useNetwork } from '../../../data/network';
import { useFormat } from '../../../i18n/format';
import { facts } from '../../../i18n/route-words';
import { useDownloadBytes, useRegionBytes } from '../map-sizes';

/** The line under a region's name: its state, with the figures that matter in that state. */
export function useRegionDetail(map: StretchMap, percent: number, uncoveredKm: number): string {
  const { t } = useTranslation();
  const format = useFormat();
  const { stretch, status, region } = map;
  const online = useNetwork(network => network.online);
  const toFetch = useDownloadBytes(status === 'none' || status === 'outdated' ? [map] : []);
  const downloadSize = toFetch !== undefined && format.bytes(toFetch);
  const size = format.bytes(useRegionBytes(region));
  const progress = t('offlineMaps.states.progress', { percent, size });
  const roadKnown = stretch.km > 0 && stretch.parts.every(({ leg }) => leg.onRoad);

  if (region?.reason) {
    return t(`offlineMaps.reasons.${region.reason}`);
  }
  switch (status) {
    case 'none':
      return facts(
        stretch.countryCode !== null && format.country(stretch.countryCode),
        stretch.km > 0 && format.km(stretch.km),
        downloadSize,
      );
    case 'outdated':
      return facts(
        uncoveredKm > 0
          ? t('offlineMaps.uncovered', { km: format.km(uncoveredKm) })
          : t(roadKnown ? 'offlineMaps.states.lacksDetail' : 'offlineMaps.states.outdated'),
        downloadSize,
      );
    case 'ready':
      return facts(t('offlineMaps.states.ready'), stretch.km > 0 && format.km(stretch.km), size);
    case 'queued':
      return facts(t(`offlineMaps.states.${online ? 'queued' : 'waiting'}`), size);
    case 'downloading':
      return facts(t('offlineMaps.states.downloading'), progress);
    default:
      return facts(t('offlineMaps.states.paused'), progress);
  }
}

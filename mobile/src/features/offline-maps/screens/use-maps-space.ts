import { MAPS_CAP_BYTES } from '@sulear/core/offline-maps';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../i18n/format';
import { useSpaceUsed } from '../map-sizes';
import { useMapRegions } from '../store';

/** How much of the cap all the trips' maps take: "9 MB of 2 GB used". */
export function useMapsSpace(): { words: string; share: number } {
  const { t } = useTranslation();
  const format = useFormat();
  const used = useSpaceUsed(useMapRegions(state => state.regions));
  return {
    words: t('offlineMaps.used', { size: format.bytes(used), cap: format.bytes(MAPS_CAP_BYTES) }),
    share: used / MAPS_CAP_BYTES,
  };
}

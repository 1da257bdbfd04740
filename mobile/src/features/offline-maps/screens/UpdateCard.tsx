import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../../components/ui/Icon';
import { useNetwork } from '../../../data/network';
import { useFormat } from '../../../i18n/format';
import { facts } from '../../../i18n/route-words';
import { pauseUpdate, updateMaps } from '../actions';
import { useUpdateBytes } from '../map-sizes';
import { UPDATE_ID, useMapRegions } from '../store';
import { useNeedsUpdate } from '../trip-maps';
import { DownloadButton } from './DownloadButton';
import { MapsCard } from './MapsCard';

/** Offers the server's newer map for all that is saved, and follows its download. */
export function UpdateCard(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const online = useNetwork(network => network.online);
  const { regions, update, percents } = useMapRegions();
  const bytes = useUpdateBytes();
  if (!useNeedsUpdate(regions)) {
    return null;
  }
  const status = update?.state ?? 'none';
  const percent = percents[UPDATE_ID] ?? 0;
  const size = bytes !== undefined && format.bytes(bytes);

  function describe(): string {
    if (update?.reason) {
      return t(`offlineMaps.reasons.${update.reason}`);
    }
    switch (status) {
      case 'queued':
        return t(`offlineMaps.states.${online ? 'queued' : 'waiting'}`);
      case 'downloading':
        return t('offlineMaps.update.downloading', { percent });
      case 'paused':
        return facts(
          t('offlineMaps.states.paused'),
          size && t('offlineMaps.update.left', { size }),
        );
      default:
        return facts(
          size,
          t(
            regions.some(({ places }) => places.length > 0)
              ? 'offlineMaps.update.addsRoads'
              : 'offlineMaps.update.newer',
          ),
        );
    }
  }

  return (
    <MapsCard
      emblem={<Icon name="update" />}
      name={t('offlineMaps.update.title')}
      detail={describe()}
      tone={status === 'failed' ? 'danger' : undefined}
      progress={status === 'downloading' ? percent / 100 : undefined}>
      <DownloadButton
        name={t('offlineMaps.update.name')}
        status={status}
        onStart={updateMaps}
        onPause={pauseUpdate}
      />
    </MapsCard>
  );
}

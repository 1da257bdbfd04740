import type { Bbox } from '@sulear/core/geo';
import { canDownload, envelopeOf, isUnderWay, type StretchMap } from '@sulear/core/offline-maps';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { attempt } from '../../../components/ui/feedback';
import { Flag } from '../../../components/ui/Flag';
import { Icon } from '../../../components/ui/Icon';
import { IconButton } from '../../../components/ui/IconButton';
import { colors, size } from '../../../theme';
import type { TripView } from '../../trips';
import { deleteRegion, pauseMaps } from '../actions';
import { percentSaved, useMapRegions } from '../store';
import { DeleteMapsButton } from './DeleteMapsButton';
import { MapsCard } from './MapsCard';
import { regionName } from './region-name';
import { useDownload } from './use-download';
import { useRegionDetail } from './use-region-detail';

interface RegionCardProps {
  trip: TripView;
  map: StretchMap;
  uncoveredKm: number;
  onShow: (place: Bbox) => void;
}

const BUTTONS = {
  none: { action: 'download', icon: 'tray-arrow-down' },
  outdated: { action: 'download', icon: 'tray-arrow-down' },
  queued: { action: 'pause', icon: 'pause-circle-outline' },
  downloading: { action: 'pause', icon: 'pause-circle-outline' },
  paused: { action: 'resume', icon: 'play-circle-outline' },
  failed: { action: 'retry', icon: 'refresh' },
  ready: null,
} as const;

export function RegionCard({ trip, map, uncoveredKm, onShow }: RegionCardProps): ReactNode {
  const { t } = useTranslation();
  const { index, stretch, status, region } = map;
  const percent = useMapRegions(state => (region ? percentSaved(state, region) : 0));
  const { busy, download } = useDownload(trip, index);
  const name = regionName(trip.itinerary, index);
  const button = BUTTONS[status];

  return (
    <MapsCard
      emblem={<Flag country={stretch.countryCode} />}
      name={name}
      detail={useRegionDetail(map, percent, uncoveredKm)}
      tone={status === 'failed' ? 'danger' : status === 'outdated' ? 'warning' : undefined}
      progress={status === 'downloading' ? percent / 100 : undefined}
      onPress={() => onShow(envelopeOf([...map.kept, ...map.missing]))}>
      {region && !isUnderWay(region) && (
        <DeleteMapsButton name={name} onDelete={() => deleteRegion(trip, region)} />
      )}
      {button && !busy ? (
        <IconButton
          icon={button.icon}
          label={t(`offlineMaps.actions.${button.action}`, { name })}
          onPress={canDownload(map) ? download : () => attempt(pauseMaps(trip, index))}
        />
      ) : (
        <View aria-hidden style={styles.sign}>
          {busy ? (
            <ActivityIndicator color={colors.heading} />
          ) : (
            <Icon name="check-circle" size={24} />
          )}
        </View>
      )}
    </MapsCard>
  );
}

const styles = StyleSheet.create({ sign: { width: size.target, alignItems: 'center' } });

import type { Bbox } from '@sulear/core/geo';
import { envelopeOf, isUnderWay, type StretchMap } from '@sulear/core/offline-maps';
import type { ReactNode } from 'react';
import { Flag } from '../../../components/ui/Flag';
import type { TripView } from '../../trips';
import { deleteRegion, downloadMaps, pauseMaps } from '../actions';
import { percentSaved, useMapRegions } from '../store';
import { DeleteMapsButton } from './DeleteMapsButton';
import { DownloadButton } from './DownloadButton';
import { MapsCard } from './MapsCard';
import { regionName } from './region-name';
import { useRegionDetail } from './use-region-detail';

interface RegionCardProps {
  trip: TripView;
  map: StretchMap;
  uncoveredKm: number;
  onShow: (place: Bbox) => void;
}

export function RegionCard({ trip, map, uncoveredKm, onShow }: RegionCardProps): ReactNode {
  const { index, stretch, status, region } = map;
  const percent = useMapRegions(state => (region ? percentSaved(state, region) : 0));
  const name = regionName(trip.itinerary, index);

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
      <DownloadButton
        name={name}
        status={status}
        onStart={() => downloadMaps(trip, index)}
        onPause={() => pauseMaps(trip, index)}
      />
    </MapsCard>
  );
}

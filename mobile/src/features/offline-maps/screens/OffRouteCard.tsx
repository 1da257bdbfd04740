import type { Bbox } from '@sulear/core/geo';
import type { MapRegion } from '@sulear/core/offline-maps';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Flag } from '../../../components/ui/Flag';
import { useFormat } from '../../../i18n/format';
import { facts } from '../../../i18n/route-words';
import type { TripView } from '../../trips';
import { deleteRegion } from '../actions';
import { useRegionBytes } from '../map-sizes';
import { DeleteMapsButton } from './DeleteMapsButton';
import { MapsCard } from './MapsCard';

interface OffRouteCardProps {
  trip: TripView;
  region: MapRegion;
  onShow: (place: Bbox) => void;
}

export function OffRouteCard({ trip, region, onShow }: OffRouteCardProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const country = region.countryCode ? format.country(region.countryCode) : trip.content.trip.name;
  return (
    <MapsCard
      emblem={<Flag country={region.countryCode} />}
      name={t('offlineMaps.offRoute')}
      detail={facts(country, format.bytes(useRegionBytes(region)))}
      onPress={() => onShow(region.bbox)}>
      <DeleteMapsButton
        name={t('offlineMaps.offRouteName', { country })}
        onDelete={() => deleteRegion(trip, region)}
      />
    </MapsCard>
  );
}

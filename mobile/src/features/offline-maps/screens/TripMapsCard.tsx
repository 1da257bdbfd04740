import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../../components/ui/Icon';
import { useDeletedTrips, type TripContent } from '../../../data/library';
import { useFormat } from '../../../i18n/format';
import { facts } from '../../../i18n/route-words';
import { useItinerary } from '../../legs';
import { showRecentlyDeleted } from '../../trips';
import { deleteTripMaps } from '../actions';
import { useSpaceUsed } from '../map-sizes';
import { useMapsStatus, useTripRegions } from '../trip-maps';
import { DeleteMapsButton } from './DeleteMapsButton';
import { MapsCard } from './MapsCard';
import { STATUS_LOOKS } from './status-looks';
import { useMapsNavigation } from './use-maps-navigation';

interface TripMapsCardProps {
  content: TripContent;
}

export function TripMapsCard({ content }: TripMapsCardProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useMapsNavigation();
  const { id: tripId, name } = content.trip;
  const status = useMapsStatus({ content, itinerary: useItinerary(content) });
  const bytes = useSpaceUsed(useTripRegions(tripId));
  const isDeleted = useDeletedTrips(deleted => tripId in deleted);
  const state = t(isDeleted ? 'offlineMaps.ofDeletedTrip' : `offlineMaps.status.${status}`);
  const tone = isDeleted ? undefined : STATUS_LOOKS[status].tone;
  return (
    <MapsCard
      emblem={<Icon name={isDeleted ? 'clock-outline' : STATUS_LOOKS[status].icon} color={tone} />}
      name={name}
      detail={facts(state, status !== 'none' && format.bytes(bytes))}
      tone={tone}
      onPress={
        isDeleted ? showRecentlyDeleted : () => navigation.navigate('OfflineMaps', { tripId })
      }>
      {status !== 'none' && (
        <DeleteMapsButton name={name} onDelete={() => deleteTripMaps(tripId)} />
      )}
    </MapsCard>
  );
}

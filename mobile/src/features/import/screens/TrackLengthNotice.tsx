import { kmIfUnlikeTrack } from '@sulear/core/route-file';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { attempt } from '../../../components/ui/feedback';
import { Notice } from '../../../components/ui/Notice';
import { useFormat } from '../../../i18n/format';
import { updateTrip, type TripView } from '../../trips';

export function TrackLengthNotice({ content: { trip }, itinerary }: TripView): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const routedKm = trip.trackKm && kmIfUnlikeTrack(itinerary.totals, trip.trackKm);
  if (!trip.trackKm || !routedKm) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      message={t('routeFiles.trackDiffers', {
        track: format.km(trip.trackKm),
        routed: format.km(routedKm),
      })}
      action={{
        label: t('routeFiles.dismiss'),
        onPress: () => attempt(updateTrip(trip.id, { trackKm: null })),
      }}
    />
  );
}

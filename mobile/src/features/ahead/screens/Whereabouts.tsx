import { roadAhead, type TripView } from '@sulear/core/itinerary';
import type { Outlook } from '@sulear/core/places';
import type { CalendarDay } from '@sulear/core/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { stopName } from '../../../components/trips/stop-name';
import { Notice } from '../../../components/ui/Notice';
import { Text } from '../../../components/ui/Text';
import { facts } from '../../../i18n/route-words';
import { useRoadBack, useToStopWords } from '../../position';
import type { Viewpoint } from './use-viewpoint';

interface WhereaboutsProps extends Viewpoint, TripView {
  outlook: Outlook;
  today: CalendarDay;
}

/** Says where the list's distances are from, and how they are measured. */
export function Whereabouts({
  content,
  itinerary,
  outlook,
  today,
  fix,
  reason,
  lookFromStop,
}: WhereaboutsProps): ReactNode {
  const { t } = useTranslation();
  const toStop = useToStopWords();
  const name = stopName(itinerary.lastReached ?? itinerary.stops[0]!);
  const ahead = fix && roadAhead(itinerary, fix, today);
  const back = useRoadBack({ content, itinerary }, ahead ? null : fix);

  if (ahead) {
    const road = outlook.road && t('ahead.onRoad', { road: outlook.road });
    return <Text variant="caption">{facts(road, toStop(ahead))}</Text>;
  }
  if (fix) {
    const action = { label: t('ahead.lookFrom', { name }), onPress: () => lookFromStop(true) };
    return (
      <>
        {back && (
          <Text variant="strong" color="distance">
            {t('ahead.byRoad', { toStop: toStop(back) })}
          </Text>
        )}
        <Notice
          icon="map-marker-distance"
          message={t('ahead.offRoute')}
          action={itinerary.nextStop ? action : undefined}
        />
      </>
    );
  }
  const from = t(`ahead.from.${reason}`, { name });
  const message = outlook.byRoad ? from : `${from} ${t('ahead.noRoad')}`;
  const action = { label: t('ahead.lookFromMe'), onPress: () => lookFromStop(false) };
  return (
    <Notice
      icon="crosshairs-question"
      message={message}
      action={reason === 'chosen' ? action : undefined}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import { addDays } from '@sulear/core/calendar';
import { roadAhead, type Itinerary, type Travel } from '@sulear/core/itinerary';
import type { CalendarDay } from '@sulear/core/records';
import { sumBy } from 'es-toolkit/math/sumBy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { stopName } from '../../../components/trips/stop-name';
import { useFormat } from '../../../i18n/format';
import { facts, useRouteWords } from '../../../i18n/route-words';
import { useToday } from '../../../platform/today';
import { ArrivedButton } from './ArrivedButton';
import { HomeRow } from './HomeRow';

interface NextStopProps {
  itinerary: Itinerary;
  /** Offers to mark the stop as reached. */
  underWay: boolean;
}

/** What the days before today have driven since the last stop reached. */
function kmDriven({ days, legs, lastReached }: Itinerary, today: CalendarDay): number {
  const past = days.filter(({ date }) => date && date < today);
  const kmOf = (lengths: Travel[]): number => sumBy(lengths, ({ km }) => km);
  return Math.max(0, kmOf(past) - kmOf(legs.slice(0, lastReached?.index ?? 0)));
}

export function NextStop({ itinerary, underWay }: NextStopProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useRouteWords();
  const navigation = useNavigation();
  const today = useToday();
  const ahead = roadAhead(itinerary, null);
  if (!ahead) {
    return null;
  }
  const { stop, date } = ahead.stop;
  const km = ahead.stopKm - kmDriven(itinerary, today);

  return (
    <HomeRow
      icon="map-marker-outline"
      title={t('home.nextStop', { name: stopName(ahead.stop) })}
      detail={facts(
        date && (date === addDays(today, 1) ? t('home.tomorrow') : format.day(date)),
        km > 0 && words.distance(km, ahead),
      )}
      onPress={() => navigation.navigate('Stop', { tripId: stop.tripId, stopId: stop.id })}>
      {underWay && <ArrivedButton look="outline" stop={ahead.stop} />}
    </HomeRow>
  );
}

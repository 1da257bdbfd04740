import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingsRow } from '../../../components/ui/SettingsRow';
import { useFormat } from '../../../i18n/format';
import { facts } from '../../../i18n/route-words';
import type { TripView } from '../../trips';
import { spareWords } from '../words';

/** How the trip's end stands to its return date, or the date that it still lacks. */
export function ReturnRow({ content: { trip }, itinerary }: TripView): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { days, daysToSpare } = itinerary;
  const end = days.at(-1)?.date;
  return (
    <SettingsRow
      icon="calendar-check-outline"
      title={
        end && trip.returnDate
          ? t('days.backBy', { day: format.day(trip.returnDate) })
          : t(end ? 'days.setReturn' : 'days.setStart')
      }
      detail={facts(
        end && t('days.endsOn', { day: format.day(end) }),
        daysToSpare !== null && spareWords(daysToSpare),
      )}
      tone={(daysToSpare ?? 0) < 0 ? 'warning' : undefined}
      onPress={() => navigation.navigate('TripForm', { tripId: trip.id })}
    />
  );
}

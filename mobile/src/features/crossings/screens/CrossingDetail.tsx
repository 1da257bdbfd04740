import { useNavigation } from '@react-navigation/native';
import {
  closureAt,
  crossingPlace,
  entryNumber,
  isPassed,
  noteAt,
  sidesOf,
  type Crossing,
} from '@sulear/core/itinerary';
import { currencyOf, HOME_CURRENCY } from '@sulear/core/money';
import type { CrossingPlace } from '@sulear/core/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Notice } from '../../../components/ui/Notice';
import { ScrollContent } from '../../../components/ui/ScrollContent';
import { SettingsRow } from '../../../components/ui/SettingsRow';
import { useFormat } from '../../../i18n/format';
import type { TripView } from '../../trips';
import { BorderPapers } from '../../vehicle';
import { crossingName } from '../crossing-words';
import { ClosureNotice } from './ClosureNotice';
import { CostRows } from './CostRows';
import { CrossingHeading } from './CrossingHeading';
import { CurrencyRow } from './CurrencyRow';
import { FuelCard } from './FuelCard';

interface CrossingDetailProps extends TripView {
  crossing: Crossing;
}

export function CrossingDetail({ content, itinerary, crossing }: CrossingDetailProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { id: tripId } = content.trip;
  const { kind, leg, mark } = crossing;
  const sides = sidesOf(itinerary, crossing);
  const country = sides?.entered.countryCode ?? null;
  const currency = currencyOf(country);
  const place = crossingPlace(crossing);
  const closure = place && closureAt(leg, place);
  const { waitMinutes, text } = noteAt(content.crossingNotes, place);
  const guess = t('crossings.guessedWait', { time: format.duration(crossing.waitMinutes) });
  const ownWait = waitMinutes ? format.duration(waitMinutes) : t('crossings.noWait');

  function editNote(at: CrossingPlace, focus: 'wait' | 'text'): void {
    navigation.navigate('CrossingNote', { tripId, place: at, name: crossingName(crossing), focus });
  }

  function findAnotherWay({ lat, lon }: CrossingPlace): void {
    navigation.navigate('Detour', {
      tripId,
      spot: { lat, lon, type: kind, name: mark?.name ?? null },
    });
  }

  return (
    <ScrollContent>
      <CrossingHeading crossing={crossing} sides={sides} />
      {!place && <Notice message={t('crossings.approximate')} />}
      {closure && <ClosureNotice closure={closure} leg={leg} />}
      {sides && <FuelCard trip={content.trip} sides={sides} behind={isPassed(crossing)} />}
      {sides && country && (
        <BorderPapers
          key={country}
          content={content}
          country={country}
          entry={entryNumber(itinerary, sides.entered)}
        />
      )}
      {(place || currency !== HOME_CURRENCY) && (
        <Card style={styles.rows}>
          {place && (
            <SettingsRow
              icon="clock-outline"
              title={t('crossings.wait')}
              detail={waitMinutes === null ? guess : ownWait}
              onPress={() => editNote(place, 'wait')}
            />
          )}
          {place && <CostRows content={content} place={place} />}
          {currency !== HOME_CURRENCY && <CurrencyRow tripId={tripId} currency={currency} />}
          {place && (
            <SettingsRow
              icon="note-text-outline"
              title={t('crossings.note')}
              detail={text || t('crossings.noteHint')}
              onPress={() => editNote(place, 'text')}
            />
          )}
        </Card>
      )}
      {place && !closure && !isPassed(crossing) && (
        <Button
          look="outline"
          icon="sign-direction"
          label={t('crossings.findAnother')}
          onPress={() => findAnotherWay(place)}
        />
      )}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({ rows: { gap: 0, paddingVertical: 0 } });

import { useNavigation } from '@react-navigation/native';
import { addDays } from '@sulear/core/calendar';
import type { Question } from '@sulear/core/itinerary';
import type { Trip } from '@sulear/core/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { stopName } from '../../../components/trips/stop-name';
import { Button } from '../../../components/ui/Button';
import { Column } from '../../../components/ui/Column';
import { attempt } from '../../../components/ui/feedback';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { useFormat } from '../../../i18n/format';
import { useToday } from '../../../platform/today';
import { space } from '../../../theme';
import { endTrip } from '../../trips';
import { arriveAsPlanned, arriveAt, putOffDays } from '../actions';

interface ReachedQuestionProps {
  trip: Trip;
  question: Question;
  /** The trip's last day has passed too. */
  isOver: boolean;
}

/** Stands in today's place while a stop's date has passed unmarked, since the app never guesses. */
export function ReachedQuestion({ trip, question, isOver }: ReachedQuestionProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const today = useToday();
  const { stop, later, notYet, notLeft } = question;
  const wasYesterday = stop.date === addDays(today, -1);
  const last = later.at(-1);

  const answer = (label: string, onPress: () => unknown): ReactNode => (
    <Button small look="outline" label={label} onPress={onPress} style={styles.answer} />
  );

  return (
    <Column gap="s">
      <Text role="heading" variant="button">
        {t('home.ask.title', { name: stopName(stop) })}
      </Text>
      <Text>{t('home.ask.why', { date: format.day(stop.date!) })}</Text>
      <Button
        small
        label={t(wasYesterday ? 'home.ask.yesterday' : 'home.ask.thatDay')}
        onPress={() => attempt(arriveAt(stop, stop.date!))}
      />
      <Row wrap style={styles.answers}>
        {wasYesterday
          ? answer(t('home.ask.today'), () => attempt(arriveAt(stop, today)))
          : answer(t('home.ask.anotherDay'), () =>
              navigation.navigate('Stop', { tripId: trip.id, stopId: stop.stop.id }),
            )}
        {answer(t('home.ask.notYet'), () => attempt(putOffDays(trip.id, notYet)))}
        {notLeft &&
          answer(t('home.ask.stillIn', { name: stopName(notLeft.stop) }), () =>
            attempt(putOffDays(trip.id, notLeft.change)),
          )}
        {last &&
          answer(t('home.ask.asPlanned', { name: stopName(last) }), () =>
            attempt(arriveAsPlanned([stop, ...later])),
          )}
        {isOver && answer(t('trips.end'), () => attempt(endTrip(trip)))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  answers: { rowGap: space.s },
  answer: { flexGrow: 1, maxWidth: '100%' },
});

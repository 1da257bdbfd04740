import { useNavigation } from '@react-navigation/native';
import type { FillUp } from '@sulear/core/itinerary';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { NoteText } from '../../../components/trips/NoteText';
import { dayName, stopName } from '../../../components/trips/stop-name';
import { Column } from '../../../components/ui/Column';
import { Icon, type IconName } from '../../../components/ui/Icon';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { TextLink } from '../../../components/ui/TextLink';
import { Touchable } from '../../../components/ui/Touchable';
import { useFormat } from '../../../i18n/format';
import { colors, space } from '../../../theme';
import type { TripView } from '../../trips';
import type { DayRow } from '../day-rows';
import { bedOf } from '../words';
import { DayFacts } from './DayFacts';
import { showDay } from './show-day';
import { TownLinks } from './TownLinks';

interface DayListRowProps extends TripView {
  row: DayRow;
  fillUps?: FillUp[];
}

// Room for "13–14", and for "113–114".
const [DATE_WIDTH, LONG_TRIP_DATE_WIDTH] = [60, 80];
const NOTE_LINES = 3;

export function DayListRow({ row, fillUps = [], ...view }: DayListRowProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const dateWidth =
    (view.itinerary.days.length < 100 ? DATE_WIDTH : LONG_TRIP_DATE_WIDTH) *
    useWindowDimensions().fontScale;
  const tripId = view.content.trip.id;
  const { first: day, last, behind, isToday, noted } = row;
  const { to, date } = day;
  const bed = bedOf(day, behind);
  const ink = behind ? 'muted' : 'heading';
  const stations = fillUps.map(
    ({ near, name, km }) => near ?? name ?? t('legDetail.atKm', { km: format.number(km) }),
  );
  const nights = t('common.nights', { count: to.nights });

  return (
    <View testID="day" style={styles.row}>
      <Touchable onPress={() => showDay(tripId, day.day)} style={styles.heading}>
        <Column style={[styles.date, { width: dateWidth }]}>
          <Text variant="cardTitle" color={ink}>
            {last === day ? day.day : `${day.day}–${last.day}`}
          </Text>
          {date && (
            <Text variant={isToday ? 'small' : 'caption'}>
              {isToday ? t('days.today') : format.stackedDays(date, last.date!)}
            </Text>
          )}
        </Column>
        <Column grow gap="xs" style={{ marginLeft: dateWidth }}>
          <Text variant="cardTitle" color={ink}>
            {dayName(day)}
          </Text>
          <DayFacts itinerary={view.itinerary} row={row} />
        </Column>
        <Icon name="chevron-right" size={20} color="muted" />
      </Touchable>

      <Column gap="xs" style={{ marginLeft: dateWidth }}>
        {!behind && stations.length > 0 && (
          <Line icon="gas-station-outline">
            <Text variant="caption">{t('legDetail.fillUp', { where: stations.join(', ') })}</Text>
          </Line>
        )}
        {noted.map(planned => (
          <Line key={planned.index} icon="note-text-outline">
            <NoteText
              variant="caption"
              color="body"
              numberOfLines={NOTE_LINES}
              note={`${planned === to ? '' : `${stopName(planned)}: `}${planned.stop.note}`}
            />
          </Line>
        ))}
        {bed && (
          <Line icon={bed.icon} apart={noted.length > 0}>
            <Text variant="caption">{bed.words}</Text>
            {to.kind === 'night' && <TownLinks {...view} night={to} brief />}
            {to.kind === 'stop' && !behind && (to.day === day.day || isToday) && (
              <TextLink
                variant="caption"
                label={nights}
                aria-label={`${nights}. ${t('days.changeNights', { place: stopName(to) })}`}
                onPress={() => navigation.navigate('Nights', { tripId, stopId: to.stop.id })}
              />
            )}
          </Line>
        )}
      </Column>
    </View>
  );
}

interface LineProps {
  icon: IconName;
  /** Keeps its link's target off the links of a note above. */
  apart?: boolean;
  children: ReactNode;
}

function Line({ icon, apart, children }: LineProps): ReactNode {
  return (
    <Row style={[styles.line, apart && styles.apart]}>
      <Icon name={icon} size={17} color="muted" />
      <Row wrap style={styles.words}>
        {children}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 82,
    paddingBottom: space.m,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: space.m,
    paddingBottom: space.xs,
  },
  date: { position: 'absolute', top: space.m },
  line: { alignItems: 'flex-start' },
  apart: { marginTop: space.s },
  words: { flex: 1 },
});

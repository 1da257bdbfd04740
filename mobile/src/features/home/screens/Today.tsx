import { oneMoreNight, type Day, type Halt } from '@sulear/core/itinerary';
import { SERVICE_KINDS } from '@sulear/core/places';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { NoteText } from '../../../components/trips/NoteText';
import { haltName, stopName } from '../../../components/trips/stop-name';
import { Button } from '../../../components/ui/Button';
import { attempt } from '../../../components/ui/feedback';
import { Icon } from '../../../components/ui/Icon';
import { Row } from '../../../components/ui/Row';
import { useFormat } from '../../../i18n/format';
import { colors, space } from '../../../theme';
import { showAhead } from '../../position';
import type { TripView } from '../../trips';
import { stayOneMoreNight } from '../actions';
import { ArrivedButton } from './ArrivedButton';
import { DayHeading } from './DayHeading';
import { DriveRows } from './DriveRows';
import { NextStop } from './NextStop';
import { Tonight } from './Tonight';

interface TodayProps extends TripView {
  day: Day;
  /** Some of the day's drive is still ahead. */
  isDriving: boolean;
  /** On a short screen, a drive's rows would push its buttons out of sight. */
  isShort: boolean;
}

export function Today({ day, isDriving, isShort, ...view }: TodayProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { itinerary } = view;
  const tripId = view.content.trip.id;
  const end = day.to.kind === 'stop' ? day.to : null;
  const goal = isDriving && end;
  const noted = [
    ...day.stops.filter(stop => stop !== end && !stop.behind),
    ...(end ? [end] : []),
  ].filter(({ stop }) => stop.note);
  const night = oneMoreNight(view, day.date!);

  function stayLabel(at: Halt): string {
    if (at.kind === 'stop' && at.index === 0 && at.nights === 0) {
      return t('home.leaveLater');
    }
    if (!isDriving) {
      return t('home.oneMoreNight');
    }
    // The heading names another place, where the drive ends.
    const isTown =
      at.kind === 'stop' ? !SERVICE_KINDS.some(kind => kind === at.stop.placeKind) : at.town;
    return isTown ? t('home.oneMoreNightIn', { name: haltName(at) }) : t('home.oneMoreNightHere');
  }

  const stay = night && (
    <Button
      small
      look={isDriving ? 'plain' : 'outline'}
      icon="weather-night"
      label={stayLabel(night.at)}
      onPress={() => attempt(stayOneMoreNight(tripId, night, format))}
      style={isDriving ? styles.ownLine : styles.action}
    />
  );
  const actionsLead = isShort && isDriving;
  const nextStop = !goal && <NextStop itinerary={itinerary} underWay />;
  const actions = (
    <Row wrap style={actionsLead ? styles.leadingActions : styles.actions}>
      <Button
        small
        look={isDriving && !goal ? 'black' : 'outline'}
        icon="navigation-variant"
        label={t('ahead.title')}
        onPress={() => showAhead(tripId)}
        style={styles.action}
      />
      {goal && <ArrivedButton icon="map-marker-check-outline" stop={goal} style={styles.action} />}
      {!isDriving && stay}
    </Row>
  );

  return (
    <>
      <DayHeading {...view} day={day} drives={isDriving ? 'today' : null} />
      {actionsLead && actions}
      {actionsLead && nextStop}
      {isDriving && <DriveRows {...view} day={day} />}
      {noted.map(planned => (
        <Row key={planned.stop.id} gap="m" style={styles.note}>
          <Icon name="note-text-outline" size={20} />
          <NoteText
            grow
            numberOfLines={3}
            note={
              planned === end ? planned.stop.note! : `${stopName(planned)}: ${planned.stop.note}`
            }
          />
        </Row>
      ))}
      <Tonight {...view} day={day} />
      {!actionsLead && nextStop}
      {!actionsLead && actions}
      {isDriving && stay}
    </>
  );
}

const styles = StyleSheet.create({
  note: { paddingVertical: space.m, borderTopWidth: 1, borderColor: colors.hairline },
  actions: { marginTop: space.xs },
  action: { flexGrow: 1, paddingHorizontal: space.s },
  leadingActions: { marginBottom: space.m },
  ownLine: { marginTop: space.xs, paddingHorizontal: 0 },
});

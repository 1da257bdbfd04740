import { useNavigation } from '@react-navigation/native';
import { isBehind, needsBed, type Day, type PlannedStop } from '@sulear/core/itinerary';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { NoteText } from '../../../components/trips/NoteText';
import { stopName } from '../../../components/trips/stop-name';
import { Column } from '../../../components/ui/Column';
import { Icon, type IconName } from '../../../components/ui/Icon';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { facts } from '../../../i18n/route-words';
import { useToday } from '../../../platform/today';
import { size, space } from '../../../theme';
import type { TripView } from '../../trips';
import { stopsOf } from '../day-rows';
import { bedOf } from '../words';
import { useOffers } from './use-offers';

interface DayPlansProps extends TripView {
  day: Day;
}

/** A day's bed, nights and notes, each leading to where it is changed. */
export function DayPlans({ day, ...view }: DayPlansProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tripId = view.content.trip.id;
  const { to, stay } = day;
  const today = useToday();
  const behind = isBehind(view.itinerary, day, today);
  const isBedless = needsBed(view.itinerary, day, today);
  const bed = bedOf(day, behind);
  const { own, others } = useOffers(view, to);
  const hasTowns = to.kind === 'night' && (Boolean(own) || others.length > 0);
  const addBed = (): void => navigation.navigate('LodgingForm', { tripId, day: day.day });

  function bedAction(): Pick<PlanProps, 'detail' | 'onPress'> {
    if (stay) {
      return {
        detail: t(`lodging.types.${stay.lodging.type}`),
        onPress: () => navigation.navigate('LodgingForm', { tripId, lodgingId: stay.lodging.id }),
      };
    }
    if (hasTowns) {
      return {
        detail: t('days.chooseTown'),
        onPress: () => navigation.navigate('Night', { tripId, day: to.day }),
      };
    }
    return isBedless ? { detail: t('days.addPlace'), onPress: addBed } : {};
  }

  function renderNote(planned: PlannedStop): ReactNode {
    const { id: stopId, note } = planned.stop;
    return (
      <Fragment key={stopId}>
        <Plan
          icon={note ? 'note-text-outline' : 'note-plus-outline'}
          title={t(note ? 'days.noteOf' : 'days.addNote', { place: stopName(planned) })}
          onPress={() => navigation.navigate('Stop', { tripId, stopId, focus: 'note' })}
        />
        {note ? <NoteText note={note} style={styles.note} /> : null}
      </Fragment>
    );
  }

  return (
    <Column>
      {bed && <Plan icon={bed.icon} title={facts(own?.town.name, bed.words)} {...bedAction()} />}
      {hasTowns && isBedless && (
        <Plan icon="bed-outline" title={t('days.addPlace')} onPress={addBed} />
      )}
      {stay?.lodging.notes ? <NoteText note={stay.lodging.notes} style={styles.note} /> : null}
      {to.kind === 'stop' && !behind && (
        <Plan
          icon="calendar-edit-outline"
          title={t('common.nights', { count: to.nights })}
          detail={t('days.changeNights', { place: stopName(to) })}
          onPress={() => navigation.navigate('Nights', { tripId, stopId: to.stop.id })}
        />
      )}
      {stopsOf(day)
        .filter(planned => planned.stop.note || (planned === to && !behind))
        .map(renderNote)}
    </Column>
  );
}

interface PlanProps {
  icon: IconName;
  title: string;
  detail?: string;
  onPress?: () => void;
}

function Plan({ icon, title, detail, onPress }: PlanProps): ReactNode {
  const line = (
    <Row gap="m" style={styles.plan}>
      <Icon name={icon} size={ICON} />
      <Column grow>
        <Text variant="strong">{title}</Text>
        {detail ? <Text variant="caption">{detail}</Text> : null}
      </Column>
      {onPress && <Icon name="chevron-right" color="muted" />}
    </Row>
  );
  return onPress ? <Touchable onPress={onPress}>{line}</Touchable> : line;
}

const ICON = 22;

const styles = StyleSheet.create({
  plan: { minHeight: size.target, paddingVertical: space.xs },
  note: { marginLeft: ICON + space.m, marginBottom: space.s },
});

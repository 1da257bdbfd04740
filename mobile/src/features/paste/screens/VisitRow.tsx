import { straightLineKm } from '@sulear/core/geo';
import type { Point } from '@sulear/core/records';
import type { ChosenPlace, Visit } from '@sulear/core/written-trip';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { StopNumber } from '../../../components/trips/StopNumber';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Column } from '../../../components/ui/Column';
import { Flag } from '../../../components/ui/Flag';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { useFormat } from '../../../i18n/format';
import { facts, unbroken } from '../../../i18n/route-words';
import { colors, space } from '../../../theme';
import { coordinatesText, pickPlace, PlaceRow } from '../../places';

export interface VisitRowProps {
  visit: Visit;
  /** Of the stop that it has become, if it has. */
  number?: number;
  nights?: number | null;
  neighbour?: Point;
  onChoose: (visit: Visit, place: ChosenPlace | null) => void;
}

/** What a line matched. A tap opens the other places that it could mean. */
export const VisitRow = memo(function VisitRow({
  visit,
  number,
  nights,
  neighbour,
  onChoose,
}: VisitRowProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [isOpen, setOpen] = useState(false);
  const { place, fit, line, timing, problem, offered } = visit;
  const name = place ? place.name || coordinatesText(place) : visit.name || line;
  const note = place && visit.notes.filter(Boolean).join(' · ');
  const whereIs = ({ region, countryCode }: ChosenPlace): string =>
    [region, countryCode && format.country(countryCode)].filter(Boolean).join(', ');
  const unnumbered = place ? (visit.own?.stop.skipped ? 'skipped' : 'sameStop') : 'leftOut';
  const detail = number
    ? facts(
        whereIs(place!),
        timing?.date && format.day(timing.date),
        Boolean(nights) && unbroken(t('common.nights', { count: nights! })),
      )
    : fit !== 'none' && t(`paste.${unnumbered}`);

  function choose(chosen: ChosenPlace | null): void {
    setOpen(false);
    onChoose(visit, chosen);
  }

  async function pick(): Promise<void> {
    const picked = await pickPlace({ title: name, around: place ?? neighbour });
    if (picked) {
      const { lat, lon, kind, countryCode, isCountryGuessed } = picked;
      // A tap on the map says where the written place is, so that keeps its name.
      const chosenName = kind ? picked.name : visit.name || picked.name;
      choose({
        lat,
        lon,
        kind,
        name: chosenName,
        countryCode: isCountryGuessed ? null : countryCode,
      });
    }
  }

  return (
    <View testID="visit" style={styles.row}>
      <Touchable aria-expanded={isOpen} onPress={() => setOpen(!isOpen)} style={styles.heading}>
        <View style={styles.emblem}>
          {number ? (
            <StopNumber number={number} />
          ) : (
            <Icon
              name={fit === 'none' ? 'help-circle-outline' : 'minus-circle-outline'}
              color={fit === 'none' ? 'warning' : 'muted'}
            />
          )}
        </View>
        <Column grow>
          <Text variant="cardTitle" color={number ? 'heading' : 'muted'} numberOfLines={2}>
            {name}
          </Text>
          {detail ? (
            <Text variant="caption" color="body">
              {detail}
            </Text>
          ) : null}
          {fit !== 'close' && (
            <Text variant="small" color="warning">
              {problem ? t(`places.problems.${problem}`) : t(`paste.${fit}`)}
            </Text>
          )}
          {note ? (
            <Text variant="caption" color="body" numberOfLines={2}>
              {note}
            </Text>
          ) : null}
          {line !== name && <Text variant="caption" numberOfLines={1}>{`“${line}”`}</Text>}
        </Column>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={20} color="muted" />
      </Touchable>
      {isOpen && (
        <Card style={styles.choices}>
          {offered
            .filter(other => other !== place)
            .map(other => (
              <PlaceRow
                key={`${other.name} ${other.lat} ${other.lon}`}
                emblem={
                  other.kind ? (
                    <Flag country={other.countryCode ?? null} />
                  ) : (
                    <Icon name="crosshairs" />
                  )
                }
                name={other.name || coordinatesText(other)}
                detail={facts(
                  t(other.kind ? `places.kinds.${other.kind}` : 'places.coordinates'),
                  neighbour && format.km(straightLineKm(neighbour, other)),
                  whereIs(other),
                )}
                onPress={() => choose(other)}
              />
            ))}
          <Button small look="outline" icon="magnify" label={t('places.choose')} onPress={pick} />
          {(place ?? fit === 'none') && (
            <Button
              small
              look="outline"
              icon="close"
              label={t('paste.leaveOut')}
              onPress={() => choose(null)}
            />
          )}
        </Card>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { borderBottomWidth: 1, borderColor: colors.hairline },
  heading: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.m,
    paddingVertical: space.m,
  },
  emblem: { alignItems: 'center', minWidth: 28 },
  choices: { marginBottom: space.m, padding: space.m },
});

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/ui/Card';
import { Text } from '../../../components/ui/Text';
import type { LocalRecord } from '../../../data/db/record-queries';
import { useTripContent } from '../../../data/library';
import { useFormat } from '../../../i18n/format';
import { describeProblem } from '../../../i18n/problems';
import { facts } from '../../../i18n/route-words';
import { space } from '../../../theme';
import { showTrip, type TripSegment } from '../../trips';

/** A kind that is not listed here shows as `other`. */
const SEGMENTS = {
  trip: 'route',
  stop: 'route',
  expense: 'costs',
  plannedCost: 'costs',
  traveller: 'costs',
  repayment: 'costs',
  lodging: 'lodging',
  checklistItem: 'vehicle',
  other: 'route',
} satisfies Record<string, TripSegment>;

interface RefusedRecordProps {
  record: LocalRecord;
}

export function RefusedRecord({ record }: RefusedRecordProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const trip = useTripContent(record.tripId)?.trip;
  const kind = Object.hasOwn(SEGMENTS, record.kind)
    ? (record.kind as keyof typeof SEGMENTS)
    : 'other';
  const body = kind === 'other' ? null : record.body;
  const { name, title, amount, currency } = (body ?? {}) as Record<string, string>;
  const { reason, problem } = record.rejection!;
  const label = amount ? format.money(amount, currency) : (name ?? title);

  return (
    <Card onPress={trip && (() => showTrip(trip.id, SEGMENTS[kind]))} style={styles.card}>
      <Text variant="caption">{facts(t(`sync.kinds.${kind}`), kind !== 'trip' && trip?.name)}</Text>
      {Boolean(label) && <Text variant="cardTitle">{label}</Text>}
      <Text color="warning">
        {t(`sync.reasons.${reason}`)} {problem && describeProblem(problem)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: space.xs, marginTop: space.m } });

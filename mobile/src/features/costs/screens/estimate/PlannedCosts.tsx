import { useNavigation } from '@react-navigation/native';
import type { Passage, PlannedLine } from '@sulear/core/estimate';
import type { ExpenseCategory, Trip } from '@sulear/core/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/ui/Button';
import { SumCard } from '../../../../components/ui/SumCard';
import { SumRow } from '../../../../components/ui/SumRow';
import { crossingName } from '../../../crossings';
import { useWorkings } from './use-workings';

interface PlannedCostsProps {
  trip: Trip;
  lines: readonly PlannedLine[];
  /** Shows only this category's, and offers to plan another. */
  category?: ExpenseCategory;
  /** Those to ask a fare for. */
  ferries?: readonly Passage[];
}

export function PlannedCosts({
  trip,
  lines,
  category,
  ferries = [],
}: PlannedCostsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const workings = useWorkings(trip);
  const tripId = trip.id;
  const shown = lines.filter(({ cost }) => !category || cost.category === category);
  const add = category && (
    <Button
      small
      look="outline"
      icon="plus"
      label={t('plannedCosts.add')}
      onPress={() => navigation.navigate('PlannedCost', { tripId, category })}
    />
  );
  if (shown.length + ferries.length === 0) {
    return add;
  }
  return (
    <SumCard title={t('plannedCosts.title')} action={add}>
      {ferries.map(({ crossing, place }) => (
        <SumRow
          key={crossing.key}
          label={crossingName(crossing)}
          color="warning"
          notes={[t('plannedCosts.noFare')]}
          onPress={() => navigation.navigate('PlannedCost', { tripId, at: place })}
        />
      ))}
      {shown.map(line => (
        <SumRow
          key={line.cost.id}
          {...workings.planned(line)}
          onPress={() => navigation.navigate('PlannedCost', { tripId, costId: line.cost.id })}
        />
      ))}
    </SumCard>
  );
}

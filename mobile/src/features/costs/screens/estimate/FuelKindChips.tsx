import { FUEL_KINDS, type Trip } from '@sulear/core/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldFrame } from '../../../../components/form/FieldFrame';
import { Chips } from '../../../../components/ui/Chips';
import { attempt } from '../../../../components/ui/feedback';
import { chooseFuel } from '../../estimate';

interface FuelKindChipsProps {
  trip: Trip;
  hint?: string;
}

export function FuelKindChips({ trip, hint }: FuelKindChipsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <FieldFrame label={t('fuel.kind')} hint={hint}>
      <Chips
        label={t('fuel.kind')}
        choices={FUEL_KINDS.map(value => ({ value, label: t(`fuel.kinds.${value}`) }))}
        value={trip.fuelKind}
        onChange={kind => attempt(chooseFuel(trip.id, kind))}
      />
    </FieldFrame>
  );
}

import type { Itinerary, Slot } from '@sulear/core/itinerary';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Select } from '../../../components/form/Select';
import { stopName } from '../../../components/trips/stop-name';
import { useFormat } from '../../../i18n/format';
import { facts } from '../../../i18n/route-words';

interface SlotPickerProps {
  itinerary: Itinerary;
  slots: Slot[];
  index: number;
  onChange: (index: number) => void;
}

/** Every place in the route that a new stop can take, in driving order. */
export function SlotPicker({ itinerary, slots, index, onChange }: SlotPickerProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const afterStops = [...slots]
    .sort((a, b) => a.index - b.index)
    .map(slot => ({
      value: String(slot.index),
      label: facts(
        t('stops.after', { name: `${slot.index}. ${stopName(itinerary.stops[slot.index - 1]!)}` }),
        slot.addedKm > 0 && `+${format.km(slot.addedKm)}`,
      ),
    }));
  const atStart = itinerary.lastReached ? [] : [{ value: '0', label: t('stops.atStart') }];
  return (
    <Select
      label={t('stops.slot')}
      options={[...atStart, ...afterStops]}
      value={String(index)}
      onChange={value => onChange(Number(value))}
    />
  );
}

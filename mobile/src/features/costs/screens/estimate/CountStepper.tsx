import { tripBodySchema, type TripContent } from '@sulear/core/records';
import { clamp } from 'es-toolkit/math/clamp';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { attempt } from '../../../../components/ui/feedback';
import { Stepper } from '../../../../components/ui/Stepper';
import { useParty } from '../../../split';
import { changeCount } from '../../estimate';

const COUNTS = {
  travellers: { label: 'nightPrices.travellers', step: 1, unit: '' },
  vehicles: { label: 'figures.vehicles', step: 1, unit: '' },
  fuelMarginPercent: { label: 'figures.margin', step: 5, unit: '%' },
} as const;

interface CountStepperProps {
  content: TripContent;
  field: keyof typeof COUNTS;
}

/** Each step is saved at once, so that the figures under it follow. */
export function CountStepper({ content, field }: CountStepperProps): ReactNode {
  const { t } = useTranslation();
  const { trip } = content;
  const { present } = useParty(content);
  const named = field === 'travellers' ? present.length : 0;
  const { label, step, unit } = COUNTS[field];
  const { minValue, maxValue } = tripBodySchema.shape[field].unwrap();
  const [min, max] = [Math.max(named, minValue! / step), maxValue! / step];
  const stepsIn = (count: number): number => Math.round(count / step);
  const shown = stepsIn(trip[field]);
  const move = (steps: number): Promise<unknown> =>
    changeCount(trip.id, field, count => clamp(stepsIn(count) + steps, min, max) * step);
  return (
    <Stepper
      label={t(label)}
      value={shown}
      text={trip[field] + unit}
      min={min}
      max={max}
      onChange={steps => attempt(move(steps - shown))}
    />
  );
}

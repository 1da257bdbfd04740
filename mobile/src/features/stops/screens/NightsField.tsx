import type { PlannedStop } from '@sulear/core/itinerary';
import { nightsSchema } from '@sulear/core/records';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/ui/Card';
import { CheckRow } from '../../../components/ui/CheckRow';
import { Stepper } from '../../../components/ui/Stepper';
import { Text } from '../../../components/ui/Text';

interface NightsFieldProps {
  name: string;
  planned: PlannedStop;
}

/** Holds a number of nights, or null to leave them to the itinerary. */
export function NightsField({ name, planned }: NightsFieldProps): ReactNode {
  const { t } = useTranslation();
  const { value, onChange } = useController({ name }).field;
  // What the itinerary would give is known only once the traveller's own number is gone.
  const unknown = value === null && planned.stop.nights !== null;
  return (
    <Card>
      <Stepper
        label={t('stopForm.nights')}
        value={value ?? planned.nights}
        text={unknown ? '–' : undefined}
        min={0}
        max={nightsSchema.maxValue!}
        onChange={onChange}
      />
      {value === 0 && <Text variant="caption">{t('stopForm.driveThroughHint')}</Text>}
      <CheckRow
        label={t('stopForm.automatic')}
        detail={t('stopForm.automaticHint')}
        checked={value === null}
        onChange={automatic => onChange(automatic ? null : planned.nights)}
      />
    </Card>
  );
}

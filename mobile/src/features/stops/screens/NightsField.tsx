import type { PlannedStop } from '@sulear/core/itinerary';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { NightsStepper } from '../../../components/trips/NightsStepper';
import { Card } from '../../../components/ui/Card';
import { CheckRow } from '../../../components/ui/CheckRow';
import { Text } from '../../../components/ui/Text';

interface NightsFieldProps {
  name: string;
  planned: PlannedStop;
  autoFocus?: boolean;
}

/** What the field starts with. Nights that the traveller stayed on count as their own. */
export function nightsToEdit({ stop, nights }: PlannedStop): number | null {
  return stop.leavesOn ? nights : stop.nights;
}

/** Holds a number of nights, or null to leave them to the itinerary. */
export function NightsField({ name, planned, autoFocus }: NightsFieldProps): ReactNode {
  const { t } = useTranslation();
  const { value, onChange } = useController({ name }).field;
  // What the itinerary would give is known only once the traveller's own number is gone.
  const unknown = value === null && planned.stop.nights !== null;
  return (
    <Card>
      <NightsStepper
        name={name}
        label={t('stopForm.nights')}
        automatic={unknown ? undefined : planned.nights}
        autoFocus={autoFocus}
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

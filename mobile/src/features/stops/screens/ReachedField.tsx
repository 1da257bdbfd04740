import { localDay } from '@sulear/core/calendar';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField } from '../../../components/form/DateField';
import { Card } from '../../../components/ui/Card';
import { CheckRow } from '../../../components/ui/CheckRow';

interface ReachedFieldProps {
  name: string;
}

/** Holds the day on which the stop was reached, or null. */
export function ReachedField({ name }: ReachedFieldProps): ReactNode {
  const { t } = useTranslation();
  const { value, onChange } = useController({ name }).field;
  return (
    <Card>
      <CheckRow
        label={t('stopForm.reached')}
        detail={t('stopForm.reachedHint')}
        checked={value !== null}
        onChange={reached => onChange(reached ? localDay() : null)}
      />
      {value !== null && <DateField name={name} label={t('stopForm.reachedOn')} />}
    </Card>
  );
}

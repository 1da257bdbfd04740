import { AVOIDABLE, type Avoidable } from '@sulear/core/records';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldFrame } from '../form/FieldFrame';
import { CheckRow } from '../ui/CheckRow';
import { Column } from '../ui/Column';

interface AvoidFieldProps {
  label: string;
}

/** The `avoid` field of a trip's or a leg's form. */
export function AvoidField({ label }: AvoidFieldProps): ReactNode {
  const { t } = useTranslation();
  const { value, onChange } = useController<{ avoid: Avoidable[] }, 'avoid'>({
    name: 'avoid',
  }).field;
  return (
    <FieldFrame label={label} hint={t('routeOptions.avoidHint')}>
      <Column>
        {AVOIDABLE.map(kind => (
          <CheckRow
            key={kind}
            label={t(`routeOptions.avoid.${kind}`)}
            checked={value.includes(kind)}
            onChange={on =>
              onChange(AVOIDABLE.filter(each => (each === kind ? on : value.includes(each))))
            }
          />
        ))}
      </Column>
    </FieldFrame>
  );
}

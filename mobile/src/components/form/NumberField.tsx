import { asDecimals, readNumber } from '@sulear/core/money';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/format';
import { TextField, type TextFieldProps } from './TextField';
import type { Settle } from './typed-values';

// "5.000" is five thousand to one traveller and five to another.
const MAY_BE_GROUPED = /\d[.,]\d{3}(?!\d)/;

interface NumberFieldProps extends TextFieldProps {
  /** What its schema makes of such a text. */
  settle?: Settle;
}

/** Holds text; its schema reads it with `typedDecimal` or `typedNumber`. */
export function NumberField({ hint, settle = asDecimals, ...field }: NumberFieldProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const typed: string = useWatch({ name: field.name });
  const reading = MAY_BE_GROUPED.test(typed) ? readNumber(settle(typed), format.language) : null;
  const value = format.editable(reading);
  return (
    <TextField
      inputMode="decimal"
      hint={reading && value !== typed ? t('common.readAs', { value }) : hint}
      {...field}
    />
  );
}

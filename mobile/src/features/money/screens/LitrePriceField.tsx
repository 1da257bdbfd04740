import { asDecimals, readNumber } from '@sulear/core/money';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { NumberField } from '../../../components/form/NumberField';
import type { TextFieldProps } from '../../../components/form/TextField';
import { useFormat } from '../../../i18n/format';
import { useLitreDoubt } from './use-litre-doubt';

/** The price of a litre in reais. */
export function LitrePriceField(field: TextFieldProps): ReactNode {
  const typed: string = useWatch({ name: field.name });
  useLitreDoubt(field.name, readNumber(asDecimals(typed), useFormat().language));
  return <NumberField prefix="R$" {...field} />;
}

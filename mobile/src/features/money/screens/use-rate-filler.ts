import type { Rated } from '@sulear/core/money';
import type { Decimal } from '@sulear/core/records';
import { useLayoutEffect, useRef } from 'react';
import { useFormContext } from 'react-hook-form';
import { useFormat } from '../../../i18n/format';
import { publishedRate } from '../store';
import { moneyText, type MoneyForm } from './typed-money';

/**
 * Puts a rate in the form's field. It does so by itself when the currency changes, and coming back
 * to the currency of the `saved` record brings that record's rate back.
 */
export function useRateFiller(
  currency: string,
  saved?: Rated,
): (rateToBRL: Decimal | null) => void {
  const format = useFormat();
  const { setValue, clearErrors } = useFormContext<MoneyForm>();
  const filledFor = useRef(currency);

  function fill(rateToBRL: Decimal | null): void {
    const { rate, direction } = moneyText({ amount: null, currency, rateToBRL }, format);
    setValue('money.filledRate', rateToBRL);
    setValue('money.direction', direction);
    setValue('money.rate', rate, { shouldDirty: true });
    clearErrors('money');
  }

  useLayoutEffect(() => {
    if (filledFor.current !== currency) {
      filledFor.current = currency;
      const own = saved?.currency === currency ? saved.rateToBRL : null;
      fill(own ?? publishedRate(currency));
    }
  });

  return fill;
}

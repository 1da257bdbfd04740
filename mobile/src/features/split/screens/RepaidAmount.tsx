import { debtIn } from '@sulear/core/balances';
import type { Decimal } from '@sulear/core/records';
import { useEffect, useRef, type ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../i18n/format';
import { MoneyFields, useTypedMoney } from '../../money';

interface RepaidAmountProps {
  owedBRL: Decimal | undefined;
  /** Keeps the amount at the whole debt, in any currency and at any rate, until one is typed. */
  follows: boolean;
}

export function RepaidAmount({ owedBRL, follows }: RepaidAmountProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { getValues, setValue } = useFormContext();
  const { typed, rateToBRL } = useTypedMoney();
  const { currency } = typed;
  const whole = owedBRL && rateToBRL && debtIn(owedBRL, { currency, rateToBRL });
  const text = format.editableMoney(whole);
  const filled = useRef(typed.amount);

  useEffect(() => {
    if (follows && getValues('money.amount') === filled.current) {
      filled.current = text;
      setValue('money.amount', text);
    }
  }, [follows, text, getValues, setValue]);

  return (
    <MoneyFields
      label={t('money.amount')}
      hint={whole ? t('repayments.owed', { amount: format.money(whole, currency) }) : undefined}
    />
  );
}

import { decimalSchema, type Decimal } from '@sulear/core/records';
import { useWatch } from 'react-hook-form';
import { typedMoney, type MoneyForm, type TypedMoney } from './typed-money';

const anyMoney = typedMoney(decimalSchema.nullable());

interface MoneyReading {
  typed: TypedMoney;
  /** Each is null while its text does not read. */
  amount: Decimal | null;
  rateToBRL: Decimal | null;
}

/** The form's `money`, read as it is typed. */
export function useTypedMoney(): MoneyReading {
  const typed = useWatch<MoneyForm, 'money'>({ name: 'money' });
  return {
    typed,
    amount: anyMoney.safeParse(typed).data?.amount ?? null,
    rateToBRL: anyMoney.safeParse({ ...typed, amount: '' }).data?.rateToBRL ?? null,
  };
}

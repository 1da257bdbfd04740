import { toBRL } from '@sulear/core/money';
import type { ReactNode } from 'react';
import { MoneyFields } from './MoneyFields';
import { useLitreDoubt } from './use-litre-doubt';
import { useTypedMoney } from './use-typed-money';

/** MoneyFields for the price of a litre in any currency. */
export function LitreMoneyFields({ label }: { label: string }): ReactNode {
  const { amount, rateToBRL } = useTypedMoney();
  useLitreDoubt('money.amount', amount && rateToBRL && toBRL(amount, rateToBRL));
  return <MoneyFields label={label} />;
}

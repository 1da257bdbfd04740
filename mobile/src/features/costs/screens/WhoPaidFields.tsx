import { toBRL } from '@sulear/core/money';
import type { TripContent } from '@sulear/core/records';
import type { ReactNode } from 'react';
import { useTypedMoney } from '../../money';
import { SplitFields } from '../../split';

/** Follows the amount as it is typed, without redrawing the rest of the form. */
export function WhoPaidFields({ content }: { content: TripContent }): ReactNode {
  const { amount, rateToBRL } = useTypedMoney();
  return (
    <SplitFields content={content} amountBRL={amount && rateToBRL && toBRL(amount, rateToBRL)} />
  );
}

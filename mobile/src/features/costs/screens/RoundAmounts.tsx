import { HOME_CURRENCY, roundAmounts, toBRL } from '@sulear/core/money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SumCard } from '../../../components/ui/SumCard';
import { SumRow } from '../../../components/ui/SumRow';
import { useFormat } from '../../../i18n/format';
import { useTypedMoney } from '../../money';

/** A crib of everyday prices in the form's currency, at its rate. */
export function RoundAmounts(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { typed, rateToBRL } = useTypedMoney();
  if (rateToBRL === null || typed.currency === HOME_CURRENCY) {
    return null;
  }
  return (
    <SumCard title={t('costs.atAGlance')}>
      {roundAmounts(rateToBRL).map(amount => (
        <SumRow
          key={amount}
          label={format.roundMoney(amount, typed.currency)}
          amountBRL={toBRL(amount, rateToBRL)}
        />
      ))}
    </SumCard>
  );
}

import { HOME_CURRENCY, toBRL } from '@sulear/core/money';
import type { Decimal, ExpenseBody } from '@sulear/core/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../../components/ui/Column';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { useFormat } from '../../../i18n/format';
import { areRatesOld, publishedRate, useRates } from '../store';
import { useTypedMoney } from './use-typed-money';

interface ValueInReaisProps {
  /** Gives an old rate's date here too, for a form whose rate field may be under the keyboard. */
  dated?: boolean;
  /** For a form that saves something other than amount × rate. */
  convert?: (money: Pick<ExpenseBody, 'amount' | 'currency' | 'rateToBRL'>) => Decimal;
}

/** What the form's `money` comes to, as it is typed. */
export function ValueInReais({
  dated,
  convert = money => toBRL(money.amount, money.rateToBRL),
}: ValueInReaisProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const date = useRates()?.date;
  const {
    typed: { currency },
    amount,
    rateToBRL,
  } = useTypedMoney();
  const published =
    currency !== HOME_CURRENCY && rateToBRL !== null && rateToBRL === publishedRate(currency);
  const value = amount && rateToBRL && format.money(convert({ amount, currency, rateToBRL }));
  return (
    <Row spread wrap accessible aria-live="polite">
      <Column>
        <Text variant="section">{t('money.inReais')}</Text>
        {dated && published && date && areRatesOld(date) ? (
          <Text variant="small" color="warning">
            {t('money.rateOf', { date: format.date(date) })}
          </Text>
        ) : null}
      </Column>
      <Text testID="in-reais" variant="drawerTitle" color={value ? 'heading' : 'muted'}>
        {value || 'R$ –'}
      </Text>
    </Row>
  );
}

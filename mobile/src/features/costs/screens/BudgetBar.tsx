import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../../components/ui/Column';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { useFormat } from '../../../i18n/format';
import type { TripView } from '../../trips';
import { useCosts } from '../estimate';
import { BudgetTrack } from './BudgetTrack';

/** A trip's spending in one line and a bar. It holds no button, so it can stand inside one. */
export function BudgetBar(view: TripView): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const costs = useCosts(view);
  const { forecast, budgetNow } = costs;
  const { left } = forecast.pace;
  const over = budgetNow?.overspendBRL;
  return (
    <Column gap="s">
      <Row spread wrap>
        <Text variant="strong">
          {t('money.spent', { amount: format.money(forecast.spentBRL) })}
        </Text>
        {budgetNow && (
          <Text variant={over ? 'strong' : 'caption'} color={over ? 'danger' : 'muted'}>
            {left
              ? t('forecast.aDayLeft', { amount: format.wholeMoney(left.aDayBRL) })
              : t(over ? 'money.over' : 'money.left', {
                  amount: format.money(over ?? budgetNow.remainingBRL),
                })}
          </Text>
        )}
      </Row>
      <BudgetTrack costs={costs} />
    </Column>
  );
}

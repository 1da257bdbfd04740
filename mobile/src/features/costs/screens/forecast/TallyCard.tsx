import type { Tally } from '@sulear/core/estimate';
import { Exact } from '@sulear/core/money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SumCard } from '../../../../components/ui/SumCard';
import { SumRow } from '../../../../components/ui/SumRow';
import { useFormat } from '../../../../i18n/format';

interface TallyCardProps {
  tally: Tally;
}

/** How a category or a country gets from what was planned to its forecast. */
export function TallyCard({ tally }: TallyCardProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { plannedBRL, spentBRL, toPayBRL, forecastBRL } = tally;
  const gone = Exact(plannedBRL).minus(toPayBRL);
  const working = t('forecast.toPayWorking', {
    planned: format.money(plannedBRL),
    gone: format.money(gone.toFixed()),
  });
  return (
    <SumCard testID="forecast" title={t(forecastBRL ? 'forecast.title' : 'forecast.finished')}>
      <SumRow label={t('costs.spent')} amountBRL={spentBRL} />
      {forecastBRL ? (
        <>
          <SumRow
            label={t('forecast.toPay')}
            notes={[gone.gt(0) && working]}
            amountBRL={toPayBRL}
          />
          <SumRow total label={t('estimate.total')} amountBRL={forecastBRL} />
        </>
      ) : (
        <SumRow label={t('forecast.planned')} amountBRL={plannedBRL} />
      )}
    </SumCard>
  );
}

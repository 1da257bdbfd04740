import { EXPENSE_CATEGORIES } from '@sulear/core/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../../components/ui/Notice';
import { Screen } from '../../../../components/ui/Screen';
import { ScrollContent } from '../../../../components/ui/ScrollContent';
import { SumCard } from '../../../../components/ui/SumCard';
import { SumRow } from '../../../../components/ui/SumRow';
import { useFormat } from '../../../../i18n/format';
import type { TripView } from '../../../trips';
import { useCosts } from '../../estimate';
import { showCategory } from './show-category';
import { useForecastWords } from './use-forecast-words';

const PACES = ['spent', 'left', 'toPay'] as const;

export function ForecastDetail(view: TripView): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useForecastWords();
  const { forecast } = useCosts(view);
  const missing = words.missing(forecast);
  const paces = PACES.flatMap(kind => {
    const daily = forecast.pace[kind];
    return daily ? [{ kind, ...daily }] : [];
  });

  return (
    <Screen title={t(forecast.forecastBRL ? 'forecast.title' : 'forecast.finished')} leave="back">
      <ScrollContent>
        {missing && <Notice tone="warning" message={missing} />}
        <SumCard title={t('forecast.wholeTrip')} testID="forecast">
          {EXPENSE_CATEGORIES.map(category => {
            const { spentBRL, toPayBRL, forecastBRL } = forecast.categories[category];
            const terms = { spent: format.money(spentBRL), toPay: format.money(toPayBRL) };
            return (
              Number(forecastBRL ?? spentBRL) > 0 && (
                <SumRow
                  key={category}
                  label={words.category(category)}
                  notes={[forecastBRL !== null && t('forecast.sum', terms)]}
                  amountBRL={forecastBRL ?? spentBRL}
                  onPress={() => showCategory(view.content.trip.id, category)}
                />
              )
            );
          })}
          <SumRow
            total
            label={t('estimate.total')}
            notes={[words.verdict(forecast)]}
            amountBRL={forecast.forecastBRL ?? forecast.spentBRL}
          />
        </SumCard>
        {paces.length > 0 && (
          <SumCard title={t('forecast.aDay')}>
            {paces.map(({ kind, totalBRL, days, aDayBRL }) => (
              <SumRow
                key={kind}
                label={t(`forecast.daily.${kind}`)}
                working={`${format.money(totalBRL)} ÷ ${t('forecast.days', { count: days })}`}
                amountBRL={aDayBRL}
              />
            ))}
          </SumCard>
        )}
      </ScrollContent>
    </Screen>
  );
}

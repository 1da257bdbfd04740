import type { Forecast } from '@sulear/core/estimate';
import type { ExpenseCategory } from '@sulear/core/records';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../../i18n/format';

interface ForecastWords {
  category(category: ExpenseCategory): string;
  pace(forecast: Forecast): string | undefined;
  /** Over or under the budget. */
  verdict(forecast: Forecast): string | undefined;
  /** What is not counted, and what the budget leaves for it. */
  missing(forecast: Forecast): string | undefined;
}

export function useForecastWords(): ForecastWords {
  const { t } = useTranslation();
  const format = useFormat();
  return {
    category: category =>
      t(category === 'tolls' ? 'forecast.tollsAndFerries' : `costs.categories.${category}`),

    pace({ pace, forecastBRL }) {
      const kind = pace.left ? 'left' : 'toPay';
      const [spent, rest] = [pace.spent, pace[kind]].map(
        daily => daily && format.wholeMoney(daily.aDayBRL),
      );
      if (rest) {
        return spent
          ? t(`forecast.pace.${kind}AndSpent`, { spent, rest })
          : t(`forecast.pace.${kind}`, { rest });
      }
      return spent
        ? t(`forecast.pace.${forecastBRL ? 'spent' : 'finished'}`, { spent })
        : undefined;
    },

    verdict: ({ verdict }) =>
      verdict && verdict.kind !== 'leaves'
        ? t(verdict.kind === 'over' ? 'forecast.over' : 'forecast.under', {
            amount: format.wholeMoney(verdict.amountBRL),
          })
        : undefined,

    missing({ missing, verdict }) {
      if (missing.length === 0) {
        return undefined;
      }
      const lines = missing.map(line => t(`forecast.missing.${line}`)).join(', ');
      const without = t('forecast.without', { lines });
      if (verdict?.kind !== 'leaves') {
        return without;
      }
      const { aPersonADayBRL, amountBRL } = verdict;
      const amount = format.wholeMoney(aPersonADayBRL ?? amountBRL);
      return `${without} ${t(aPersonADayBRL ? 'forecast.leavesADay' : 'forecast.leaves', { amount })}`;
    },
  };
}

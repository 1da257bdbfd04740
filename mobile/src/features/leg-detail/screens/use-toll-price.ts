import type { MarkOf } from '@sulear/core/contract';
import { tollPrices } from '@sulear/core/itinerary';
import { cachedRate, HOME_CURRENCY, toBRL } from '@sulear/core/money';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../i18n/format';
import { useRates } from '../../money';

/** Words what some tolls cost, such as "CLP 4,600 (R$ 26) + 1 unpriced". */
export function useTollPrice(): (tolls: readonly MarkOf<'toll'>[]) => string {
  const { t } = useTranslation();
  const format = useFormat();
  const rates = useRates()?.rates ?? null;

  return tolls => {
    const count = tolls.filter(toll => !toll.price).length;
    if (count === tolls.length) {
      return t('legDetail.noPrice');
    }
    const sums = tollPrices(tolls)
      .filter(({ amount }) => Number(amount) > 0)
      .map(({ amount, currency }) => {
        const own = format.roundMoney(amount, currency);
        const rate = currency !== HOME_CURRENCY && cachedRate(rates, currency);
        return rate
          ? `${own} (${format.money(toBRL(amount, rate), HOME_CURRENCY, { maxDecimals: 0 })})`
          : own;
      });
    const unpriced = count > 0 ? [t('legDetail.unpriced', { count })] : [];
    return [...sums, ...unpriced].join(' + ') || t('legDetail.free');
  };
}

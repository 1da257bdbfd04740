import {
  referencePrices,
  type EntryLine,
  type FuelLine,
  type GuessLine,
  type LodgingLine,
  type ReferencePrice,
} from '@sulear/core/estimate';
import { formatRate, HOME_CURRENCY, quoteOf } from '@sulear/core/money';
import type { CalendarDay, Decimal, Trip } from '@sulear/core/records';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../../i18n/format';
import { facts } from '../../../../i18n/route-words';
import { publishedRate, useRates } from '../../../money';
import type { SumRowProps } from '../SumRow';

interface Workings {
  fuel(line: FuelLine, countryCode: string | null): SumRowProps;
  lodging(line: LodgingLine): SumRowProps;
  reference(price: ReferencePrice, countryCode: string): SumRowProps;
}

/** Words each line of the estimate with all its operands, so that it can be checked by hand. */
export function useWorkings(trip: Trip): Workings {
  const { t } = useTranslation();
  const format = useFormat();
  const cached = useRates();
  const exact = (value: Decimal): string => format.number(value, value.length);
  const quoted = (rateToBRL: Decimal, currency: string): string =>
    formatRate(rateToBRL, currency, format.language);

  function conversion(rateToBRL: Decimal, currency: string): string {
    const { direction, value } = quoteOf(rateToBRL);
    return currency === HOME_CURRENCY
      ? ''
      : ` ${direction === 'perReal' ? '÷' : '×'}\u00a0${exact(value)}`;
  }

  function surveyDate(date: CalendarDay, countryCode: string): string {
    const survey = referencePrices(countryCode).find(price => price.date === date);
    return survey?.monthOnly ? format.month(date) : format.date(date);
  }

  function caveat(countryCode: string): string | undefined {
    const caveats: Record<string, string> = t('fuel.caveats', { returnObjects: true });
    return caveats[countryCode];
  }

  function fuelRateNote({ rateToBRL, currency }: FuelLine, countryCode: string): string {
    const rate = quoted(rateToBRL, currency);
    if (trip.countryFuelPrices[countryCode]?.ownRate) {
      return t('fuel.ownRate', { rate });
    }
    return cached && publishedRate(currency)
      ? t('fuel.rateOf', { rate, date: format.date(cached.date) })
      : rate;
  }

  function fuel(line: FuelLine, country: string | null): SumRowProps {
    const { km, kmPerLitre, pricePerLitre, currency, rateToBRL, referenceDate } = line;
    const countryCode = country ?? '';
    const price = format.unitPrice(pricePerLitre, currency) + conversion(rateToBRL, currency);
    return {
      label: format.litres(line.litres),
      working: `${format.km(km)} ÷ ${exact(kmPerLitre)}\u00a0km/L ×\u00a0${price}`,
      notes: [
        referenceDate
          ? t('fuel.referenceOf', { date: surveyDate(referenceDate, countryCode) })
          : t(line.source === 'trip' ? 'fuel.tripPrice' : 'fuel.ownPrice'),
        referenceDate !== null && caveat(countryCode),
        currency !== HOME_CURRENCY && fuelRateNote(line, countryCode),
      ],
      amountBRL: line.costBRL,
    };
  }

  function guess({ style, nights, units, unitPriceBRL, source }: GuessLine): SumRowProps {
    const label = t(`stopForm.styles.${style}`);
    const stay = t('common.nights', { count: nights });
    if (style === 'overnight') {
      return { label, notes: [facts(stay, t('nightPrices.free'))] };
    }
    const unit = t(style === 'lodging' ? 'nightPrices.rooms' : 'nightPrices.people', {
      count: units,
    });
    return {
      label: facts(label, t(`nightPrices.sources.${source}`)),
      working: [stay, unit, format.money(unitPriceBRL)].join(' × '),
    };
  }

  function entry({ lodging: { name, cost, currency, rateToBRL }, nights }: EntryLine): SumRowProps {
    const foreign = currency !== HOME_CURRENCY && rateToBRL !== null;
    return {
      label: name,
      working: foreign
        ? format.roundMoney(cost!, currency) + conversion(rateToBRL, currency)
        : undefined,
      notes: [
        facts(t('common.nights', { count: nights }), t('nightPrices.entry')),
        foreign && quoted(rateToBRL, currency),
      ],
    };
  }

  return {
    fuel,
    lodging: line => ({
      ...(line.kind === 'guess' ? guess(line) : entry(line)),
      amountBRL: line.costBRL,
    }),
    reference: ({ fuelKind, product, pricePerLitre, currency, date, source }, countryCode) => ({
      label: t(`fuel.kinds.${fuelKind}`),
      working: facts(`${format.unitPrice(pricePerLitre, currency)}/L`, product),
      notes: [facts(surveyDate(date, countryCode), source), caveat(countryCode)],
    }),
  };
}

import {
  referencePrices,
  type AllowanceLine,
  type EntryLine,
  type FuelLine,
  type GuessLine,
  type LodgingLine,
  type OwnAverage,
  type PlannedLine,
  type ReferencePrice,
  type TollLine,
} from '@sulear/core/estimate';
import { formatRate, HOME_CURRENCY, quoteOf } from '@sulear/core/money';
import type { CalendarDay, Decimal, Trip } from '@sulear/core/records';
import { useTranslation } from 'react-i18next';
import { stopName } from '../../../../components/trips/stop-name';
import type { SumRowProps } from '../../../../components/ui/SumRow';
import { useFormat } from '../../../../i18n/format';
import { facts, useRouteWords } from '../../../../i18n/route-words';
import { crossingName } from '../../../crossings';
import { publishedRate, useRates } from '../../../money';

interface Workings {
  fuel(line: FuelLine, countryCode: string | null): SumRowProps;
  lodging(line: LodgingLine): SumRowProps;
  allowance(line: AllowanceLine, average: OwnAverage | null): SumRowProps;
  tolls(line: TollLine): SumRowProps;
  planned(line: PlannedLine): SumRowProps;
  reference(price: ReferencePrice, countryCode: string): SumRowProps;
}

const product = (...factors: (string | false)[]): string =>
  factors.filter(Boolean).join(' ×\u00a0');

/** Words each line of the estimate with all its operands, so that it can be checked by hand. */
export function useWorkings(trip: Trip): Workings {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useRouteWords();
  const people = (count: number): string => t('nightPrices.people', { count });
  const vehicles = (count: number): string | false =>
    count > 1 && t('figures.vehicleCount', { count });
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
    const { marginPercent: percent } = line;
    const kind = referencePrices(countryCode).find(
      reference => reference.pricePerLitre === pricePerLitre,
    )?.fuelKind;
    return {
      label: format.litres(line.litres),
      working: product(
        `${format.km(km)} ÷ ${exact(kmPerLitre)}\u00a0km/L`,
        price,
        vehicles(line.vehicles),
        percent > 0 && format.number(1 + percent / 100, 2),
      ),
      notes: [
        percent > 0 && t('figures.withMargin', { percent }),
        referenceDate
          ? facts(
              kind && t(`fuel.kinds.${kind}`),
              t('fuel.referenceOf', { date: surveyDate(referenceDate, countryCode) }),
            )
          : t(line.source === 'trip' ? 'fuel.tripPrice' : 'fuel.ownPrice'),
        referenceDate !== null && caveat(countryCode),
        currency !== HOME_CURRENCY && fuelRateNote(line, countryCode),
      ],
      amountBRL: line.costBRL,
    };
  }

  function guess({
    style,
    nights,
    units,
    unitPriceBRL,
    source,
  }: Omit<GuessLine, 'kind' | 'costBRL'>): SumRowProps {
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

  function entry({ lodging, guess: price }: EntryLine): SumRowProps {
    const { name, cost, currency, rateToBRL } = lodging;
    if (price) {
      const { label, working, notes = [] } = guess({ ...price, nights: lodging.nights });
      return { label: name, working, notes: [facts(label, ...notes)] };
    }
    const foreign = currency !== HOME_CURRENCY && rateToBRL !== null;
    return {
      label: name,
      working: foreign
        ? format.roundMoney(cost!, currency) + conversion(rateToBRL, currency)
        : undefined,
      notes: [
        facts(t('common.nights', { count: lodging.nights }), t('nightPrices.entry')),
        foreign && quoted(rateToBRL, currency),
      ],
    };
  }

  function allowance(line: AllowanceLine, average: OwnAverage | null): SumRowProps {
    const { eachBRL, costBRL, source } = line;
    const label = words.country(line.countryCode);
    const days = (count: number): string => t('forecast.days', { count });
    if (!eachBRL || !costBRL) {
      return { label, notes: [facts(days(line.days.length), t('estimate.notSet'))] };
    }
    const working = average
      ? [format.money(average.spentBRL), days(average.days), people(line.people)].join(' ÷ ')
      : '';
    return {
      label,
      working: product(days(line.days.length), people(line.people), format.money(eachBRL)),
      notes: [t(`figures.allowance.sources.${source}`, { working })],
      amountBRL: costBRL,
    };
  }

  function tolls(line: TollLine): SumRowProps {
    const count = line.booths.length;
    const row = { label: words.country(line.countryCode), amountBRL: line.costBRL ?? undefined };
    if (line.kind === 'mapped') {
      const { amount, currency, rateToBRL } = line;
      const sum = format.unitPrice(amount, currency) + conversion(rateToBRL, currency);
      const working = product(sum, vehicles(line.vehicles));
      return { ...row, working, notes: [t('figures.mappedBooths', { count })] };
    }
    const booths = t('figures.booths', { count });
    return line.eachBRL
      ? {
          ...row,
          working: product(booths, format.money(line.eachBRL), vehicles(line.vehicles)),
          notes: [t('fuel.ownPrice')],
        }
      : { ...row, color: 'warning', notes: [facts(booths, t('figures.noMappedPrice'))] };
  }

  function planned(line: PlannedLine): SumRowProps {
    const { cost, times, stop, crossing } = line;
    const place = stop ? stopName(stop) : crossing && crossingName(crossing);
    if (times === 0) {
      return { label: cost.name, color: 'muted', notes: [t('plannedCosts.offRoute')] };
    }
    return {
      label: cost.name,
      working: product(
        format.roundMoney(cost.amount, cost.currency) +
          conversion(cost.rateToBRL ?? '1', cost.currency),
        cost.perPerson && people(line.people),
        times > 1 && t('plannedCosts.times', { count: times }),
      ),
      notes: [place !== cost.name && (place ?? t('forecast.wholeTrip'))],
      amountBRL: line.costBRL,
    };
  }

  return {
    fuel,
    allowance,
    tolls,
    planned,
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

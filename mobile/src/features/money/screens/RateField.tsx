import { currencySymbol, formatRate, HOME_CURRENCY, quoteOf, reciprocal } from '@sulear/core/money';
import type { Decimal } from '@sulear/core/records';
import type { ReactNode } from 'react';
import { useFormContext, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { NumberField } from '../../../components/form/NumberField';
import { Button } from '../../../components/ui/Button';
import { Column } from '../../../components/ui/Column';
import { IconButton } from '../../../components/ui/IconButton';
import { Text } from '../../../components/ui/Text';
import { useFormat } from '../../../i18n/format';
import { areRatesOld, publishedRate, useRates } from '../store';
import type { MoneyForm } from './typed-money';
import { useRateFiller, type RatedRecord } from './use-rate-filler';
import { useTypedMoney } from './use-typed-money';

interface RateFieldProps {
  /** The record being edited. */
  saved?: RatedRecord;
  /** Newest first. The last rate among them is offered, since cash is changed once and spent for days. */
  history?: readonly RatedRecord[];
  /** Stays out of sight until there is an amount to convert. */
  onlyWithAmount?: boolean;
}

// Any nearer, and it is only an earlier day's published rate.
const CASH_RATE_SPREAD = 0.015;

function isApart(rate: Decimal, published: Decimal | null): boolean {
  return !published || Math.abs(Number(rate) / Number(published) - 1) > CASH_RATE_SPREAD;
}

/** The rate of the form's `money`, as people quote it, with where it came from. */
export function RateField({ saved, history = [], onlyWithAmount }: RateFieldProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const cached = useRates();
  const { setValue } = useFormContext<MoneyForm>();
  const refused = useFormState<MoneyForm>().errors.money?.rate;
  const { typed, rateToBRL } = useTypedMoney();
  const { currency, direction } = typed;
  const fill = useRateFiller(currency, saved);

  if (currency === HOME_CURRENCY || (onlyWithAmount && !typed.amount.trim() && !refused)) {
    return null;
  }

  const published = publishedRate(currency);
  const last = history.find(record => record.currency === currency)?.rateToBRL;
  const date = cached ? format.date(cached.date) : '';
  const quoted = (rate: Decimal): string => formatRate(rate, currency, format.language);
  const [one, many] =
    direction === 'perReal' ? [HOME_CURRENCY, currency] : [currency, HOME_CURRENCY];

  function origin(): { words: string; warning?: boolean } {
    if (rateToBRL === null) {
      return { words: published ? '' : t('money.noRate', { currency }), warning: true };
    }
    if (saved?.currency === currency && saved.rateToBRL === rateToBRL) {
      return { words: t('money.savedRate') };
    }
    if (rateToBRL !== published) {
      return { words: t('money.ownRate') };
    }
    const old = areRatesOld(cached!.date);
    return { words: t(old ? 'money.oldRate' : 'money.rateOf', { date }), warning: old };
  }

  function turn(): void {
    const turned = direction === 'perReal' ? 'inReais' : 'perReal';
    setValue('money.direction', turned);
    if (rateToBRL) {
      const usual = quoteOf(rateToBRL);
      setValue('money.filledRate', rateToBRL);
      setValue(
        'money.rate',
        format.editable(usual.direction === turned ? usual.value : reciprocal(usual.value)),
      );
    }
  }

  const offer = (rate: Decimal, label: string): ReactNode =>
    rate !== rateToBRL && <Button small look="outline" label={label} onPress={() => fill(rate)} />;
  const { words, warning } = origin();

  return (
    <Column gap="s">
      <NumberField
        name="money.rate"
        label={t('money.rate')}
        prefix={`${currencySymbol(one)} 1 =${many === HOME_CURRENCY ? ' R$' : ''}`}
        suffix={many === HOME_CURRENCY ? undefined : many}
        action={<IconButton icon="swap-horizontal" label={t('money.turnRate')} onPress={turn} />}
      />
      {words ? (
        <Text variant="caption" color={warning ? 'warning' : 'muted'}>
          {words}
        </Text>
      ) : null}
      {published
        ? offer(published, t('money.usePublished', { date, rate: quoted(published) }))
        : null}
      {last && isApart(last, published)
        ? offer(last, t('money.useLast', { rate: quoted(last) }))
        : null}
    </Column>
  );
}

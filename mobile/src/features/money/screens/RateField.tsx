import {
  currencySymbol,
  formatRate,
  HOME_CURRENCY,
  lastOwnRate,
  quoteOf,
  rateToAskAbout,
  reciprocal,
  settleRate,
  type Rated,
} from '@sulear/core/money';
import type { Decimal } from '@sulear/core/records';
import type { ReactNode } from 'react';
import { useFormContext, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDoubt } from '../../../components/form/doubts';
import { NumberField } from '../../../components/form/NumberField';
import { Button } from '../../../components/ui/Button';
import { Column } from '../../../components/ui/Column';
import { IconButton } from '../../../components/ui/IconButton';
import { Text } from '../../../components/ui/Text';
import { useFormat } from '../../../i18n/format';
import { areRatesOld, publishedRate, useRates } from '../store';
import type { MoneyForm } from './typed-money';
import { useRateFiller } from './use-rate-filler';
import { useTypedMoney } from './use-typed-money';

interface RateFieldProps {
  /** The record being edited. */
  saved?: Rated;
  /** Newest first. The traveller's last own rate among them is offered. */
  history?: readonly Rated[];
  /** Stays out of sight until there is an amount to convert. */
  onlyWithAmount?: boolean;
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
  const rates = cached?.rates ?? null;
  const last = lastOwnRate(history, currency, rates);
  const quoted = (rate: Decimal): string => formatRate(rate, currency, format.language);
  const isHidden =
    currency === HOME_CURRENCY || (onlyWithAmount && !typed.amount.trim() && !refused);
  const isNew = !isHidden && rateToBRL !== last && rateToBRL !== saved?.rateToBRL;
  const usualRate = isNew && rateToAskAbout({ currency, rateToBRL }, rates);
  useDoubt(
    'money.rate',
    usualRate
      ? {
          title: t('money.rateDoubt'),
          message: t('money.rateDoubtWhy', { typed: quoted(rateToBRL!), usual: quoted(usualRate) }),
        }
      : null,
  );

  if (isHidden) {
    return null;
  }

  const published = publishedRate(currency);
  const date = cached ? format.date(cached.date) : '';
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
        settle={rate => settleRate({ ...typed, rate }, rates)}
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
      {last ? offer(last, t('money.useLast', { rate: quoted(last) })) : null}
    </Column>
  );
}

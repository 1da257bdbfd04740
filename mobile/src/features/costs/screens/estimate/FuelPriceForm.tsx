import { useNavigation } from '@react-navigation/native';
import {
  fuelRate,
  referencePrices,
  typedFuelPrice,
  type ReferencePrice,
} from '@sulear/core/estimate';
import { currencyOf, readNumber } from '@sulear/core/money';
import { positiveDecimalSchema, type CountryFuelPrice } from '@sulear/core/records';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { changedValues } from '../../../../components/form/changed-values';
import { FormScreen } from '../../../../components/form/FormScreen';
import { useSchemaForm } from '../../../../components/form/use-schema-form';
import { SumCard } from '../../../../components/ui/SumCard';
import { SumRow } from '../../../../components/ui/SumRow';
import { useFormat } from '../../../../i18n/format';
import {
  blankMoney,
  LitreMoneyFields,
  moneyText,
  RateField,
  typedMoney,
  useRates,
  ValueInReais,
} from '../../../money';
import type { TripView } from '../../../trips';
import { setFuelPriceIn } from '../../estimate';
import { useWorkings } from './use-workings';

interface FuelPriceFormProps extends TripView {
  countryCode: string;
}

const schema = z.object({ money: typedMoney(positiveDecimalSchema) });

export function FuelPriceForm({ content: { trip }, countryCode }: FuelPriceFormProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const workings = useWorkings(trip);
  const rates = useRates()?.rates ?? null;
  const own = trip.countryFuelPrices[countryCode];
  const references = referencePrices(countryCode);
  const current = own && { ...own, amount: own.pricePerLitre, rateToBRL: fuelRate(own, rates) };
  const form = useSchemaForm(schema, {
    money: { ...moneyText(current ?? blankMoney(currencyOf(countryCode)), format), perLitre: true },
  });
  const typed = useWatch({ control: form.control, name: 'money' });

  async function store(price: CountryFuelPrice | null): Promise<void> {
    await setFuelPriceIn(trip.id, countryCode, price);
    navigation.goBack();
  }

  async function save(values: z.output<typeof schema>): Promise<void> {
    const { money } = changedValues(form, values);
    if (!money) {
      return navigation.goBack();
    }
    const { amount, ...rated } = money;
    await store(typedFuelPrice(trip, countryCode, { ...rated, pricePerLitre: amount }, rates));
  }

  function take({ pricePerLitre, currency }: ReferencePrice): void {
    const change = { shouldDirty: true, shouldValidate: true };
    form.setValue('money.currency', currency, change);
    form.setValue('money.amount', format.editableMoney(pricePerLitre), change);
  }

  return (
    <FormScreen
      title={t('fuel.inCountry', { country: format.country(countryCode) })}
      form={form}
      onSubmit={save}
      pinned={<ValueInReais />}
      removal={own && { label: t('fuel.useTripPrice'), run: () => store(null) }}>
      <LitreMoneyFields label={t('fuel.price')} />
      <RateField saved={own?.ownRate ? own : undefined} />
      {references.length > 0 && (
        <SumCard title={t('fuel.references')}>
          {references.map(reference => (
            <SumRow
              key={reference.fuelKind}
              {...workings.reference(reference, countryCode)}
              checked={
                typed.currency === reference.currency &&
                readNumber(typed.amount, format.language) === reference.pricePerLitre
              }
              onPress={() => take(reference)}
            />
          ))}
        </SumCard>
      )}
    </FormScreen>
  );
}

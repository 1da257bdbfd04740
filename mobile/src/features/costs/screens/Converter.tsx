import { converterCurrency } from '@sulear/core/estimate';
import { decimalSchema } from '@sulear/core/records';
import { useEffect, type ReactNode } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useSchemaForm } from '../../../components/form/use-schema-form';
import { Card } from '../../../components/ui/Card';
import { Screen } from '../../../components/ui/Screen';
import { ScrollContent } from '../../../components/ui/ScrollContent';
import { useFormat } from '../../../i18n/format';
import {
  blankMoney,
  MoneyFields,
  moneyText,
  RateField,
  typedMoney,
  ValueInReais,
} from '../../money';
import type { TripView } from '../../trips';
import { RoundAmounts } from './RoundAmounts';

interface ConverterProps extends TripView {
  /** The currency that it opens with, in place of that of where the traveller is. */
  startIn?: string;
}

const schema = z.object({ money: typedMoney(decimalSchema.nullable()) });

export function Converter({ content, itinerary, startIn }: ConverterProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const form = useSchemaForm(schema, {
    money: moneyText(blankMoney(startIn ?? converterCurrency(itinerary)), format),
  });
  // Nothing is submitted here, so a problem shows as soon as it is typed.
  const { amount, currency, rate } = useWatch({ control: form.control, name: 'money' });
  const { trigger } = form;
  useEffect(() => void trigger(), [trigger, amount, currency, rate]);

  return (
    <FormProvider {...form}>
      <Screen title={t('costs.converter')} leave="close">
        <ScrollContent>
          <MoneyFields label={t('costs.localPrice')} autoFocus />
          <Card>
            <ValueInReais />
          </Card>
          <RateField history={content.expenses} />
          <RoundAmounts />
        </ScrollContent>
      </Screen>
    </FormProvider>
  );
}

import { useNavigation } from '@react-navigation/native';
import { sumBRL } from '@sulear/core/money';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormScreen } from '../../../components/form/FormScreen';
import { useSchemaForm } from '../../../components/form/use-schema-form';
import { Text } from '../../../components/ui/Text';
import { useFormat } from '../../../i18n/format';
import type { TripView } from '../../trips';
import { splitAll } from '../actions';
import { useLedger, useParty } from '../party';
import { splitSchema } from '../split-schema';
import { SplitFields } from './SplitFields';

const schema = z.object({ split: splitSchema });

/** Gives one payer to all the expenses that have none, as those from before anyone was named. */
export function UnsplitForm({ content }: TripView): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const [unsplit] = useState(useLedger(useParty(content), content).unsplit);
  const totalBRL = sumBRL(unsplit.map(({ amountBRL }) => amountBRL));
  const form = useSchemaForm(schema, { split: null });

  async function save({ split }: z.output<typeof schema>): Promise<void> {
    await splitAll(content.trip.id, new Set(unsplit.map(({ id }) => id)), split);
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t('split.unsplit.title')}
      subtitle={t('split.unsplit.count', { count: unsplit.length })}
      form={form}
      onSubmit={save}>
      {unsplit.length > 1 && (
        <Text>{t('split.unsplit.help', { amount: format.money(totalBRL) })}</Text>
      )}
      <SplitFields content={content} amountBRL={totalBRL} />
    </FormScreen>
  );
}

import { useNavigation } from '@react-navigation/native';
import {
  countedRepayments,
  ledgerOf,
  repaidBRL,
  travellerOf,
  type Debt,
} from '@sulear/core/balances';
import { HOME_CURRENCY } from '@sulear/core/money';
import { repaymentBodySchema } from '@sulear/core/records';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { changedValues } from '../../../components/form/changed-values';
import { ChipsField } from '../../../components/form/ChipsField';
import { DateField } from '../../../components/form/DateField';
import { FormScreen } from '../../../components/form/FormScreen';
import { useSchemaForm } from '../../../components/form/use-schema-form';
import { attempt } from '../../../components/ui/feedback';
import { Notice } from '../../../components/ui/Notice';
import { useFormat } from '../../../i18n/format';
import { useToday } from '../../../platform/today';
import { moneyText, RateField, typedMoney, ValueInReais } from '../../money';
import type { TripView } from '../../trips';
import {
  addRepayment,
  countTwins,
  deleteRepayment,
  recordIdsOf,
  updateRepayment,
} from '../actions';
import { choicesOf, twinsNote, useParty } from '../party';
import { RepaidAmount } from './RepaidAmount';

const { amount, date } = repaymentBodySchema.shape;
const someone = z.string().min(1, 'required');
const schema = z
  .object({ fromId: someone, toId: someone, money: typedMoney(amount), date })
  .refine(({ fromId, toId }) => fromId !== toId, { path: ['toId'], message: 'samePerson' });

interface RepaymentFormProps extends TripView {
  repaymentId?: string;
  /** For a new one: the two ends of the suggested payment that fills it. */
  fromId?: string;
  toId?: string;
}

export function RepaymentForm({ content, repaymentId, ...ends }: RepaymentFormProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const today = useToday();
  const party = useParty(content);
  const latest = countedRepayments(party, content.repayments).find(each =>
    recordIdsOf(each).includes(repaymentId ?? ''),
  );
  const [opened] = useState(latest);
  const repayment = latest ?? opened;
  const [seen] = useState(() =>
    content.repayments.filter(({ id }) => !recordIdsOf(opened).includes(id)),
  );
  const [{ balances, debts }] = useState(() => ledgerOf(party, { ...content, repayments: seen }));
  const debtOf = (fromId?: string, toId?: string): Debt | undefined =>
    debts.find(({ from, to }) => from.id === fromId && to.id === toId);
  const suggested =
    debtOf(ends.fromId, ends.toId) ??
    debts.find(({ from, to }) => from === party.me || to === party.me) ??
    debts[0];
  const form = useSchemaForm(schema, {
    fromId: (opened ? travellerOf(party, opened.fromId) : suggested?.from)?.id ?? '',
    toId: (opened ? travellerOf(party, opened.toId) : suggested?.to)?.id ?? '',
    money: moneyText(
      opened ?? { amount: suggested?.amountBRL ?? null, currency: HOME_CURRENCY, rateToBRL: '1' },
      format,
    ),
    date: opened?.date ?? today,
  });
  const [fromId, toId] = useWatch({ control: form.control, name: ['fromId', 'toId'] });
  const owedBRL = debtOf(fromId, toId)?.amountBRL;
  const choices = choicesOf(
    party,
    balances.map(({ traveller }) => traveller),
  );

  async function save(values: z.output<typeof schema>): Promise<void> {
    const { money, ...rest } = values;
    const valued = { ...money, amountBRL: repaidBRL(money, owedBRL) };
    if (repayment) {
      const { money: retyped, ...change } = changedValues(form, values);
      await updateRepayment(repayment, { ...change, ...(retyped && valued) });
    } else {
      await addRepayment(content.trip.id, { ...rest, ...valued }, seen);
    }
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t(repayment ? 'repayments.edit' : 'repayments.add')}
      subtitle={content.trip.name}
      form={form}
      onSubmit={save}
      pinned={<ValueInReais dated={!repayment} convert={money => repaidBRL(money, owedBRL)} />}
      removal={
        repayment && {
          label: t('repayments.delete'),
          run: () => deleteRepayment(repayment).then(() => navigation.goBack()),
        }
      }>
      {latest?.twins[0] && (
        <Notice
          message={twinsNote(latest, format)}
          action={{ label: t('repayments.countTwins'), onPress: () => attempt(countTwins(latest)) }}
        />
      )}
      <ChipsField name="fromId" label={t('repayments.from')} choices={choices} />
      <ChipsField name="toId" label={t('repayments.to')} choices={choices} />
      <RepaidAmount owedBRL={owedBRL} follows={!repayment} />
      <RateField saved={opened} history={opened ? [] : content.expenses} />
      <DateField name="date" label={t('costs.date')} />
    </FormScreen>
  );
}

import { covers, type Payable } from '@sulear/core/estimate';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldFrame } from '../../../components/form/FieldFrame';
import { Select } from '../../../components/form/Select';
import { Chips } from '../../../components/ui/Chips';
import { Column } from '../../../components/ui/Column';
import { useFormat } from '../../../i18n/format';
import { facts } from '../../../i18n/route-words';
import { useTypedMoney } from '../../money';
import { owedText, type TypedExpense } from './expense-schema';

interface PaysForFieldsProps {
  owed: readonly Payable[];
}

/** Ties the expense to a stay or a planned cost, so that the forecast counts it once. */
export function PaysForFields({ owed }: PaysForFieldsProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { getValues, setValue } = useFormContext<TypedExpense>();
  const { paysFor = '', inFull } = useWatch<TypedExpense>();
  const { typed, amount, rateToBRL } = useTypedMoney();
  const chosen = owed.find(({ id }) => id === paysFor);
  const set: typeof setValue = (field, value) => setValue(field, value, { shouldDirty: true });
  const balance = (payable: Payable): string | null =>
    payable.owed && format.roundMoney(payable.owed, payable.currency);

  /** Fills what the traveller has not typed. */
  function choose(id: string): void {
    const payable = owed.find(each => each.id === id);
    set('paysFor', id);
    set('inFull', null);
    if (!payable) {
      return;
    }
    set('category', payable.category);
    if (['', chosen?.name].includes(getValues('note') ?? '')) {
      set('note', payable.name);
    }
    const money = owedText(payable, format);
    if (money && ['', chosen && owedText(chosen, format)?.amount].includes(typed.amount)) {
      set('money', money);
    }
  }

  return (
    <Column gap="s">
      <FieldFrame
        label={t('expense.paysFor')}
        optional
        hint={
          chosen?.owed
            ? t('expense.owedBefore', { amount: balance(chosen)! })
            : t('expense.paysForHint')
        }>
        <Select
          label={t('expense.paysFor')}
          options={[
            { value: '', label: t('expense.nothingPlanned') },
            ...owed.map(payable => ({
              value: payable.id,
              label: facts(payable.name, payable !== chosen && balance(payable)),
            })),
          ]}
          value={paysFor}
          onChange={choose}
        />
      </FieldFrame>
      {chosen && (
        <Chips
          label={t('expense.howMuch')}
          choices={[
            { value: false, label: t('expense.deposit') },
            { value: true, label: t('expense.inFull') },
          ]}
          value={
            inFull ??
            covers(chosen, {
              amount: amount ?? '0',
              currency: typed.currency,
              rateToBRL: rateToBRL ?? '1',
            })
          }
          onChange={value => set('inFull', value)}
        />
      )}
    </Column>
  );
}

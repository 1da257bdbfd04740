import { asThousands, Exact } from '@sulear/core/money';
import { tripBodySchema, type Trip } from '@sulear/core/records';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { FormProvider, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { NumberField } from '../../../components/form/NumberField';
import { useSchemaForm } from '../../../components/form/use-schema-form';
import { useSubmit } from '../../../components/form/use-submit';
import { IconButton } from '../../../components/ui/IconButton';
import { Notice } from '../../../components/ui/Notice';
import { useCountAsOpenForm } from '../../../data/open-forms';
import { useFormat } from '../../../i18n/format';
import { fonts, typography } from '../../../theme';
import { typedReais } from '../../money';
import { updateTrip } from '../../trips';

interface BudgetInputProps {
  trip: Trip;
  onSaved: () => void;
}

const schema = z.object({
  // No trip has a budget of five reais, so "5.000" is thousands in either language.
  budgetBRL: z
    .string()
    .transform(asThousands)
    .pipe(typedReais(tripBodySchema.shape.budgetBRL))
    .transform(budget => budget && Exact(budget).round(2, Exact.roundUp).toFixed()),
});

/** Saves however it is left: by its button, by the keyboard's, or for another field or segment. */
export function BudgetInput({ trip, onSaved }: BudgetInputProps): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm(schema, { budgetBRL: useFormat().editableMoney(trip.budgetBRL) });
  const { isDirty } = useFormState({ control: form.control });
  useCountAsOpenForm(isDirty);
  const { submit, failure } = useSubmit(form, async ({ budgetBRL }) => {
    if (isDirty && budgetBRL !== trip.budgetBRL) {
      await updateTrip(trip.id, { budgetBRL });
    }
    form.reset(form.getValues());
    onSaved();
  });
  // A refused submit would pull the focus back to a field that the traveller is leaving.
  const saveIfValid = async (): Promise<unknown> => (await form.trigger()) && submit();
  const leave = useEffectEvent(() => isDirty && saveIfValid());
  useEffect(() => () => void leave(), []);

  return (
    <FormProvider {...form}>
      <NumberField
        name="budgetBRL"
        label={t('costs.budget')}
        prefix="R$"
        settle={asThousands}
        placeholder={t('costs.budgetPlaceholder')}
        autoFocus={trip.budgetBRL !== null}
        returnKeyType="done"
        onBlur={saveIfValid}
        style={styles.input}
        action={
          (isDirty || trip.budgetBRL !== null) && (
            <IconButton icon="check" label={t('costs.saveBudget')} onPress={submit} />
          )
        }
      />
      {failure && <Notice tone="danger" message={failure} />}
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  input: { fontFamily: fonts.bold, fontSize: typography.button.fontSize },
});

import type { Estimate } from '@sulear/core/estimate';
import { tripBodySchema, type Decimal, type Trip } from '@sulear/core/records';
import { useEffect, type ReactNode } from 'react';
import { FormProvider, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { z } from 'zod';
import { changedValues } from '../../../../components/form/changed-values';
import { NumberField } from '../../../../components/form/NumberField';
import { typedDecimal } from '../../../../components/form/typed-values';
import { useDiscardGuard } from '../../../../components/form/use-discard-guard';
import { useSchemaForm } from '../../../../components/form/use-schema-form';
import { useSubmit } from '../../../../components/form/use-submit';
import { Button } from '../../../../components/ui/Button';
import { Column } from '../../../../components/ui/Column';
import { Notice } from '../../../../components/ui/Notice';
import { Row } from '../../../../components/ui/Row';
import { Text } from '../../../../components/ui/Text';
import { useCountAsOpenForm } from '../../../../data/open-forms';
import { useFormat } from '../../../../i18n/format';
import { space } from '../../../../theme';
import { LitrePriceField } from '../../../money';
import { updateTrip } from '../../../trips';

type FuelNeed = Estimate['fuelNeeds'][number];

interface FuelQuestionsProps {
  trip: Trip;
  needs: FuelNeed[];
}

const { kmPerLitre: consumption, fuelPriceBRL: price } = tripBodySchema.shape;

function fuelSchema(
  needsPrice: boolean,
): z.ZodType<Pick<Trip, FuelNeed>, Record<FuelNeed, string>> {
  return z.object({
    kmPerLitre: typedDecimal(consumption.unwrap().unwrap()),
    fuelPriceBRL: typedDecimal<Decimal | null>(needsPrice ? price.unwrap().unwrap() : price),
  });
}

/** The trip's consumption and fuel price, asked for and changed in place. */
export function FuelQuestions({ trip, needs }: FuelQuestionsProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const kmPerLitre = format.editable(trip.kmPerLitre);
  const fuelPriceBRL = format.editableMoney(trip.fuelPriceBRL);
  const needsPrice = trip.fuelPriceBRL !== null || needs.includes('fuelPriceBRL');
  const form = useSchemaForm(fuelSchema(needsPrice), { kmPerLitre, fuelPriceBRL });
  const { reset, control } = form;
  const { isDirty } = useFormState({ control });
  useCountAsOpenForm(isDirty);
  const { submit, failure, isUnderWay } = useSubmit(form, async values => {
    await updateTrip(trip.id, changedValues(form, values));
    reset(form.getValues());
    Keyboard.dismiss();
  });
  useEffect(() => reset({ kmPerLitre, fuelPriceBRL }), [reset, kmPerLitre, fuelPriceBRL]);
  useDiscardGuard(isDirty, isUnderWay);

  return (
    <FormProvider {...form}>
      <Column gap="s" style={styles.questions}>
        <Row style={styles.fields}>
          <Column grow>
            <NumberField name="kmPerLitre" label={t('fuel.consumption')} suffix="km/L" />
          </Column>
          <Column grow>
            <LitrePriceField
              name="fuelPriceBRL"
              label={t('fuel.price')}
              returnKeyType="done"
              onSubmitEditing={submit}
            />
          </Column>
        </Row>
        <Text variant="caption">{t('fuel.basisHint')}</Text>
        {failure && <Notice tone="danger" message={failure} />}
        {(isDirty || needs.length > 0) && (
          <Button
            small
            look={isDirty ? 'black' : 'outline'}
            label={t('fuel.calculate')}
            onPress={submit}
          />
        )}
      </Column>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  questions: { paddingBottom: space.m },
  fields: { alignItems: 'flex-start' },
});

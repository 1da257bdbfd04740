import type { Estimate } from '@sulear/core/estimate';
import { isLikelyLitrePrice } from '@sulear/core/money';
import { tripBodySchema, type Decimal, type Trip } from '@sulear/core/records';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { FormProvider, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { z } from 'zod';
import { changedValues } from '../../../../components/form/changed-values';
import { NumberField } from '../../../../components/form/NumberField';
import { typedDecimal } from '../../../../components/form/typed-values';
import { useSchemaForm } from '../../../../components/form/use-schema-form';
import { useSubmit } from '../../../../components/form/use-submit';
import { Button } from '../../../../components/ui/Button';
import { Column } from '../../../../components/ui/Column';
import { attempt } from '../../../../components/ui/feedback';
import { Notice } from '../../../../components/ui/Notice';
import { Row } from '../../../../components/ui/Row';
import { Text } from '../../../../components/ui/Text';
import { useCountAsOpenForm } from '../../../../data/open-forms';
import { useFormat } from '../../../../i18n/format';
import { space } from '../../../../theme';
import { LitrePriceField } from '../../../money';
import { updateTrip, type TripView } from '../../../trips';
import { takeReferencePrices, useReferenceOffers } from '../../estimate';

type FuelNeed = Estimate['fuelNeeds'][number];

interface FuelQuestionsProps extends TripView {
  needs: FuelNeed[];
}

const { kmPerLitre: consumption, fuelPriceBRL: price } = tripBodySchema.shape;
const likelyPrice = price.unwrap().unwrap().refine(isLikelyLitrePrice);

function fuelSchema(
  needsPrice: boolean,
): z.ZodType<Pick<Trip, FuelNeed>, Record<FuelNeed, string>> {
  return z.object({
    kmPerLitre: typedDecimal(consumption.unwrap().unwrap()),
    fuelPriceBRL: typedDecimal<Decimal | null>(needsPrice ? price.unwrap().unwrap() : price),
  });
}

/** The trip's consumption and fuel price, asked for and changed in place. Leaving saves them. */
export function FuelQuestions({ needs, ...view }: FuelQuestionsProps): ReactNode {
  const { trip } = view.content;
  const offersPrices = useReferenceOffers(view).length > 0 && needs.includes('fuelPriceBRL');
  const { t } = useTranslation();
  const format = useFormat();
  const kmPerLitre = format.editable(trip.kmPerLitre);
  const fuelPriceBRL = format.editableMoney(trip.fuelPriceBRL);
  const needsPrice = trip.fuelPriceBRL !== null || needs.includes('fuelPriceBRL');
  const form = useSchemaForm(fuelSchema(needsPrice), { kmPerLitre, fuelPriceBRL });
  const { reset, control } = form;
  const { isDirty, dirtyFields } = useFormState({ control });
  useCountAsOpenForm(isDirty);
  const { submit, failure } = useSubmit(form, async values => {
    await updateTrip(trip.id, changedValues(form, values));
    reset(form.getValues());
    Keyboard.dismiss();
  });
  useEffect(() => reset({ kmPerLitre, fuelPriceBRL }), [reset, kmPerLitre, fuelPriceBRL]);

  /** Saves whichever of the two was typed and reads well, without waiting for the other. */
  async function keepTyped(): Promise<void> {
    const typed = changedValues(form, form.getValues());
    const change = {
      kmPerLitre: typedDecimal(consumption).safeParse(typed.kmPerLitre).data ?? undefined,
      fuelPriceBRL: typedDecimal(likelyPrice).safeParse(typed.fuelPriceBRL).data,
    };
    if (change.kmPerLitre || change.fuelPriceBRL) {
      await updateTrip(trip.id, change);
    }
  }
  const leave = useEffectEvent(() => attempt(keepTyped()));
  useEffect(() => () => void leave(), []);

  async function takeReferences(): Promise<void> {
    if (await form.trigger('kmPerLitre', { shouldFocus: true })) {
      Keyboard.dismiss();
      await attempt(keepTyped().then(() => takeReferencePrices(view)));
    }
  }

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
        {offersPrices && !dirtyFields.fuelPriceBRL ? (
          <Button
            small
            look={isDirty ? 'black' : 'outline'}
            label={t('fuel.useReferences', { kind: t(`fuel.kinds.${trip.fuelKind}`) })}
            onPress={takeReferences}
          />
        ) : (
          (isDirty || needs.length > 0) && (
            <Button
              small
              look={isDirty ? 'black' : 'outline'}
              label={t('fuel.calculate')}
              onPress={submit}
            />
          )
        )}
      </Column>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  questions: { paddingBottom: space.m },
  fields: { alignItems: 'flex-start' },
});

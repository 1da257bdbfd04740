import { useNavigation } from '@react-navigation/native';
import { straightLineKm } from '@sulear/core/geo';
import type { Itinerary, PlannedStop } from '@sulear/core/itinerary';
import { LODGING_TYPES, pointSchema, stopBodySchema } from '@sulear/core/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { changedValues } from '../../../components/form/changed-values';
import { ChipsField } from '../../../components/form/ChipsField';
import { DateField } from '../../../components/form/DateField';
import { FormScreen } from '../../../components/form/FormScreen';
import { TextField } from '../../../components/form/TextField';
import { useSchemaForm } from '../../../components/form/use-schema-form';
import { NavigateButton } from '../../../components/trips/NavigateButton';
import { stopName } from '../../../components/trips/stop-name';
import { CountryField, PlaceField, type PickedPlace } from '../../places';
import { updateStop } from '../actions';
import { NightsField } from './NightsField';
import { PositionField } from './PositionField';
import { ReachedField } from './ReachedField';
import { deleteStop } from './stop-actions';

interface StopFormProps {
  planned: PlannedStop;
  itinerary: Itinerary;
}

// A pin that is only nudged is still the same place, and keeps its name.
const SAME_PLACE_KM = 5;

const schema = stopBodySchema
  .omit({ tripId: true, order: true, lat: true, lon: true })
  .extend({ point: pointSchema, index: z.int() });

export function StopForm({ planned, itinerary }: StopFormProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { stop, index } = planned;
  const form = useSchemaForm(schema, schema.parse({ ...stop, point: stop, index }));

  function follow(place: PickedPlace): void {
    const change = { shouldDirty: true };
    form.setValue('countryCode', place.countryCode, change);
    if (!form.getFieldState('name').isTouched) {
      form.setValue(
        'name',
        straightLineKm(stop, place) > SAME_PLACE_KM ? place.name : stop.name,
        change,
      );
    }
  }

  async function save(values: z.output<typeof schema>): Promise<void> {
    const { point, ...change } = changedValues(form, values);
    await updateStop(stop, { ...change, ...point });
    navigation.goBack();
  }

  return (
    <FormScreen
      title={stopName(planned)}
      form={form}
      onSubmit={save}
      removal={{
        label: t('route.deleteStop'),
        run: () => deleteStop(planned).then(() => navigation.goBack()),
      }}>
      <NavigateButton place={{ ...stop, name: stopName(planned) }} />
      <ReachedField name="reachedOn" />
      <NightsField name="nights" planned={planned} />
      <ChipsField
        name="lodgingStyle"
        label={t('stopForm.style')}
        choices={[null, ...LODGING_TYPES].map(value => ({
          value,
          label: t(`stopForm.styles.${value ?? 'trip'}`),
        }))}
      />
      <TextField name="name" label={t('stopForm.name')} />
      <PlaceField
        name="point"
        label={t('stopForm.location')}
        itinerary={itinerary}
        onPick={follow}
      />
      <CountryField name="countryCode" label={t('places.country')} />
      <DateField
        name="plannedDate"
        label={t('stopForm.pinnedDate')}
        hint={t('stopForm.pinnedHint')}
        optional
      />
      <PositionField name="index" count={itinerary.stops.length} />
    </FormScreen>
  );
}

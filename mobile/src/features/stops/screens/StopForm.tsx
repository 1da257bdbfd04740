import { useNavigation } from '@react-navigation/native';
import type { PlannedStop } from '@sulear/core/itinerary';
import { LODGING_TYPES } from '@sulear/core/records';
import { useRef, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { changedValues } from '../../../components/form/changed-values';
import { ChipsField } from '../../../components/form/ChipsField';
import { DateField } from '../../../components/form/DateField';
import { FormScreen } from '../../../components/form/FormScreen';
import { TextField } from '../../../components/form/TextField';
import { useSchemaForm } from '../../../components/form/use-schema-form';
import { NavigateButton } from '../../../components/trips/NavigateButton';
import { stopName } from '../../../components/trips/stop-name';
import { Card } from '../../../components/ui/Card';
import { CheckRow } from '../../../components/ui/CheckRow';
import { useToday } from '../../../platform/today';
import { CountryField, PlaceField, type PickedPlace } from '../../places';
import type { TripView } from '../../trips';
import { updateStop } from '../actions';
import { nameAfterMove } from '../moved-name';
import { stopFields, stopSchema } from '../stop-schema';
import { NightsField, nightsToEdit } from './NightsField';
import { PositionField } from './PositionField';
import { ReachedField } from './ReachedField';
import { deleteStop, skipAndTell } from './stop-actions';

interface StopFormProps extends TripView {
  planned: PlannedStop;
  focus?: 'note';
}

export function StopForm({ planned, content, itinerary, focus }: StopFormProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { stop, index } = planned;
  const form = useSchemaForm(stopSchema(stop, content.stops, useToday()), {
    ...stopFields.parse({
      ...stop,
      point: stop,
      index,
      nights: nightsToEdit(planned),
      skipped: false,
    }),
    note: stop.note ?? '',
  });
  const skip = useController({ control: form.control, name: 'skipped' }).field;
  const canSkip = !useWatch({ control: form.control, name: 'reachedOn' }) && !planned.behind;
  // Any other name in the field was typed.
  const offeredName = useRef(stop.name);

  function follow(place: PickedPlace): void {
    const change = { shouldDirty: true };
    form.setValue('countryCode', place.countryCode, change);
    if (form.getValues('name') === offeredName.current) {
      offeredName.current = nameAfterMove(stop, place);
      form.setValue('name', offeredName.current, change);
    }
  }

  async function save(values: z.output<typeof stopFields>): Promise<void> {
    const { point, skipped, ...change } = changedValues(form, values);
    if (change.name !== undefined) {
      change.isRenamed = change.name !== '' && change.name !== offeredName.current;
    }
    await updateStop(stop, { ...change, ...point });
    if (skipped && canSkip) {
      await skipAndTell(planned);
    }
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
      <TextField
        name="note"
        label={t('stopForm.note')}
        hint={t('stopForm.noteHint')}
        autoFocus={focus === 'note'}
        optional
        multiline
      />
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
        among={[index - 1, index + 1].flatMap(at => itinerary.stops[at]?.stop ?? [])}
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
      {canSkip && (
        <Card>
          <CheckRow
            label={t('stopForm.skip')}
            detail={t('stopForm.skipHint')}
            checked={Boolean(skip.value)}
            onChange={skip.onChange}
          />
        </Card>
      )}
    </FormScreen>
  );
}
